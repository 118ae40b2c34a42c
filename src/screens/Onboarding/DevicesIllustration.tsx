import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {NestedRings} from '../../components/NestedRings';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';
import {FLOATING_SHADOW, RADII, SPACING} from '../../theme/metrics';
import {ILLUSTRATION_RINGS} from './illustrationRings';

const STEPS_RING = {id: 'steps', colorHex: BRAND_COLORS.teal, progress: 0.78};

/** A Home Screen widget beside a watch. */
export function DevicesIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.widget, {backgroundColor: colors.card}]}>
        <NestedRings rings={[STEPS_RING]} size={112}>
          <Icon name="footsteps" size={40} color={colors.success} />
        </NestedRings>
        <AppText variant="title" allowFontScaling={false}>
          6,240 steps
        </AppText>
        <View style={styles.reminder}>
          <IconBadge
            icon="notifications"
            size={60}
            colorHex={BRAND_COLORS.magenta}
          />
        </View>
      </View>
      <View style={styles.watch}>
        <View style={styles.band} />
        <View style={[styles.crown, {backgroundColor: colors.header}]} />
        <View
          style={[
            styles.watchCase,
            {backgroundColor: colors.card, borderColor: colors.header},
          ]}>
          <NestedRings
            rings={ILLUSTRATION_RINGS}
            size={92}
            maxStrokeWidth={9}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 26},
  widget: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: 184,
    height: 184,
    borderRadius: 36,
    boxShadow: FLOATING_SHADOW,
    transform: [{rotate: '-5deg'}],
  },
  reminder: {
    position: 'absolute',
    top: -32,
    right: -8,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
  watch: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{rotate: '6deg'}],
  },
  band: {
    position: 'absolute',
    width: 78,
    height: 256,
    borderRadius: 22,
    backgroundColor: BRAND_COLORS.amber,
  },
  crown: {
    position: 'absolute',
    top: 42,
    right: -6,
    width: 12,
    height: 28,
    borderRadius: 4,
  },
  watchCase: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 130,
    height: 154,
    borderWidth: 10,
    borderRadius: 40,
    boxShadow: FLOATING_SHADOW,
  },
});
