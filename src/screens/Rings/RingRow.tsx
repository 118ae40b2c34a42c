import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ControlRow} from '../../components/ControlRow';
import {IconCaption} from '../../components/IconCaption';
import {PERCENT_RING_SIZE, PercentRing} from '../../components/PercentRing';
import {Touchable} from '../../components/Touchable';
import type {DaySummary} from '../../domain/daySummary';
import {computeProgress, convertToPercent} from '../../domain/progress';
import type {Ring} from '../../domain/ring';
import {OPACITY, SPACING} from '../../theme/metrics';
import {describeProgress} from '../../utils/formatHistory';
import {
  formatAmount,
  formatCount,
  formatPercent,
} from '../../utils/formatNumber';

interface RingRowProps {
  ring: Ring;
  today: DaySummary;
  streakLength: number;
  logButtons: ReactNode;
  notice: ReactNode;
  onPress: () => void;
}

export function RingRow({
  ring,
  today,
  streakLength,
  logButtons,
  notice,
  onPress,
}: RingRowProps): ReactElement {
  const progress = computeProgress(today.value, today.goal);
  const percentText = formatPercent(convertToPercent(progress));
  const valueText = formatAmount(today.value);
  const goalText = formatAmount(today.goal);
  const spokenValue = [
    describeProgress(today, ring.unit),
    percentText,
    streakLength > 0 && `${streakLength}-day streak`,
    !today.active && 'Rest day',
  ]
    .filter(Boolean)
    .join(', ');
  const opacity = today.active ? 1 : OPACITY.restDay;

  return (
    <View style={styles.container}>
      <ControlRow controls={logButtons}>
        <Touchable
          accessibilityLabel={ring.name}
          aria-valuetext={spokenValue}
          onPress={onPress}
          style={styles.summary}>
          <PercentRing
            ring={{id: ring.id, colorHex: ring.colorHex, progress, opacity}}
            text={percentText}
          />
          <View style={styles.texts}>
            <AppText
              variant="heading"
              color={today.active ? 'text' : 'secondaryText'}>
              {ring.name}
            </AppText>
            <View style={styles.amounts}>
              <AppText color="secondaryText">{`${valueText}/${goalText}`}</AppText>
              <AppText color="secondaryText">{ring.unit}</AppText>
            </View>
            <View style={styles.tags}>
              {streakLength > 0 && (
                <IconCaption
                  icon="flame"
                  color="warning"
                  label={formatCount(streakLength, 'day')}
                />
              )}
              {!today.active && (
                <IconCaption
                  icon="moon"
                  color="secondaryText"
                  label="Rest day"
                />
              )}
              {ring.source !== 'manual' && (
                <IconCaption
                  icon="heart"
                  color="secondaryText"
                  label="From Health"
                />
              )}
            </View>
          </View>
        </Touchable>
      </ControlRow>
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: 10},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
  notice: {marginLeft: PERCENT_RING_SIZE + SPACING.md},
  amounts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
