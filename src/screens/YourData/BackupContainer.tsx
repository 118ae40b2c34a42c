import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {TransferProgressRing} from '../../components/TransferProgressRing';
import {restoreBackup, shareBackup} from '../../core/dataTransfer/backupThunks';
import {toastShown} from '../../core/toast/toastSlice';
import type {Backup} from '../../domain/backup/backupTypes';
import type {ProgressHandler} from '../../domain/transferProgress';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useServices} from '../../hooks/useServices';
import {useTransferTask} from '../../hooks/useTransferTask';
import {RestoreFlow} from './RestoreFlow';

export function BackupContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const {isRunning, progress, errorMessage, runTask, createProgressHandler} =
    useTransferTask();

  async function backUpData(): Promise<void> {
    const result = await dispatch(
      shareBackup({
        onReadProgress: createProgressHandler('Reading'),
        onEncodeProgress: createProgressHandler('Saving'),
      }),
    );
    if (result === 'shared') {
      dispatch(toastShown({kind: 'success', message: 'Backup created.'}));
    }
  }

  async function restoreData(
    backup: Backup,
    onProgress: ProgressHandler,
  ): Promise<void> {
    if (await dispatch(restoreBackup(backup, onProgress))) {
      dispatch(toastShown({kind: 'success', message: 'Backup restored.'}));
    }
  }

  return (
    <Card>
      <EmptyState
        icon="shield-checkmark"
        title="Keep your history safe"
        message="Save your rings, history and settings in one file, ready for your next iPhone."
      />
      {progress ? (
        <TransferProgressRing {...progress} />
      ) : (
        <Button
          label="Back up"
          icon="share-outline"
          loading={isRunning}
          onPress={() => runTask(backUpData)}
        />
      )}
      {errorMessage !== null && (
        <Notice kind="error" title="Couldn’t back up" message={errorMessage} />
      )}
      <RestoreFlow
        files={files}
        warning="This replaces all rings and history on this iPhone, and turns off sharing. You can’t undo it."
        onRestore={restoreData}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        Your account, friends and Pro aren’t in a backup.
      </AppText>
    </Card>
  );
}
