import type {Day} from '../../../common/day';
import {summarizeDay, type RingHistory} from '../daySummary';
import type {ImportedRing} from './importTypes';

export interface HistoryMerge {
  history: RingHistory;
  /** The imported values that exceed the stored ones. */
  raisedValues: [Day, number][];
  newRestDays: Day[];
  changedDayCount: number;
}

export const EMPTY_HISTORY: RingHistory = {
  ringId: '',
  revisions: [],
  valuesByDay: new Map(),
  restDays: new Set(),
};

/**
 * Merges `imported` into the `stored` history, whose first revision must take
 * effect on its first day. Each day keeps the higher value, so merging again
 * changes nothing. Imported goals and schedules apply only to earlier days.
 */
export function mergeHistory(
  stored: RingHistory,
  imported: ImportedRing,
): HistoryMerge {
  const storedStartDay = stored.revisions[0]?.effectiveDay;
  const earlierRevisions = imported.revisions.filter(
    ({effectiveDay}) =>
      storedStartDay === undefined || effectiveDay < storedStartDay,
  );
  const revisions = [...earlierRevisions, ...stored.revisions];

  const raisedValues = Object.entries(imported.valuesByDay).filter(
    ([day, value]) => value > (stored.valuesByDay.get(day) ?? 0),
  );
  // A day that the user logged in Circlet stays active, so that no streak shortens.
  const newRestDays = imported.restDays.filter(day => {
    const {active, value} = summarizeDay({...stored, revisions}, day);
    return active && value === 0;
  });

  const changedDays = [...raisedValues.map(([day]) => day), ...newRestDays];
  return {
    history: {
      ringId: stored.ringId,
      revisions,
      valuesByDay: new Map([...stored.valuesByDay, ...raisedValues]),
      restDays: new Set([...stored.restDays, ...newRestDays]),
    },
    raisedValues,
    newRestDays,
    changedDayCount: new Set(changedDays).size,
  };
}
