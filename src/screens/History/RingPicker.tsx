import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import type {Ring} from '../../domain/ring';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {formatRingLabel} from './formatRingLabel';
import {RingListButton} from './RingListButton';

interface RingPickerProps {
  rings: Ring[];
  selectedRingId: string;
  onSelect: (ringId: string) => void;
}

// Leaves part of the previous chip visible, to show that the row scrolls.
const SCROLL_INSET = 56;

export function RingPicker({
  rings,
  selectedRingId,
  onSelect,
}: RingPickerProps): ReactElement {
  const {colors} = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByRingId, setOffsetsByRingId] = useState<
    Record<string, number>
  >({});
  const selectedOffset = offsetsByRingId[selectedRingId] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_INSET, 0),
    });
  }, [selectedOffset]);

  function storeOffset(ringId: string, offset: number): void {
    setOffsetsByRingId(offsets => ({...offsets, [ringId]: offset}));
  }

  return (
    <View
      role="radiogroup"
      style={[styles.bar, {backgroundColor: colors.card}]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {rings.map(ring => (
          <View
            key={ring.id}
            onLayout={event =>
              storeOffset(ring.id, event.nativeEvent.layout.x)
            }>
            <Chip
              role="radio"
              label={formatRingLabel(ring)}
              colorHex={ring.colorHex}
              selected={ring.id === selectedRingId}
              onPress={() => onSelect(ring.id)}
            />
          </View>
        ))}
      </ScrollView>
      {rings.length > 1 && (
        <View style={[styles.listButton, {borderColor: colors.separator}]}>
          <RingListButton
            rings={rings}
            selectedRingId={selectedRingId}
            onSelect={onSelect}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginBottom: -SPACING.sm,
    borderRadius: RADII.pill,
  },
  chips: {gap: SPACING.sm, padding: SPACING.sm},
  listButton: {
    justifyContent: 'center',
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
  },
});
