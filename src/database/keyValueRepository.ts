import type {Transaction} from './Database';

export async function findKeyValue(
  transaction: Transaction,
  key: string,
): Promise<string | undefined> {
  const [row] = await transaction.execute<{value: string}>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row?.value;
}

export async function saveKeyValue(
  transaction: Transaction,
  key: string,
  value: string,
): Promise<void> {
  await transaction.execute(
    'REPLACE INTO key_values (key, value) VALUES (?, ?)',
    [key, value],
  );
}

export async function deleteKeyValue(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction.execute('DELETE FROM key_values WHERE key = ?', [key]);
}
