import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {Ring} from '../../domain/ring';
import {moveItem} from '../../utils/moveItem';
import {RingLink} from './RingLink';
import {SortableRow, type DragState} from './SortableRow';

interface SortableRingListProps {
  rings: Ring[];
  onOpenRing: (ringId: string) => void;
  /** Resolves to whether the order was saved. */
  onReorder: (ringIds: string[]) => Promise<boolean>;
}

export function SortableRingList({
  rings,
  onOpenRing,
  onReorder,
}: SortableRingListProps): ReactElement {
  const dragState = useSharedValue<DragState | null>(null);
  const ringIds = rings.map(ring => ring.id);

  async function moveRing(fromIndex: number, offset: number): Promise<void> {
    const toIndex = Math.max(0, Math.min(fromIndex + offset, rings.length - 1));
    const isReordered =
      toIndex !== fromIndex &&
      (await onReorder(moveItem(ringIds, fromIndex, toIndex)));
    if (!isReordered) {
      dragState.set(null);
    }
  }

  return (
    <View>
      {rings.map((ring, index) => (
        <SortableRow
          key={ring.id}
          name={ring.name}
          index={index}
          dragState={dragState}
          onMove={offset => moveRing(index, offset)}>
          <RingLink ring={ring} onPress={() => onOpenRing(ring.id)} />
        </SortableRow>
      ))}
    </View>
  );
}
