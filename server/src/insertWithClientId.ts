import type {Knex} from 'knex';
import {ApiError} from './http/ApiError';

/** Inserts a row whose `id` the client generated. Throws `idConflict` if that id is taken. */
export async function insertWithClientId(
  transaction: Knex.Transaction,
  table: string,
  row: {id: string; [column: string]: unknown},
): Promise<void> {
  const insertedRows = await transaction(table)
    .insert(row)
    .onConflict('id')
    .ignore()
    .returning('id');
  if (insertedRows.length === 0) {
    throw new ApiError('idConflict');
  }
}
