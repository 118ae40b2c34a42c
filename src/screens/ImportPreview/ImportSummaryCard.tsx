import type {ReactElement} from 'react';
import {FREE_CLUSTER_LIMIT, FREE_RING_LIMIT} from '../../../common/limits';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PairedStatistics} from '../../components/PairedStatistics';
import type {ImportPreview} from '../../core/dataTransfer/importThunks';
import {formatAmount, formatCount} from '../../utils/formatNumber';
import type {ImportItem} from './useImportSelection';

interface ImportSummaryCardProps {
  preview: ImportPreview;
  selectedItems: ImportItem[];
  onGetPro: () => void;
}

export function ImportSummaryCard({
  preview,
  selectedItems,
  onGetPro,
}: ImportSummaryCardProps): ReactElement {
  const entryCount = selectedItems.reduce(
    (total, {ring}) => total + Object.keys(ring.valuesByDay).length,
    0,
  );
  const excessRingCount = selectedItems.filter(
    ({assignment}) => assignment?.exceedsFreeLimit,
  ).length;
  const fileWarnings = preview.warnings
    .filter(({ringName}) => ringName === null)
    .map(({message}) => message);

  return (
    <Card>
      <ListRow
        icon="document-text"
        title={`Export from ${preview.format}`}
        subtitle={preview.fileName}
      />
      <PairedStatistics
        left={{
          label: 'Rings selected',
          value: `${selectedItems.length} of ${preview.rings.length}`,
        }}
        right={{label: 'Entries', value: formatAmount(entryCount)}}
      />
      {excessRingCount > 0 && (
        <Notice
          icon="archive"
          title={`${formatCount(excessRingCount, 'ring')} will arrive archived`}
          message={`The free plan includes ${formatCount(FREE_CLUSTER_LIMIT, 'cluster')} of ${FREE_RING_LIMIT} rings. Archived rings keep all of their history.`}
          action={{label: 'Get Pro for unlimited rings', onPress: onGetPro}}
        />
      )}
      {preview.format === 'Circlet' && (
        <Notice message="A CSV has no colors, units, step sizes, reminders or counters. To move everything, use a backup." />
      )}
      {fileWarnings.length > 0 && (
        <Notice kind="warning" message={fileWarnings.join('\n')} />
      )}
    </Card>
  );
}
