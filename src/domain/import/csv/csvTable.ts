import Papa from 'papaparse';
import {ImportError} from '../ImportError';

export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  fields: string[];
  /** A field opens a quotation and never closes it, so it includes later rows. */
  hasUnclosedQuote: boolean;
}

export interface CsvTable {
  delimiter: string;
  /** Header names in lower case, without separators. */
  columnKeys: string[];
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_OFFSET = 16_384;
const MAX_QUOTED_FIELD_LENGTH = 40;

/** Returns the same key for `Entry Date`, `entry_date` and `entryDate`. */
function getColumnKey(column: string): string {
  return column.toLowerCase().replace(/[\s_-]/g, '');
}

function listMissingColumns({fields}: CsvRow, columns: string[]): string[] {
  const columnKeys = fields.map(getColumnKey);
  return columns.filter(column => !columnKeys.includes(getColumnKey(column)));
}

/** Returns the rows that have at least one non-blank field. */
export function parseCsvRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  // Papa Parse supports one line ending per file.
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    // A spreadsheet can append a million blank rows, so none is retained.
    step: ({data: fields, errors}) => {
      rowNumber += 1;
      if (fields.some(field => field.trim() !== '')) {
        const hasUnclosedQuote =
          errors.length > 0 && fields.some(field => field.includes('\n'));
        rows.push({rowNumber, fields, hasUnclosedQuote});
      }
    },
  });
  return rows;
}

/**
 * Returns the rows below the first row that names most of `requiredColumns`, or
 * `null` if no such row is near the start of `text`. Throws ImportError if that
 * row lacks one of them.
 */
export function findCsvTable(
  text: string,
  requiredColumns: string[],
): CsvTable | null {
  for (const delimiter of DELIMITERS) {
    const header = parseCsvRows(
      text.slice(0, MAX_HEADER_OFFSET),
      delimiter,
    ).find(
      row =>
        listMissingColumns(row, requiredColumns).length <
        requiredColumns.length / 2,
    );
    if (header === undefined) {
      continue;
    }
    const [missingColumn] = listMissingColumns(header, requiredColumns);
    if (missingColumn !== undefined) {
      throw new ImportError(`The ${missingColumn} column is missing.`);
    }
    const rows = parseCsvRows(text, delimiter).filter(
      row => row.rowNumber > header.rowNumber,
    );
    return {delimiter, columnKeys: header.fields.map(getColumnKey), rows};
  }
  return null;
}

export function hasColumn(table: CsvTable, column: string): boolean {
  return table.columnKeys.includes(getColumnKey(column));
}

function assertRowComplete(row: CsvRow, minFieldCount: number): void {
  if (row.hasUnclosedQuote) {
    throw new ImportError(
      `Row ${row.rowNumber} has a quotation mark that isn’t closed. Remove it and try again.`,
    );
  }
  if (row.fields.length < minFieldCount) {
    throw new ImportError(
      `Row ${row.rowNumber} is incomplete, so the file may have been cut off. Export it again, then choose the new copy.`,
    );
  }
}

/** Detects a file that is truncated inside a column that its parser does not read. */
export function assertLastRowComplete({rows, columnKeys}: CsvTable): void {
  const lastRow = rows.at(-1);
  if (lastRow) {
    assertRowComplete(lastRow, columnKeys.filter(Boolean).length);
  }
}

/**
 * Returns the trimmed field, or an empty string if `table` has no such column.
 * Throws ImportError if `row` ends before the column or has an unclosed quote.
 */
export function getField(table: CsvTable, row: CsvRow, column: string): string {
  const columnIndex = table.columnKeys.indexOf(getColumnKey(column));
  assertRowComplete(row, columnIndex + 1);
  return row.fields[columnIndex]?.trim() ?? '';
}

/** `expectation` completes the sentence "It should be …". */
export function createFieldError(
  row: CsvRow,
  field: string,
  column: string,
  expectation: string,
): ImportError {
  const content =
    field === '' ? 'nothing' : `“${field.slice(0, MAX_QUOTED_FIELD_LENGTH)}”`;
  return new ImportError(
    `Row ${row.rowNumber} has ${content} in the ${column} column. It should be ${expectation}.`,
  );
}
