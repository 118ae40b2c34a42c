import {
  ALL_WEEKDAYS,
  getWeekday,
  MIN_DAY,
  type Day,
} from '../../../../common/day';
import type {RingRevision} from '../../ring';
import type {DayRecord} from '../importTypes';

export interface ExportedDay {
  day: Day;
  value: number;
  goal: number;
  active: boolean;
}

const SCHEDULE_WINDOW_DAY_COUNT = 28;

/** Returns all weekdays except those that occur in `days` only as inactive. */
function inferActiveDays(days: ExportedDay[]): number[] {
  const activeWeekdays = new Set<number>();
  const inactiveWeekdays = new Set<number>();
  for (const {day, active} of days) {
    (active ? activeWeekdays : inactiveWeekdays).add(getWeekday(day));
  }
  return ALL_WEEKDAYS.filter(
    weekday => activeWeekdays.has(weekday) || !inactiveWeekdays.has(weekday),
  );
}

/**
 * The CSV says whether each day was active, but not why. Returns revisions and
 * rest days that reproduce every goal and `active` flag of `days`, which are in
 * ascending order. The latest schedule is that of the last four weeks in use.
 */
export function inferSchedule(days: ExportedDay[]): {
  revisions: RingRevision[];
  records: DayRecord[];
} {
  // Trailing inactive days are a break or an archived period, not part of the schedule.
  const usedDays = days.slice(
    0,
    days.map(({active}) => active).lastIndexOf(true) + 1,
  );
  const latestSchedule = inferActiveDays(
    usedDays.slice(-SCHEDULE_WINDOW_DAY_COUNT),
  );
  const earlierSchedule = inferActiveDays(usedDays);
  const earlierScheduleEndDay =
    usedDays
      .filter(
        ({day, active}) => active && !latestSchedule.includes(getWeekday(day)),
      )
      .at(-1)?.day ?? MIN_DAY;

  const revisions: RingRevision[] = [];
  const records: DayRecord[] = [];
  for (const {day, value, goal, active} of days) {
    const schedule =
      day <= earlierScheduleEndDay ? earlierSchedule : latestSchedule;
    const revision = revisions.at(-1);
    if (revision?.goal !== goal || revision.activeDays !== schedule) {
      revisions.push({effectiveDay: day, goal, activeDays: schedule});
    }
    const isRestDay = !active && schedule.includes(getWeekday(day));
    records.push({day, value, isRestDay});
  }
  return {revisions, records};
}
