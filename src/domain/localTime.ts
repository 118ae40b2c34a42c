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

/** Returns whether both times have the same date and time zone, and so the same day bounds. */
export function isSameLocalDay(first: LocalTime, second: LocalTime): boolean {
  return first.day === second.day && first.timeZone === second.timeZone;
}
