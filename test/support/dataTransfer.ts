import {
  restoreBackup,
  shareBackup,
} from '../../src/core/dataTransfer/backupThunks';
import {
  importRings,
  pickImportFile,
} from '../../src/core/dataTransfer/importThunks';
import {decodeBackup} from '../../src/domain/backup/decodeBackup';

export async function ignoreProgress() {}

export async function createBackupBytes({dispatch, services}) {
  await dispatch(
    shareBackup({
      onReadProgress: ignoreProgress,
      onEncodeProgress: ignoreProgress,
    }),
  );
  return services.files.sharedFiles.at(-1).bytes;
}

export async function restoreBytes(
  {dispatch},
  bytes,
  onProgress = ignoreProgress,
) {
  const backup = await decodeBackup(bytes, ignoreProgress);
  return dispatch(restoreBackup(backup, onProgress));
}

/** Imports every ring of the file. */
export async function importBytes(
  {dispatch, services},
  bytes,
  onProgress = ignoreProgress,
) {
  services.files.setPickedFile('export', bytes);
  const {rings} = await dispatch(pickImportFile());
  return dispatch(
    importRings({fileRings: rings, selectedRings: rings, onProgress}),
  );
}

/** Returns the rows of every table except `key_values`, which holds no ring data. */
export function dumpRingTables({services}) {
  return services.database.runTransaction(async transaction => {
    const tables = await transaction.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'key_values'",
    );
    const rowsByTable = {};
    for (const {name} of tables) {
      rowsByTable[name] = await transaction.execute(
        `SELECT * FROM ${name} ORDER BY 1, 2`,
      );
    }
    return rowsByTable;
  });
}

/** Makes the database fail when the second ring from now is inserted. */
export function failAtSecondRing({services}) {
  let ringCount = 0;
  services.database.onStatement = sql => {
    if (sql.startsWith('INSERT INTO rings') && ++ringCount === 2) {
      throw new Error('disk full');
    }
  };
}

/** Returns the stored rings named `name`, each with its progress fields. */
export function findRingsByName({getState}, name) {
  const {rings, progressByRingId} = getState().rings;
  return rings
    .filter(ring => ring.name === name)
    .map(ring => ({...ring, ...progressByRingId[ring.id]}));
}
