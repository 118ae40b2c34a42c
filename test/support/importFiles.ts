import {strToU8, zipSync} from 'fflate';

export const CIRCLET_HEADER =
  'date,cluster,ring,source,value,goal,completed,active';

const LOOP_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

export function buildCsv(lines) {
  return strToU8(lines.join('\n'));
}

export function buildZip(textByPath, options = {}) {
  const entries = Object.entries(textByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return zipSync(Object.fromEntries(entries), options);
}

/** Each row overrides a completed day of the ring that `seedRing` creates. */
export function buildCircletCsv(rows) {
  const lines = rows.map(
    ({
      date = '2027-01-01',
      cluster = 'Daily',
      ring = 'Pushups',
      source = 'manual',
      value = 50,
      goal = 50,
      active = true,
    }) =>
      [date, cluster, ring, source, value, goal, value >= goal, active].join(),
  );
  return buildCsv([CIRCLET_HEADER, ...lines]);
}

/** Returns a Loop 2.3.1 export. A habit with a `target` is numeric. */
export function buildLoopZip(habits) {
  const textByPath = {'Habits.csv': `${LOOP_HEADER}\n`};
  habits.forEach((habit, index) => {
    const {name = 'Read', frequency = '1,1', unit = '', target = ''} = habit;
    const {targetType = 'AT_LEAST', archived = false, checkmarks = []} = habit;
    const position = String(index + 1).padStart(3, '0');
    const type = target === '' ? 'YES_NO' : 'NUMERICAL';
    textByPath['Habits.csv'] +=
      `${position},${name},${type},,,${frequency},#1976D2,${unit},${targetType},${target},${archived}\n`;
    textByPath[`${position}/Checkmarks.csv`] = [
      'Date,Value,Notes',
      ...checkmarks,
    ].join('\n');
  });
  return buildZip(textByPath);
}

/** Returns an export with one habit, Water. Each list holds overrides. */
export function buildHabitKitJson({
  habit = {},
  completions = [{}],
  intervals = [{}],
  ...otherFields
} = {}) {
  const json = {
    habits: [
      {id: 'h', name: 'Water', color: 'teal', archived: false, ...habit},
    ],
    completions: completions.map(overrides => ({
      habitId: 'h',
      date: '2027-01-02T12:00:00.000Z',
      timezoneOffsetInMinutes: 0,
      amountOfCompletions: 1,
      ...overrides,
    })),
    intervals: intervals.map(overrides => ({
      habitId: 'h',
      startDate: '2026-12-01T00:00:00.000Z',
      type: 'day',
      requiredNumberOfCompletions: null,
      requiredNumberOfCompletionsPerDay: 1,
      ...overrides,
    })),
    reminders: [],
    ...otherFields,
  };
  return strToU8(JSON.stringify(json));
}

/** Each entry is `[entry_type, entry_date]` of one task, Floss. */
export function buildStreaksCsv(entries) {
  return buildCsv([
    'task_id,title,entry_type,entry_date,entry_timestamp,page,display_order',
    ...entries.map(
      ([type, date]) =>
        `T1,"Floss",${type},${date},2027-01-04T00:00:00-06:00,0,0`,
    ),
  ]);
}
