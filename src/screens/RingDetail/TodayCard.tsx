import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RingDiscCard} from '../../components/RingDiscCard';
import type {DaySummary} from '../../domain/daySummary';
import {computeProgress, convertToPercent} from '../../domain/progress';
import type {Ring} from '../../domain/ring';
import {OPACITY, SPACING} from '../../theme/metrics';
import {describeProgress} from '../../utils/formatHistory';
import {formatAmount, formatPercent} from '../../utils/formatNumber';
import {HealthAccessNotice} from '../HealthAccess/HealthAccessNotice';
import {LogButtonsContainer} from '../Rings/LogButtonsContainer';

interface TodayCardProps {
  ring: Ring;
  today: DaySummary;
  children: ReactNode;
}

const MAX_LARGE_VALUE_LENGTH = 12;

export function TodayCard({
  ring,
  today,
  children,
}: TodayCardProps): ReactElement {
  const {value, goal, active} = today;
  const isManual = ring.source === 'manual';
  const progress = computeProgress(value, goal);
  const percentText = formatPercent(convertToPercent(progress));
  const valueText = `${formatAmount(value)}/${formatAmount(goal)}`;
  const caption = [
    `${ring.unit} today`.trim(),
    !isManual && 'From Health',
    !active && 'Rest day',
  ]
    .filter(Boolean)
    .join(' · ');

  const valueView = (
    <View accessible style={styles.value}>
      <AppText
        variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'value'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {valueText}
      </AppText>
      <AppText color="secondaryText" align="center">
        {caption}
      </AppText>
    </View>
  );

  return (
    <RingDiscCard
      rings={[
        {
          id: ring.id,
          colorHex: ring.colorHex,
          progress,
          opacity: active ? 1 : OPACITY.restDay,
        },
      ]}
      centerText={percentText}
      accessibilityLabel="Today’s progress"
      spokenValue={`${describeProgress(today, ring.unit)}, ${percentText}`}
      left={{label: 'Done', value: formatAmount(value)}}
      right={{label: 'To go', value: formatAmount(Math.max(goal - value, 0))}}>
      <View style={styles.today}>
        <View style={styles.valueRow}>
          {isManual ? (
            <LogButtonsContainer ring={ring} canSubtract={value > 0}>
              {valueView}
            </LogButtonsContainer>
          ) : (
            valueView
          )}
        </View>
        <HealthAccessNotice ringId={ring.id} />
      </View>
      {children}
    </RingDiscCard>
  );
}

const styles = StyleSheet.create({
  today: {alignItems: 'center', marginBottom: SPACING.xs},
  valueRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: {flex: 1},
});
