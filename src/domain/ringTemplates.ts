import type {HealthMetric} from '../../common/ringSource';
import {HEALTH_METRIC_DETAILS} from './healthMetrics';
import type {ClusterKind} from './ring';
import type {RingFormValues} from './ringForm';

type RingTemplate = Pick<RingFormValues, 'name' | 'source' | 'unit'> &
  Partial<Pick<RingFormValues, 'goal' | 'step' | 'startValue'>>;

export function getHealthTemplate(source: HealthMetric): RingTemplate {
  const {label, unit, defaultGoal} = HEALTH_METRIC_DETAILS[source];
  return {name: label, source, unit, goal: String(defaultGoal)};
}

// Amounts are whole numbers, so the text is valid with any decimal separator.
export const RING_TEMPLATES: Record<ClusterKind, RingTemplate[]> = {
  daily: [
    {name: 'Water', source: 'manual', unit: 'glasses', goal: '8', step: '1'},
    {name: 'Read', source: 'manual', unit: 'pages', goal: '20', step: '5'},
    getHealthTemplate('steps'),
    {name: 'Pushups', source: 'manual', unit: 'reps', goal: '50', step: '10'},
    {name: 'Meditate', source: 'manual', unit: 'min', goal: '10', step: '5'},
    getHealthTemplate('sleepHours'),
  ],
  session: [
    {
      name: 'Life total',
      source: 'manual',
      unit: '',
      startValue: '20',
      step: '5',
    },
    {
      name: 'Score',
      source: 'manual',
      unit: 'points',
      startValue: '0',
      step: '10',
    },
    {name: 'Sets', source: 'manual', unit: '', startValue: '0', step: '1'},
  ],
};
