import {loadBackup} from '../../database/dataTransfer/loadBackup';
import {replaceRingData} from '../../database/dataTransfer/replaceRingData';
import {migrateDatabase} from '../../database/migrateDatabase';
import type {Backup} from '../../domain/backup/backupTypes';
import {encodeBackup} from '../../domain/backup/encodeBackup';
import type {ProgressHandler} from '../../domain/transferProgress';
import type {ShareResult} from '../../services/FileService';
import type {AppRuntime} from '../createAppRuntime';
import {commitWrite, type WriteThunk} from '../rings/commitWrite';
import {selectAllRings} from '../rings/ringSelectors';
import {selectSettings, settingsChanged} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';
import {requestRingPermissions} from './requestRingPermissions';

interface BackupProgressHandlers {
  onReadProgress: ProgressHandler;
  onEncodeProgress: ProgressHandler;
}

/** Opens the share sheet with a backup file. Rejects on failure. */
export function shareBackup({
  onReadProgress,
  onEncodeProgress,
}: BackupProgressHandlers): AppThunk<Promise<ShareResult>> {
  return async (_dispatch, getState, {clock, database, files}) => {
    const createdDay = clock.getLocalTime().day;
    const settings = {weeklySummary: selectSettings(getState()).weeklySummary};
    const backup = await database.runTransaction(transaction =>
      loadBackup(transaction, {createdDay, settings}, onReadProgress),
    );
    return files.shareFile({
      // With a .zip extension, the Files app would extract the backup when it is tapped.
      fileName: `circlet-${createdDay}.circletbackup`,
      mimeType: 'application/octet-stream',
      bytes: await encodeBackup(backup, onEncodeProgress),
    });
  };
}

function finishRestore(backup: Backup): AppThunk<Promise<void>> {
  return (dispatch, getState, {appVersion}) => {
    dispatch(
      settingsChanged({
        ...backup.settings,
        onboarded: true,
        lastSeenVersion: appVersion,
      }),
    );
    return dispatch(requestRingPermissions(selectAllRings(getState())));
  };
}

/** Replaces all ring data with `backup` in one transaction, then applies its settings. */
export function restoreBackup(
  backup: Backup,
  onProgress: ProgressHandler,
): WriteThunk {
  return async dispatch => {
    const isCommitted = await dispatch(
      commitWrite((transaction, now) =>
        replaceRingData(transaction, backup, now.day, onProgress),
      ),
    );
    if (isCommitted) {
      await dispatch(finishRestore(backup));
    }
    return isCommitted;
  };
}

/** Restores `backup` into a new database after `runtime` failed to load. The earlier file is kept. */
export async function recoverFromBackup(
  runtime: AppRuntime,
  backup: Backup,
  onProgress: ProgressHandler,
): Promise<void> {
  const {clock, database, storage} = runtime.services;
  await storage.quarantineDatabase();
  await migrateDatabase(database);
  await database.runTransaction(transaction =>
    replaceRingData(transaction, backup, clock.getLocalTime().day, onProgress),
  );
  await runtime.load();
  const state = runtime.getState();
  if (state.status === 'ready') {
    await state.store.dispatch(finishRestore(backup));
  }
}
