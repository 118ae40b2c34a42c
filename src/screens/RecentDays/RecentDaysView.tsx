import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import type {UnlockedDay} from '../../domain/heatMap';
import {computePeriodStatistics} from '../../domain/periodStatistics';
import type {Ring} from '../../domain/ring';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../theme/metrics';
import {formatDay} from '../../utils/formatDate';
import {describeDay, formatCompletedDays} from '../../utils/formatHistory';
import {formatAmount, formatAmountWithUnit} from '../../utils/formatNumber';
import {BarChart, GOAL_LINE_PROPS} from './BarChart';
import {computeAxisMaximum} from './barChartLayout';
import {BarLabels} from './BarLabels';

interface RecentDaysViewProps {
  ring: Ring;
  days: UnlockedDay[];
  today: Day;
}

function formatGoalLabel(days: UnlockedDay[]): string {
  const [goal, ...otherGoals] = new Set(days.map(day => day.goal));
  return goal !== undefined && otherGoals.length === 0
    ? `Goal ${formatAmount(goal)}`
    : 'Each day’s goal';
}

export function RecentDaysView({
  ring,
  days,
  today,
}: RecentDaysViewProps): ReactElement {
  const {colors} = useTheme();
  const statistics = computePeriodStatistics(days, today);
  const spokenValue = days
    .filter(day => day.shade !== 'untracked')
    .map(day => `${formatDay(day.day)}: ${describeDay(day, ring.unit)}`)
    .join('. ');
  return (
    <>
      <View
        accessible
        role="img"
        accessibilityLabel={`Last ${days.length} days`}
        aria-valuetext={spokenValue}
        style={styles.chart}>
        <View style={styles.legend}>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.axisLabel}>
            {formatAmountWithUnit(computeAxisMaximum(days), ring.unit)}
          </AppText>
          <Svg width={18} height={2}>
            <Line
              x2={18}
              y1={1}
              y2={1}
              stroke={colors.text}
              {...GOAL_LINE_PROPS}
            />
          </Svg>
          <AppText variant="caption" color="secondaryText">
            {formatGoalLabel(days)}
          </AppText>
        </View>
        <BarChart days={days} colorHex={ring.colorHex} />
        <BarLabels days={days} today={today} />
      </View>
      {statistics.countedDayCount > 0 && (
        <AppText color="secondaryText" align="center">
          Goal reached on {formatCompletedDays(statistics)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {gap: SPACING.xs},
  legend: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  axisLabel: {flex: 1},
});
