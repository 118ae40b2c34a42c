import {ImportError} from '../ImportError';
import {
  createFieldError,
  getField,
  type CsvRow,
  type CsvTable,
} from './csvTable';

interface NumberFormat {
  pattern: RegExp;
  groupSeparators: RegExp;
}

const DECIMAL_POINT: NumberFormat = {
  pattern: /^[+-]?(\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i,
  groupSeparators: /[,'’\s]/g,
};
const DECIMAL_COMMA: NumberFormat = {
  pattern: /^[+-]?(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
  groupSeparators: /[.'’\s]/g,
};

const MAX_AMOUNT_LENGTH = 32;

/** Returns NaN if `field` is not a number in `format`, and 0 if it is empty. */
function parseNumber(field: string, format: NumberFormat): number {
  return field.length <= MAX_AMOUNT_LENGTH && format.pattern.test(field)
    ? Number(field.replace(format.groupSeparators, '').replace(',', '.'))
    : NaN;
}

function inferNumberFormat(fields: string[], delimiter: string): NumberFormat {
  const listNumbers = (format: NumberFormat): string[] =>
    fields.filter(field => !Number.isNaN(parseNumber(field, format)));
  const pointCount = listNumbers(DECIMAL_POINT).length;
  const commaCount = listNumbers(DECIMAL_COMMA).length;
  if (pointCount !== commaCount) {
    return pointCount > commaCount ? DECIMAL_POINT : DECIMAL_COMMA;
  }

  // Spreadsheets delimit with semicolons where the decimal separator is a comma.
  const [format, otherSeparator] =
    delimiter === ';' ? [DECIMAL_COMMA, '.'] : [DECIMAL_POINT, ','];
  const ambiguousField = listNumbers(format).find(field =>
    field.includes(otherSeparator),
  );
  if (ambiguousField !== undefined) {
    throw new ImportError(
      `The numbers are ambiguous: “${ambiguousField}” could have decimals or a thousands separator. Save them with four decimal places, or without thousands separators, and try again.`,
    );
  }
  return format;
}

/** Returns a function that reads any of `columns` as a number, in the one format that fits them all. */
export function createAmountReader(
  table: CsvTable,
  columns: string[],
): (row: CsvRow, column: string) => number {
  const fields = new Set(
    columns.flatMap(column =>
      table.rows.map(row => getField(table, row, column)),
    ),
  );
  const format = inferNumberFormat([...fields], table.delimiter);
  return (row, column) => {
    const field = getField(table, row, column);
    const amount = parseNumber(field, format);
    if (Number.isNaN(amount)) {
      throw createFieldError(row, field, column, 'a number');
    }
    return amount;
  };
}
