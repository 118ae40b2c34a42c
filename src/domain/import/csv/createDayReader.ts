import {isDay, type Day} from '../../../../common/day';
import {ImportError} from '../ImportError';
import {
  createFieldError,
  getField,
  type CsvRow,
  type CsvTable,
} from './csvTable';

/** The index of each component among the three parts of a date. */
interface DateOrder {
  year: number;
  month: number;
  day: number;
}

const YEAR_FIRST: DateOrder = {year: 0, month: 1, day: 2};
const DAY_FIRST: DateOrder = {year: 2, month: 1, day: 0};
const MONTH_FIRST: DateOrder = {year: 2, month: 0, day: 1};

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const WEEKDAY_PREFIX = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/;
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const MAX_DATE_LENGTH = 64;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 69;

function splitDate(field: string): string[] {
  const dateText = field
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3');
  return dateText.match(/\d+|[a-z]+/g) ?? [];
}

function expandYear(year: string): string {
  const century = Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19';
  return year.length === 2 ? century + year : year;
}

function parseDay(parts: string[], order: DateOrder): Day | null {
  const year = expandYear(parts[order.year] ?? '');
  const monthPart = parts[order.month] ?? '';
  const monthIndex = MONTH_NAMES.indexOf(monthPart.slice(0, 3));
  const month = monthIndex === -1 ? monthPart : String(monthIndex + 1);
  const dayOfMonth = parts[order.day] ?? '';
  const day = `${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return parts.length === 3 && isDay(day) ? day : null;
}

function listPossibleOrders(fields: string[], dates: string[][]): DateOrder[] {
  const countDistinctParts = (index: number): number =>
    new Set(dates.map(parts => parts[index])).size;
  // In 27-01-04 either end can be the year. In a history, the year changes less often.
  const isYearFirst =
    dates.every(parts => parts.every(part => part.length === 2)) &&
    countDistinctParts(0) < countDistinctParts(2);
  if (isYearFirst) {
    return [YEAR_FIRST];
  }
  // The locales that write 04.01.2027 put the day first.
  return fields.every(field => /^\d+\./.test(field))
    ? [DAY_FIRST]
    : [DAY_FIRST, MONTH_FIRST];
}

/**
 * Returns a function that reads `column` as a day. A spreadsheet rewrites dates
 * for its locale, so the order of day and month is inferred from the whole
 * column. Throws ImportError if no order fits, or if two orders fit and differ.
 */
export function createDayReader(
  table: CsvTable,
  column: string,
): (row: CsvRow) => Day {
  const fields = [
    ...new Set(table.rows.map(row => getField(table, row, column))),
  ];
  const dates = fields.map(splitDate);
  const [days = [], alternativeDays] = listPossibleOrders(fields, dates)
    .map(order =>
      dates.map(parts =>
        parseDay(parts, /^\d{4}$/.test(parts[0] ?? '') ? YEAR_FIRST : order),
      ),
    )
    .sort((a, b) => b.filter(Boolean).length - a.filter(Boolean).length);

  if (alternativeDays?.every(Boolean)) {
    const ambiguousField = fields.find(
      (_field, index) => days[index] !== alternativeDays[index],
    );
    if (ambiguousField !== undefined) {
      throw new ImportError(
        `The dates are ambiguous: “${ambiguousField}” could start with the day or the month. Save them as YYYY-MM-DD and try again.`,
      );
    }
  }

  const daysByField = new Map(
    fields.map((field, index) => [field, days[index]]),
  );
  return row => {
    const field = getField(table, row, column);
    const day = daysByField.get(field);
    if (!day) {
      throw createFieldError(row, field, column, 'a date, as YYYY-MM-DD');
    }
    return day;
  };
}
