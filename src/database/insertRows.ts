import type {SqlValue, Transaction} from './Database';

// SQLite accepts at most 32,766 parameters in one statement.
const ROWS_PER_STATEMENT = 500;

/**
 * Runs `sql` for batches of `rows`, with `:rows` replaced by their placeholders.
 * Returns the rows of its RETURNING clause, if it has one.
 */
export async function insertRows<ReturnedRow = never>(
  transaction: Transaction,
  sql: string,
  rows: SqlValue[][],
): Promise<ReturnedRow[]> {
  const rowPlaceholder = `(${rows[0]?.map(() => '?').join()})`;
  const returnedRows: ReturnedRow[] = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    const placeholders = batch.map(() => rowPlaceholder).join();
    const batchResult = await transaction.execute<ReturnedRow>(
      sql.replace(':rows', placeholders),
      batch.flat(),
    );
    returnedRows.push(...batchResult);
  }
  return returnedRows;
}
