import type {Database} from './Database';
import {INITIAL_SCHEMA} from './migrations/initialSchema';

// Schema version N is the result of the first N entries. Append only.
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Applies the pending migrations in one transaction, so an interruption changes nothing. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.execute<{user_version: number}>(
      'PRAGMA user_version',
    );
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(
        `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
      );
    }
    if (storedVersion === MIGRATIONS.length) {
      return;
    }
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
