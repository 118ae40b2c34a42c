import type {ReactElement} from 'react';
import type {AppRuntime} from '../../core/createAppRuntime';
import {recoverFromBackup} from '../../core/dataTransfer/backupThunks';
import {RestoreFlow} from './RestoreFlow';

interface RecoveryRestoreProps {
  runtime: AppRuntime;
}

export function RecoveryRestore({runtime}: RecoveryRestoreProps): ReactElement {
  return (
    <RestoreFlow
      files={runtime.services.files}
      warning="Circlet will start again from this backup. The data it couldn’t open is set aside, not deleted."
      onRestore={(backup, onProgress) =>
        recoverFromBackup(runtime, backup, onProgress)
      }
    />
  );
}
