import type {Day} from '../../common/day';
import type {HealthMetric} from '../../common/ringSource';
import {HEALTH_METRIC_DETAILS} from '../../src/domain/healthMetrics';
import type {
  HealthService,
  HealthUnavailability,
} from '../../src/services/HealthService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeHealth implements HealthService {
  sumsByMetric: Partial<Record<HealthMetric, Record<Day, number>>> = {};
  unavailabilityByMetric: Partial<Record<HealthMetric, HealthUnavailability>> =
    {};
  requestedMetrics: HealthMetric[] = [];
  /** Makes reads reject, as they do while the phone is locked. */
  isLocked = false;

  private readonly changes = createEmitter();
  readonly onChange = this.changes.subscribe;

  async requestAuthorization(metrics: readonly HealthMetric[]): Promise<void> {
    this.requestedMetrics.push(...metrics);
  }

  async dailySum(
    metric: HealthMetric,
    day: Day,
  ): Promise<number | HealthUnavailability> {
    this.assertUnlocked();
    return (
      this.unavailabilityByMetric[metric] ??
      this.sumsByMetric[metric]?.[day] ??
      0
    );
  }

  async listDailySums(
    metric: HealthMetric,
    startDay: Day,
    endDay: Day,
  ): Promise<Record<Day, number>> {
    this.assertUnlocked();
    if (this.unavailabilityByMetric[metric]) {
      return {};
    }
    const sums = Object.entries(this.sumsByMetric[metric] ?? {});
    return Object.fromEntries(
      sums.filter(([day]) => day >= startDay && day <= endDay),
    );
  }

  setDailySum(metric: HealthMetric, day: Day, sum: number): void {
    this.sumsByMetric[metric] = {...this.sumsByMetric[metric], [day]: sum};
    this.changes.emit();
  }

  setReadable(metric: HealthMetric, isReadable: boolean): void {
    const unavailability = HEALTH_METRIC_DETAILS[metric].needsWatch
      ? 'noData'
      : 'denied';
    this.unavailabilityByMetric[metric] = isReadable
      ? undefined
      : unavailability;
    this.changes.emit();
  }

  private assertUnlocked(): void {
    if (this.isLocked) {
      throw new Error(
        'The health database is inaccessible while isLocked is true',
      );
    }
  }
}
