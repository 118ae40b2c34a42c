import {ALL_WEEKDAYS, MIN_DAY} from '../../../../common/day';
import {createAmountReader} from '../csv/createAmountReader';
import {findCsvTable, getField, hasColumn} from '../csv/csvTable';
import {assertRingCount} from '../fileLimits';
import {ImportError} from '../ImportError';
import type {ParsedFile, ParsedRing} from '../importTypes';
import {formatFrequencyWarning, NOTES_WARNING} from '../importWarnings';
import {readZipText, type ZipArchive} from '../zipArchive';
import {
  CHECKMARK_CODES,
  convertNumericCheckmark,
  convertYesNoCheckmark,
  parseCheckmarks,
  type Checkmark,
} from './loopCheckmarks';

/** Before Loop 2.3.1, `type` and `unit` are empty and `target` is 0. */
interface LoopHabit {
  position: number;
  name: string;
  type: string;
  hasDescription: boolean;
  repetitionCount: number;
  periodDayCount: number;
  colorHex: string;
  unit: string;
  isUpperLimit: boolean;
  /** The amount for the whole period. */
  target: number;
  archived: boolean;
}

// A directory is named after its habit's position. The rest of its name drops non-ASCII characters.
const CHECKMARKS_PATH_PATTERN = /^(\d+)[^/]*\/checkmarks\.csv$/i;
const HABITS_FILE_NAME = 'habits.csv';

/** An export that was unzipped and zipped again has its files in a subdirectory. */
export function findLoopHabitsPath(archive: ZipArchive): string | undefined {
  return [...archive.keys()].find(
    path => path.toLowerCase().split('/').at(-1) === HABITS_FILE_NAME,
  );
}

function parseHabits(text: string): LoopHabit[] {
  const table = findCsvTable(text, ['position', 'name']);
  if (table === null) {
    throw new ImportError(
      'The Position or Name column is missing. Update Loop and export again.',
    );
  }
  const [repetitionColumn, periodColumn] = hasColumn(table, 'interval')
    ? ['num_repetitions', 'interval']
    : ['frequency_numerator', 'frequency_denominator'];
  const readAmount = createAmountReader(table, [
    'position',
    'target_value',
    repetitionColumn,
    periodColumn,
  ]);
  return table.rows.map(row => {
    const readText = (column: string): string => getField(table, row, column);
    return {
      position: readAmount(row, 'position'),
      name: readText('name'),
      type: readText('type').toUpperCase(),
      hasDescription: readText('description') + readText('question') !== '',
      repetitionCount: readAmount(row, repetitionColumn),
      periodDayCount: readAmount(row, periodColumn),
      colorHex: readText('color'),
      unit: readText('unit'),
      isUpperLimit: readText('target_type').toUpperCase() === 'AT_MOST',
      target: readAmount(row, 'target_value'),
      archived: readText('archived?').toLowerCase() === 'true',
    };
  });
}

/** Returns the daily goal, or `null` if the user must supply one, and why it differs from Loop's. */
function convertGoal(
  {repetitionCount, periodDayCount, isUpperLimit, target}: LoopHabit,
  isNumeric: boolean,
): {goal: number | null; warning?: string} {
  if (!isNumeric) {
    const times = repetitionCount === 1 ? 'Once' : `${repetitionCount} times`;
    const warning = formatFrequencyWarning(
      `${times} in ${periodDayCount} days`,
    );
    return repetitionCount < periodDayCount ? {goal: 1, warning} : {goal: 1};
  }
  if (isUpperLimit) {
    const warning = `“At most ${target}” doesn’t carry over, because a ring closes when you reach its goal.`;
    return {goal: null, warning};
  }
  if (periodDayCount > 1) {
    const warning = `A target for every ${periodDayCount} days doesn’t carry over, because a ring has a daily goal.`;
    return {goal: null, warning};
  }
  return {goal: target === 0 ? null : target};
}

function convertHabit(habit: LoopHabit, checkmarks: Checkmark[]): ParsedRing {
  const {name, type, colorHex, unit, archived} = habit;
  const isNumeric =
    type === ''
      ? checkmarks.some(({code}) => code > CHECKMARK_CODES.SKIP)
      : type === 'NUMERICAL';
  const {goal, warning} = convertGoal(habit, isNumeric);
  const warnings = warning === undefined ? [] : [warning];
  if (habit.hasDescription || checkmarks.some(({hasNotes}) => hasNotes)) {
    warnings.push(NOTES_WARNING);
  }
  const revisions =
    goal === null
      ? []
      : [{effectiveDay: MIN_DAY, goal, activeDays: ALL_WEEKDAYS}];
  const records = checkmarks.map(
    isNumeric ? convertNumericCheckmark : convertYesNoCheckmark,
  );
  return {name, colorHex, unit, archived, revisions, records, warnings};
}

/** Parses the entry at `path`, and names it in any ImportError about its content. */
function parseEntry<Result>(
  archive: ZipArchive,
  path: string,
  parseText: (text: string) => Result,
): Result {
  const text = readZipText(archive, path);
  try {
    return parseText(text);
  } catch (error) {
    throw error instanceof ImportError
      ? new ImportError(`${path}: ${error.message}`)
      : error;
  }
}

/** Reads the per-habit files. The combined tables misalign when a name contains a comma. */
export function parseLoopZip(
  archive: ZipArchive,
  habitsPath: string,
): ParsedFile {
  const rootDirectory = habitsPath.slice(0, -HABITS_FILE_NAME.length);
  const pathsByPosition = new Map<number, string>();
  for (const path of archive.keys()) {
    const match = CHECKMARKS_PATH_PATTERN.exec(
      path.slice(rootDirectory.length),
    );
    if (match && path.startsWith(rootDirectory)) {
      pathsByPosition.set(Number(match[1]), path);
    }
  }

  const habits = parseEntry(archive, habitsPath, parseHabits);
  assertRingCount(habits.length);
  // Habits.csv lists every habit, even in the export of a single habit.
  const rings = habits.flatMap(habit => {
    const path = pathsByPosition.get(habit.position);
    return path === undefined
      ? []
      : convertHabit(habit, parseEntry(archive, path, parseCheckmarks));
  });
  const warnings =
    rings.length < habits.length
      ? ['Habits whose history isn’t in this file are left out.']
      : [];
  return {format: 'Loop', rings, warnings};
}
