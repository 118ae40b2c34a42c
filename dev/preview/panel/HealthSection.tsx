import {useState, type ReactElement} from 'react';
import {HEALTH_METRICS, type HealthMetric} from '../../../common/ringSource';
import {refreshHealthRings} from '../../../src/core/health/healthThunks';
import {HEALTH_METRIC_DETAILS} from '../../../src/domain/healthMetrics';
import {PanelSection, type SectionProps} from './PanelSection';

export function HealthSection({services, store}: SectionProps): ReactElement {
  const {clock, health} = services;
  const [metric, setMetric] = useState<HealthMetric>('steps');
  const today = clock.getLocalTime().day;

  return (
    <PanelSection title="Health">
      <label>
        Metric
        <select
          value={metric}
          onChange={({target}) => setMetric(target.value as HealthMetric)}>
          {HEALTH_METRICS.map(option => (
            <option key={option} value={option}>
              {HEALTH_METRIC_DETAILS[option].label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Today ({HEALTH_METRIC_DETAILS[metric].unit})
        <input
          type="number"
          min={0}
          step="any"
          value={health.sumsByMetric[metric]?.[today] ?? 0}
          onChange={({target}) =>
            health.setDailySum(metric, today, Math.max(Number(target.value), 0))
          }
        />
      </label>
      <label>
        Readable
        <input
          type="checkbox"
          checked={health.unavailabilityByMetric[metric] === undefined}
          onChange={({target}) => health.setReadable(metric, target.checked)}
        />
      </label>
      <label>
        Reads fail (phone locked)
        <input
          type="checkbox"
          checked={health.isLocked}
          onChange={({target}) => {
            health.isLocked = target.checked;
          }}
        />
      </label>
      <button onClick={() => store.dispatch(refreshHealthRings())}>
        Pull to refresh
      </button>
    </PanelSection>
  );
}
