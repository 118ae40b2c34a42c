import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import type {Break} from '../../domain/breaks';
import type {Ring} from '../../domain/ring';
import {formatDayRange} from '../../utils/formatHistory';
import {formatBreakLength, formatBreakRings} from './formatBreak';

interface BreakListCardProps {
  title: string;
  breaks: Break[];
  rings: Ring[];
  actionLabel: string;
  onAction: (selectedBreak: Break) => void;
}

export function BreakListCard({
  title,
  breaks,
  rings,
  actionLabel,
  onAction,
}: BreakListCardProps): ReactElement | null {
  if (breaks.length === 0) {
    return null;
  }
  return (
    <RowCard title={title}>
      {breaks.map(listedBreak => {
        const dates = formatDayRange(listedBreak);
        const ringNames = formatBreakRings(listedBreak.ringIds, rings);
        return (
          <ListRow
            key={`${listedBreak.startDay}/${listedBreak.endDay}`}
            title={dates}
            subtitle={`${ringNames} · ${formatBreakLength(listedBreak)}`}
            trailing={
              <Button
                label={actionLabel}
                accessibilityLabel={`${actionLabel} break, ${dates}, ${ringNames}`}
                variant="neutral"
                size="small"
                onPress={() => onAction(listedBreak)}
              />
            }
          />
        );
      })}
    </RowCard>
  );
}
