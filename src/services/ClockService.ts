import type {LocalTime} from '../domain/localTime';
import type {Unsubscribe} from './Unsubscribe';

/** The only source of the current time: Hermes keeps the previous time zone after travel. */
export interface ClockService {
  getLocalTime(): LocalTime;
  /** Fires at each minute boundary, and when the system clock or time zone changes. */
  onChange(handler: () => void): Unsubscribe;
}
