import {useState} from 'react';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {TakeBreakRow} from '../TakeBreak/TakeBreakRow';

interface HistoryActionsCardProps {
  onOpenRing: () => void;
  onTakeBreak: () => void;
  onExport: () => Promise<void>;
}

export function HistoryActionsCard({
  onOpenRing,
  onTakeBreak,
  onExport,
}: HistoryActionsCardProps): ReactElement {
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    await onExport();
    setIsExporting(false);
  }

  return (
    <RowCard>
      <ListRow
        icon="ribbon"
        title="Streaks and badges"
        subtitle="See what this ring has earned"
        onPress={onOpenRing}
      />
      <TakeBreakRow onPress={onTakeBreak} />
      <ListRow
        icon="download"
        title="Export CSV"
        subtitle="Every day of every ring"
        disabled={isExporting}
        trailing={isExporting && <ActivityIndicator />}
        onPress={exportCsv}
      />
    </RowCard>
  );
}
