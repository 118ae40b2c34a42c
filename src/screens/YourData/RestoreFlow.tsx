import {useState} from 'react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TransferProgressRing} from '../../components/TransferProgressRing';
import {readPickedFile} from '../../core/dataTransfer/readPickedFile';
import type {Backup} from '../../domain/backup/backupTypes';
import {decodeBackup} from '../../domain/backup/decodeBackup';
import type {ProgressHandler} from '../../domain/transferProgress';
import {useTransferTask} from '../../hooks/useTransferTask';
import type {FileService} from '../../services/FileService';
import {RestoreDialog} from './RestoreDialog';

interface RestoreFlowProps {
  files: FileService;
  /** What happens to the current data. */
  warning: string;
  onRestore: (backup: Backup, onProgress: ProgressHandler) => Promise<void>;
}

/** Card content that picks a backup, validates all of it, and asks before `onRestore`. Needs no store. */
export function RestoreFlow({
  files,
  warning,
  onRestore,
}: RestoreFlowProps): ReactElement {
  const {isRunning, progress, errorMessage, runTask, createProgressHandler} =
    useTransferTask();
  const [backup, setBackup] = useState<Backup | null>(null);

  async function pickBackup(): Promise<void> {
    const file = await readPickedFile(files);
    if (file) {
      setBackup(
        await decodeBackup(file.bytes, createProgressHandler('Checking')),
      );
    }
  }

  async function restorePickedBackup(pickedBackup: Backup): Promise<void> {
    try {
      await onRestore(pickedBackup, createProgressHandler('Restoring'));
    } finally {
      setBackup(null);
    }
  }

  return (
    <>
      {progress && !backup ? (
        <TransferProgressRing {...progress} />
      ) : (
        <Button
          label="Restore from a backup"
          variant="secondary"
          loading={isRunning}
          onPress={() => runTask(pickBackup)}
        />
      )}
      {errorMessage !== null && (
        <Notice kind="error" title="Couldn’t restore" message={errorMessage} />
      )}
      {backup && (
        <RestoreDialog
          backup={backup}
          warning={warning}
          progress={progress}
          onConfirm={() => runTask(() => restorePickedBackup(backup))}
          onCancel={() => setBackup(null)}
        />
      )}
    </>
  );
}
