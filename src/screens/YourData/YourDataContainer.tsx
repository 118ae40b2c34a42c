import {useState} from 'react';
import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {
  pickImportFile,
  type ImportPreview,
} from '../../core/dataTransfer/importThunks';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useTransferTask} from '../../hooks/useTransferTask';
import {ImportPreviewContainer} from '../ImportPreview/ImportPreviewContainer';
import {BackupContainer} from './BackupContainer';
import {ImportCard} from './ImportCard';

export function YourDataContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {isRunning, errorMessage, runTask} = useTransferTask();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  if (preview) {
    return (
      <ImportPreviewContainer
        preview={preview}
        onClose={() => setPreview(null)}
      />
    );
  }
  return (
    <Screen title="Your data" onBack={navigation.goBack}>
      <BackupContainer />
      <ImportCard
        isLoading={isRunning}
        errorMessage={errorMessage}
        onChooseFile={() =>
          runTask(async () => setPreview(await dispatch(pickImportFile())))
        }
      />
    </Screen>
  );
}
