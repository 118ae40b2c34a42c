import {useState, type ReactElement} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {Ring} from '../../domain/ring';
import {formatRingLabel} from './formatRingLabel';

interface RingListButtonProps {
  rings: Ring[];
  selectedRingId: string;
  onSelect: (ringId: string) => void;
}

/** Opens a list of all `rings`, including those that are scrolled out of the picker. */
export function RingListButton({
  rings,
  selectedRingId,
  onSelect,
}: RingListButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectRing(ringId: string): void {
    setIsSheetVisible(false);
    onSelect(ringId);
  }

  return (
    <>
      <IconButton
        icon="chevron-down"
        variant="plain"
        accessibilityLabel="Show all rings"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Choose a ring"
        onClose={() => setIsSheetVisible(false)}>
        <RowGroup>
          {rings.map(ring => (
            <ListRow
              key={ring.id}
              icon="disc"
              iconColorHex={ring.colorHex}
              title={formatRingLabel(ring)}
              checked={ring.id === selectedRingId}
              onPress={() => selectRing(ring.id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
