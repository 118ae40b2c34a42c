import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconCaption} from '../../components/IconCaption';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import type {DaySummary} from '../../domain/daySummary';
import {computeProgress, convertToPercent} from '../../domain/progress';
import type {Ring} from '../../domain/ring';
import {useIsLargeText} from '../../hooks/useIsLargeText';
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

const RING_SIZE = 52;

export function RingRow({
  ring,
  today,
  streakLength,
  logButtons,
  notice,
  onPress,
}: RingRowProps): ReactElement {
  const isLargeText = useIsLargeText();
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
      <View style={[styles.row, isLargeText && styles.wrapped]}>
        <Touchable
          accessibilityLabel={ring.name}
          aria-valuetext={spokenValue}
          onPress={onPress}
          style={[styles.summary, isLargeText && styles.wideSummary]}>
          <NestedRings
            size={RING_SIZE}
            maxStrokeWidth={5}
            rings={[{id: ring.id, colorHex: ring.colorHex, progress, opacity}]}>
            <AppText variant="captionStrong" allowFontScaling={false}>
              {percentText}
            </AppText>
          </NestedRings>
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
        {logButtons}
      </View>
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  wrapped: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideSummary: {flexBasis: '100%'},
  texts: {flex: 1},
  notice: {marginLeft: RING_SIZE + SPACING.md},
  amounts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
