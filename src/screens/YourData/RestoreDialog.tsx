import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {PairedStatistics} from '../../components/PairedStatistics';
import {TransferProgressRing} from '../../components/TransferProgressRing';
import type {Backup} from '../../domain/backup/backupTypes';
import {summarizeBackup} from '../../domain/backup/summarizeBackup';
import {getYear} from '../../domain/historyPeriod';
import type {TaskProgress} from '../../hooks/useTransferTask';
import {formatDay} from '../../utils/formatDate';
import {formatAmount, formatCount} from '../../utils/formatNumber';

interface RestoreDialogProps {
  backup: Backup;
  /** What happens to the current data. */
  warning: string;
  progress: TaskProgress | null;
  onConfirm: () => void;
  onCancel: () => void;
}

const MAX_LISTED_NAME_COUNT = 4;

function formatRingNames({rings}: Backup): string {
  const names = rings.slice(0, MAX_LISTED_NAME_COUNT).map(({name}) => name);
  const omittedCount = rings.length - names.length;
  return (
    names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '')
  );
}

export function RestoreDialog({
  backup,
  warning,
  progress,
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactElement {
  const {ringCount, clusterCount, entryCount, historyStartDay} = useMemo(
    () => summarizeBackup(backup),
    [backup],
  );
  return (
    <Dialog visible onClose={onCancel}>
      <AppText role="heading" variant="title" align="center">
        {progress ? 'Restoring your backup' : 'Restore this backup?'}
      </AppText>
      <AppText color="secondaryText" align="center">
        Made on {formatDay(backup.createdDay, 'long')}
      </AppText>
      <PairedStatistics
        left={{
          label: 'Rings',
          value: formatAmount(ringCount),
          caption: `in ${formatCount(clusterCount, 'cluster')}`,
        }}
        right={{
          label: 'Entries',
          value: formatAmount(entryCount),
          caption: `since ${formatDay(historyStartDay, 'month')} ${getYear(historyStartDay)}`,
        }}
      />
      {ringCount > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {formatRingNames(backup)}
        </AppText>
      )}
      {progress ? (
        <TransferProgressRing {...progress} />
      ) : (
        <>
          <Notice kind="warning" message={warning} />
          <Button label="Restore" variant="destructive" onPress={onConfirm} />
          <Button label="Cancel" variant="neutral" onPress={onCancel} />
        </>
      )}
    </Dialog>
  );
}
