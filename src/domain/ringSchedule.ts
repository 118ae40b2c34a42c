import {getWeekday, type Day} from '../../common/day';
import type {DaySummary} from './daySummary';
import type {DailyRing} from './ring';
import type {RingProgress} from './ringProgress';

/** What the notifications of one unarchived daily ring are planned from. */
export interface RingSchedule {
  ring: DailyRing;
  progress: Pick<
    RingProgress,
    'historyStartDay' | 'recentDays' | 'upcomingRestDays'
  >;
}

/** Returns the status of a `day` from six days ago on. Days after tomorrow follow the current schedule. */
export function getDayStatus(
  {ring, progress}: RingSchedule,
  day: Day,
): Pick<DaySummary, 'active' | 'completed'> {
  return (
    progress.recentDays.find(summary => summary.day === day) ?? {
      active:
        day >= progress.historyStartDay &&
        ring.activeDays.includes(getWeekday(day)) &&
        !progress.upcomingRestDays.includes(day),
      completed: false,
    }
  );
}
