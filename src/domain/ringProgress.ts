import type {Day} from '../../common/day';
import type {DaySummary} from './daySummary';
import type {LogEntry} from './ringEvent';
import type {Streak} from './streak';

export interface Badge {
  milestone: number;
  announced: boolean;
}

/** A daily ring's current state. Its size does not depend on the history's length. */
export interface RingProgress {
  /** The ring's creation day or the day of its earliest value, whichever is first. */
  historyStartDay: Day;
  today: DaySummary;
  /** `today.value` before clamping: negative after two devices subtracted the same amount. */
  todaySum: number;
  /** Today's entries that are not undone, newest first. */
  todayEntries: LogEntry[];
  /** Six days ago, or `historyStartDay` if later, through tomorrow. */
  recentDays: DaySummary[];
  /** The rest days from today on, ascending. */
  upcomingRestDays: Day[];
  /** Includes today. */
  streak: Streak;
  badges: Badge[];
}

export interface SessionCounter {
  value: number;
  lastResetAt: string;
  lastResetId: string;
  lastEventAt: string;
}
