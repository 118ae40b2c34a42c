import {useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {Ring} from '../../domain/ring';
import {ALL_RINGS_LABEL} from './formatBreak';

interface BreakRingsFieldProps {
  rings: Ring[];
  /** `null` selects all rings. */
  ringId: string | null;
  onChange: (ringId: string | null) => void;
}

export function BreakRingsField({
  rings,
  ringId,
  onChange,
}: BreakRingsFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedRing = rings.find(ring => ring.id === ringId);

  function selectRing(nextRingId: string | null): void {
    onChange(nextRingId);
    setIsSheetVisible(false);
  }

  return (
    <View>
      <ListRow
        icon="disc"
        iconColorHex={selectedRing?.colorHex}
        title="Break from"
        value={selectedRing?.name ?? ALL_RINGS_LABEL}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Take a break from"
        onClose={() => setIsSheetVisible(false)}>
        <RowGroup>
          <ListRow
            icon="apps"
            title={ALL_RINGS_LABEL}
            checked={selectedRing === undefined}
            onPress={() => selectRing(null)}
          />
          {rings.map(ring => (
            <ListRow
              key={ring.id}
              icon="disc"
              iconColorHex={ring.colorHex}
              title={ring.name}
              checked={ring.id === ringId}
              onPress={() => selectRing(ring.id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </View>
  );
}
