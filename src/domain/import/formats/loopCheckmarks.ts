import type {Day} from '../../../../common/day';
import {createDayReader} from '../csv/createDayReader';
import {
  createFieldError,
  findCsvTable,
  getField,
  parseCsvRows,
  type CsvRow,
  type CsvTable,
} from '../csv/csvTable';
import type {DayRecord} from '../importTypes';

export interface Checkmark {
  day: Day;
  /** One of `CHECKMARK_CODES`, or a numeric habit's amount times 1,000. */
  code: number;
  hasNotes: boolean;
}

export const CHECKMARK_CODES = {
  UNKNOWN: -1,
  NO: 0,
  /** Not done, but excused by the habit's frequency. */
  YES_AUTO: 1,
  YES_MANUAL: 2,
  SKIP: 3,
};

const CODES_BY_NAME = new Map(Object.entries(CHECKMARK_CODES));
const AMOUNT_SCALE = 1000;

function readCode(table: CsvTable, row: CsvRow): number {
  const field = getField(table, row, 'value');
  const code = /^-?\d+$/.test(field)
    ? Number(field)
    : CODES_BY_NAME.get(field.toUpperCase());
  if (code === undefined) {
    throw createFieldError(
      row,
      field,
      'value',
      'a whole number or a Loop status such as YES_MANUAL',
    );
  }
  return code;
}

/** Reads one habit's Checkmarks.csv, omitting the days that have no data. */
export function parseCheckmarks(text: string): Checkmark[] {
  // Before Loop 2.3.1 the file has no header.
  const delimiter = text.includes(';') ? ';' : ',';
  const table = findCsvTable(text, ['date', 'value']) ?? {
    delimiter,
    columnKeys: ['date', 'value'],
    rows: parseCsvRows(text, delimiter),
  };
  const readDay = createDayReader(table, 'date');
  return table.rows
    .map(row => ({
      day: readDay(row),
      code: readCode(table, row),
      hasNotes: getField(table, row, 'notes') !== '',
    }))
    .filter(({code, hasNotes}) => code !== CHECKMARK_CODES.UNKNOWN || hasNotes);
}

export function convertYesNoCheckmark({day, code}: Checkmark): DayRecord {
  return {
    day,
    value: code === CHECKMARK_CODES.YES_MANUAL ? 1 : 0,
    isRestDay:
      code === CHECKMARK_CODES.SKIP || code === CHECKMARK_CODES.YES_AUTO,
  };
}

export function convertNumericCheckmark({day, code}: Checkmark): DayRecord {
  const isRestDay = code === CHECKMARK_CODES.SKIP;
  const hasAmount = !isRestDay && code !== CHECKMARK_CODES.UNKNOWN;
  return {day, value: hasAmount ? code / AMOUNT_SCALE : 0, isRestDay};
}
