import type {Day} from '../../common/day';
import type {HealthMetric} from '../../common/ringSource';
import type {Unsubscribe} from './Unsubscribe';

/**
 * iOS reports read denial as an empty store. With no readable sample in 30
 * days, a watch-only metric is `noData` and any other is `denied`.
 */
export type HealthUnavailability = 'denied' | 'noData';

/** Reads reject on failure, for example while the phone is locked. */
export interface HealthService {
  /** Shows the system prompt for those of `metrics` that the user has not decided. */
  requestAuthorization(metrics: readonly HealthMetric[]): Promise<void>;
  dailySum(
    metric: HealthMetric,
    day: Day,
  ): Promise<number | HealthUnavailability>;
  /** One native call for the inclusive range. Days without samples are omitted. */
  listDailySums(
    metric: HealthMetric,
    startDay: Day,
    endDay: Day,
  ): Promise<Record<Day, number>>;
  /** Fires when the health store has new samples, in the background too. */
  onChange(handler: () => void): Unsubscribe;
}
