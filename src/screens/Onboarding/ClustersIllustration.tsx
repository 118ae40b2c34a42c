import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {NestedRings} from '../../components/NestedRings';
import {useTheme} from '../../hooks/useTheme';
import {FLOATING_SHADOW, RADII, SPACING} from '../../theme/metrics';
import {ILLUSTRATION_RINGS} from './illustrationRings';

/** A daily cluster beside a session cluster. */
export function ClustersIllustration(): ReactElement {
  const {colors} = useTheme();
  const fillStyle = {backgroundColor: colors.card};
  return (
    <View style={styles.row}>
      <View style={[styles.card, styles.dailyCard, fillStyle]}>
        <NestedRings
          rings={ILLUSTRATION_RINGS}
          size={128}
          maxStrokeWidth={13}
        />
        <AppText variant="title" allowFontScaling={false}>
          My day
        </AppText>
      </View>
      <View style={[styles.card, styles.sessionCard, fillStyle]}>
        <View style={styles.counter}>
          <AppText variant="display" allowFontScaling={false}>
            20
          </AppText>
          <View style={styles.row}>
            <IconBadge icon="remove" size={52} />
            <IconBadge icon="add" size={52} />
          </View>
        </View>
        <AppText variant="title" allowFontScaling={false}>
          Game night
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: 166,
    height: 220,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  dailyCard: {transform: [{translateY: -10}, {rotate: '-5deg'}]},
  sessionCard: {transform: [{translateY: 10}, {rotate: '5deg'}]},
  counter: {alignItems: 'center', height: 128},
});
