import type {Day} from '../../common/day';

/** A one-shot notification at a wall-clock time in whichever time zone the phone is in. */
export interface LocalNotification {
  id: string;
  day: Day;
  /** `HH:mm`. */
  time: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** The manual ring that the notification's action logs one step for. */
  logRingId: string | null;
}

/** Swift builds the same identifier to remove a completed ring's reminder. */
export function buildReminderId(ringId: string, day: Day): string {
  return `reminder:${ringId}:${day}`;
}
