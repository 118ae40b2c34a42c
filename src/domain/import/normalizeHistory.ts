import {MAX_DAY_VALUE} from '../../../common/api/fields';
import {getLaterDay, type Day} from '../../../common/day';
import {MAX_AMOUNT} from '../../../common/limits';
import {roundAmount} from '../../../common/roundAmount';
import type {RingRevision} from '../ring';
import type {DayRecord, ImportedRing, ParsedRing} from './importTypes';

type NormalizedHistory = Pick<
  ImportedRing,
  'revisions' | 'dayRange' | 'valuesByDay' | 'restDays'
> & {warnings: string[]};

const MIN_IMPORT_DAY: Day = '1990-01-01';

/** Returns the words that follow "entries" in the warning, or `null` for a valid record. */
function getSkipReason({day, value}: DayRecord, today: Day): string | null {
  if (day < MIN_IMPORT_DAY) {
    return 'dated before 1990';
  }
  if (day > today) {
    return 'dated in the future';
  }
  return value < 0 || value > MAX_DAY_VALUE
    ? 'below 0 or above 1,000,000,000'
    : null;
}

function formatSkipWarning(reason: string, recordCount: number): string {
  return recordCount === 1
    ? `1 entry ${reason} is skipped.`
    : `${recordCount} entries ${reason} are skipped.`;
}

/** Returns one revision per day from `startDay` through `today`, or none if a goal is out of range. */
function normalizeRevisions(
  revisions: RingRevision[],
  startDay: Day,
  today: Day,
): RingRevision[] {
  const revisionsByDay = new Map<Day, RingRevision>();
  revisions.forEach((revision, index) => {
    const effectiveDay =
      index === 0 ? startDay : getLaterDay(revision.effectiveDay, startDay);
    if (effectiveDay <= today) {
      const goal = roundAmount(revision.goal);
      revisionsByDay.set(effectiveDay, {...revision, effectiveDay, goal});
    }
  });
  const normalizedRevisions = [...revisionsByDay.values()];
  return normalizedRevisions.every(({goal}) => goal > 0 && goal <= MAX_AMOUNT)
    ? normalizedRevisions
    : [];
}

/** Drops and reports the records that Circlet cannot store, and merges the others by day. */
export function normalizeHistory(
  ring: ParsedRing,
  today: Day,
): NormalizedHistory {
  const skipCountsByReason = new Map<string, number>();
  const recordedDays: Day[] = [];
  const valuesByDay: Record<Day, number> = {};
  const restDays = new Set<Day>();
  for (const record of ring.records) {
    const reason = getSkipReason(record, today);
    if (reason !== null) {
      skipCountsByReason.set(reason, (skipCountsByReason.get(reason) ?? 0) + 1);
      continue;
    }
    recordedDays.push(record.day);
    const value = roundAmount(record.value);
    if (value > (valuesByDay[record.day] ?? 0)) {
      valuesByDay[record.day] = value;
    }
    if (record.isRestDay) {
      restDays.add(record.day);
    }
  }

  recordedDays.sort();
  const startDay = recordedDays[0];
  const endDay = recordedDays.at(-1);
  const revisions = normalizeRevisions(
    ring.revisions,
    startDay ?? today,
    today,
  );
  const warnings = [...skipCountsByReason].map(([reason, recordCount]) =>
    formatSkipWarning(reason, recordCount),
  );
  if (revisions.length === 0 && ring.revisions.length > 0) {
    warnings.push('A goal of 0 or above 100,000 doesn’t carry over.');
  }
  return {
    revisions,
    dayRange: startDay && endDay ? {startDay, endDay} : null,
    valuesByDay,
    restDays: [...restDays].sort(),
    warnings,
  };
}
