import {ALL_WEEKDAYS, MIN_DAY, type Day} from '../../../../common/day';
import {MAX_NAME_LENGTH} from '../../../../common/limits';
import type {RingRevision} from '../../ring';
import {RING_COLORS} from '../../ringColors';
import {assertRingCount} from '../fileLimits';
import {groupItems} from '../groupItems';
import {ImportError} from '../ImportError';
import type {ParsedFile, ParsedRing} from '../importTypes';
import {formatFrequencyWarning, NOTES_WARNING} from '../importWarnings';
import {validateJson} from '../json';
import {truncateLabel} from '../ringNames';
import {
  habitKitSchema,
  parseInstant,
  type Completion,
  type Habit,
  type Interval,
} from './habitKitSchema';

interface HabitKitJson {
  habits: unknown[];
  formatVersion?: unknown;
}

interface HabitData {
  habit: Habit;
  completions: Completion[];
  /** Oldest first. */
  intervals: Interval[];
  hasReminder: boolean;
}

const MAX_FORMAT_VERSION = 2;
const MILLISECONDS_PER_MINUTE = 60_000;

export function isHabitKitJson(json: unknown): json is HabitKitJson {
  return (
    typeof json === 'object' &&
    json !== null &&
    'completions' in json &&
    'habits' in json &&
    Array.isArray(json.habits)
  );
}

function getLocalDay(instant: string, offsetMinutes: number): Day {
  const timestamp =
    parseInstant(instant) + offsetMinutes * MILLISECONDS_PER_MINUTE;
  return new Date(timestamp).toISOString().slice(0, 10);
}

function listRevisions({intervals, completions}: HabitData): RingRevision[] {
  if (intervals.length === 0) {
    return [{effectiveDay: MIN_DAY, goal: 1, activeDays: ALL_WEEKDAYS}];
  }
  return intervals.map(({startDate, requiredNumberOfCompletionsPerDay}) => {
    // An interval has no offset, so it takes that of a completion near its start.
    const completion =
      completions.find(({date}) => date >= startDate) ?? completions.at(-1);
    const offsetMinutes = completion?.timezoneOffsetInMinutes ?? 0;
    return {
      effectiveDay: getLocalDay(startDate, offsetMinutes),
      goal: requiredNumberOfCompletionsPerDay ?? 1,
      activeDays: ALL_WEEKDAYS,
    };
  });
}

function listWarnings(data: HabitData): string[] {
  const warnings: string[] = [];
  const interval = data.intervals.at(-1);
  if (interval?.type === 'week' || interval?.type === 'month') {
    const count = interval.requiredNumberOfCompletions ?? 1;
    warnings.push(formatFrequencyWarning(`${count} per ${interval.type}`));
  }
  if (data.habit.description || data.completions.some(({note}) => note)) {
    warnings.push(NOTES_WARNING);
  }
  if (data.hasReminder) {
    warnings.push('Reminders don’t carry over.');
  }
  return warnings;
}

function convertHabit(data: HabitData): ParsedRing {
  const {habit, completions} = data;
  return {
    name: habit.name,
    colorHex: RING_COLORS.find(({name}) => name.toLowerCase() === habit.color)
      ?.colorHex,
    unit: habit.unit ?? '',
    archived: habit.archived ?? false,
    revisions: listRevisions(data),
    records: completions.map(completion => ({
      day: getLocalDay(completion.date, completion.timezoneOffsetInMinutes),
      value: completion.amountOfCompletions,
      isRestDay: false,
    })),
    warnings: listWarnings(data),
  };
}

export function parseHabitKitJson(json: HabitKitJson): ParsedFile {
  const {formatVersion} = json;
  if (typeof formatVersion === 'number' && formatVersion > MAX_FORMAT_VERSION) {
    throw new ImportError(
      'This file is from a newer version of HabitKit than Circlet can read. Check for a Circlet update.',
    );
  }
  assertRingCount(json.habits.length);
  const {
    habits,
    completions,
    intervals = [],
    reminders = [],
  } = validateJson(habitKitSchema, json);
  habits.sort((a, b) => (a.orderIndex ?? 0) - (b.orderIndex ?? 0));
  intervals.sort((a, b) => (a.startDate < b.startDate ? -1 : 1));
  const completionsByHabitId = groupItems(completions, ({habitId}) => habitId);

  const rings = habits
    .filter(habit => !habit.isInverse)
    .map(habit =>
      convertHabit({
        habit,
        completions: completionsByHabitId.get(habit.id) ?? [],
        intervals: intervals.filter(({habitId}) => habitId === habit.id),
        hasReminder: reminders.some(({habitId}) => habitId === habit.id),
      }),
    );
  const warnings = habits
    .filter(habit => habit.isInverse)
    .map(
      ({name}) =>
        `“${truncateLabel(name, MAX_NAME_LENGTH)}” is left out, because a ring can’t track a habit you’re quitting.`,
    );
  return {format: 'HabitKit', rings, warnings};
}
