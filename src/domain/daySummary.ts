import {getWeekday, type Day} from '../../common/day';
import type {RingRevision} from './ring';

export interface DaySummary {
  ringId: string;
  day: Day;
  value: number;
  goal: number;
  completed: boolean;
  /** False on an off-day of the schedule, on a rest day and while archived. */
  active: boolean;
}

/** The stored data that determines a daily ring's `DaySummary` values. */
export interface RingHistory {
  ringId: string;
  /** Oldest first. */
  revisions: RingRevision[];
  valuesByDay: ReadonlyMap<Day, number>;
  restDays: ReadonlySet<Day>;
}

function getRevision({ringId, revisions}: RingHistory, day: Day): RingRevision {
  const revision =
    revisions.filter(({effectiveDay}) => effectiveDay <= day).at(-1) ??
    revisions[0];
  if (revision === undefined) {
    throw new Error(`Ring ${ringId} has no revision`);
  }
  return revision;
}

/** Returns the summary of a day whose stored value is `sum`, which may be negative. */
export function applyDaySum(
  {ringId, day, goal, active}: Omit<DaySummary, 'value' | 'completed'>,
  sum: number,
): DaySummary {
  const value = Math.max(sum, 0);
  return {ringId, day, value, goal, completed: value >= goal, active};
}

export function summarizeDay(history: RingHistory, day: Day): DaySummary {
  const {goal, activeDays} = getRevision(history, day);
  const active =
    activeDays.includes(getWeekday(day)) && !history.restDays.has(day);
  return applyDaySum(
    {ringId: history.ringId, day, goal, active},
    history.valuesByDay.get(day) ?? 0,
  );
}
