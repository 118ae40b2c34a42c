import type {Day} from '../../common/day';

export interface LocalTime {
  /** The instant, `YYYY-MM-DDTHH:mm:ss.sssZ`. */
  at: string;
  day: Day;
  /** Wall-clock time, `HH:mm`. */
  time: string;
  /** IANA identifier. */
  timeZone: string;
}
