import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {NestedRings} from '../../components/NestedRings';
import {useTheme} from '../../hooks/useTheme';
import {FLOATING_SHADOW, RADII, SPACING} from '../../theme/metrics';
import {ILLUSTRATION_RINGS} from './illustrationRings';

export function RingsIllustration(): ReactElement {
  const {colors} = useTheme();
  const fillStyle = {backgroundColor: colors.card};
  return (
    <>
      <View style={[styles.disc, fillStyle]}>
        <NestedRings
          rings={ILLUSTRATION_RINGS}
          size={216}
          centerColor={colors.header}>
          <AppText variant="value" color="inverseText" allowFontScaling={false}>
            70%
          </AppText>
        </NestedRings>
      </View>
      {ILLUSTRATION_RINGS.map(ring => (
        <View
          key={ring.id}
          style={[styles.label, LABEL_POSITIONS[ring.id], fillStyle]}>
          <NestedRings rings={[ring]} size={30} />
          <View>
            <AppText variant="label" allowFontScaling={false}>
              {ring.name}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              allowFontScaling={false}>
              {ring.amount}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const LABEL_POSITIONS = {
  water: {top: 4, left: 4},
  pushups: {bottom: 10, right: 0},
  reading: {bottom: 0, left: 14},
};

const styles = StyleSheet.create({
  disc: {padding: 10, borderRadius: RADII.pill},
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
