import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientBackground} from '../../components/GradientBackground';
import {Icon} from '../../components/Icon';
import {NestedRings} from '../../components/NestedRings';
import {Wordmark} from '../../components/Wordmark';
import {computeProgress, convertToPercent} from '../../domain/progress';
import type {Ring} from '../../domain/ring';
import type {RingProgress} from '../../domain/ringProgress';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {formatDay} from '../../utils/formatDate';
import {describeProgress} from '../../utils/formatHistory';
import {formatAmount, formatPercent} from '../../utils/formatNumber';

interface ProgressCardProps {
  ring: Ring;
  progress: RingProgress;
}

const DISC_SIZE = 172;
const DISC_BORDER_WIDTH = 8;

/** The shared image. It ignores Dynamic Type, so that it has the same layout for everyone. */
export function ProgressCard({
  ring: {id, name, unit, colorHex},
  progress: {today, streak},
}: ProgressCardProps): ReactElement {
  const {colors, getTintedColors} = useTheme();
  const {backgroundColor, color} = getTintedColors(colorHex);
  const progress = computeProgress(today.value, today.goal);
  return (
    <GradientBackground style={styles.background}>
      <View style={styles.header}>
        <Wordmark size={22} />
        <AppText
          variant="captionStrong"
          color="inverseText"
          allowFontScaling={false}>
          {formatDay(today.day, 'long')}
        </AppText>
      </View>
      <View style={[styles.disc, {backgroundColor: colors.card}]}>
        <NestedRings
          rings={[{id, colorHex, progress}]}
          size={DISC_SIZE - 2 * DISC_BORDER_WIDTH}
          centerColor={colors.header}
          animated={false}>
          <AppText variant="value" color="inverseText" allowFontScaling={false}>
            {formatPercent(convertToPercent(progress))}
          </AppText>
        </NestedRings>
      </View>
      <View style={[styles.panel, {backgroundColor: colors.card}]}>
        <AppText variant="title" align="center" allowFontScaling={false}>
          {name}
        </AppText>
        <AppText color="secondaryText" align="center" allowFontScaling={false}>
          {describeProgress(today, unit)}
        </AppText>
        <View style={[styles.streak, {backgroundColor}]}>
          <Icon name="flame" size={18} color={color} />
          <AppText variant="label" allowFontScaling={false} style={{color}}>
            {streak.current > 0
              ? `${formatAmount(streak.current)}-day streak`
              : 'Starting a streak'}
          </AppText>
        </View>
      </View>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  background: {flex: 0, flexBasis: 'auto', padding: SPACING.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  disc: {
    zIndex: 1,
    alignSelf: 'center',
    marginTop: SPACING.xl,
    padding: DISC_BORDER_WIDTH,
    borderRadius: RADII.pill,
  },
  panel: {
    alignItems: 'center',
    marginTop: -DISC_SIZE / 2,
    padding: SPACING.xl,
    paddingTop: DISC_SIZE / 2 + SPACING.sm,
    borderRadius: RADII.card,
  },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
