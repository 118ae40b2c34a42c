import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import type {Ring} from '../../domain/ring';
import type {Device, LogEntry} from '../../domain/ringEvent';
import {formatInstantTime} from '../../utils/formatDate';
import {formatSignedAmount} from '../../utils/formatNumber';

interface EntryRowProps {
  ring: Ring;
  entry: LogEntry;
  timeZone: string;
  canUndo: boolean;
  onUndo: () => void;
}

const DEVICE_DETAILS: Record<Device, {label: string; icon: IconName}> = {
  phone: {label: 'iPhone', icon: 'phone-portrait-outline'},
  watch: {label: 'Apple Watch', icon: 'watch-outline'},
  widget: {label: 'Widget', icon: 'grid-outline'},
  voice: {label: 'Siri', icon: 'mic-outline'},
};

export function EntryRow({
  ring,
  entry,
  timeZone,
  canUndo,
  onUndo,
}: EntryRowProps): ReactElement {
  const {label, icon} = DEVICE_DETAILS[entry.device];
  const amountText = `${formatSignedAmount(entry.delta)} ${ring.unit}`.trim();
  const timeText = formatInstantTime(entry.at, timeZone);
  return (
    <ListRow
      icon={icon}
      iconColorHex={ring.colorHex}
      title={amountText}
      subtitle={`${timeText} · ${label}`}
      trailing={
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${amountText} at ${timeText}`}
          variant="neutral"
          size="small"
          disabled={!canUndo}
          onPress={onUndo}
        />
      }
    />
  );
}
