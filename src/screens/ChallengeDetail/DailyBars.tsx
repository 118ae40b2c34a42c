import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import {getWeekday, listDays, type Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import type {Standing} from '../../domain/challenges/standings';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatDay, formatWeekday} from '../../utils/formatDate';
import {formatCompactAmount} from '../../utils/formatHistory';
import {formatAmountWithUnit} from '../../utils/formatNumber';
import {getStandingColor} from '../Challenges/challengeArcs';
import {getStandingName} from '../Challenges/challengeText';

interface DailyBarsProps {
  challenge: Challenge;
  /** Each day has one bar per side, in this order. */
  sides: Standing[];
  today: Day;
}

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 4;
const MAX_LABELED_DAY_COUNT = 7;

const LABEL_PROPS = {
  variant: 'caption',
  color: 'secondaryText',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
} as const;

const STRONG_LABEL_PROPS = {variant: 'captionStrong', color: 'text'} as const;

function getAmount({dailyAmounts}: Standing, dayIndex: number): number {
  return dailyAmounts[dayIndex] ?? 0;
}

export function DailyBars({
  challenge,
  sides,
  today,
}: DailyBarsProps): ReactElement {
  const {startDay, endDay, unit, colorHex} = challenge;
  const {colors, getRingColor} = useTheme();
  const days = listDays(startDay, endDay);
  const hasDayLabels = days.length <= MAX_LABELED_DAY_COUNT;
  const highestAmount = Math.max(...sides.flatMap(side => side.dailyAmounts));

  function renderBar(side: Standing, dayIndex: number): ReactElement {
    const amount = getAmount(side, dayIndex);
    const barStyle =
      amount === 0
        ? {backgroundColor: colors.track}
        : {
            height: (amount / highestAmount) * CHART_HEIGHT,
            backgroundColor: getRingColor(getStandingColor(side, colorHex)),
          };
    return <View key={side.userId} style={[styles.bar, barStyle]} />;
  }

  function renderLabels(day: Day, dayIndex: number): ReactElement {
    return (
      <View style={styles.labels}>
        <AppText {...LABEL_PROPS} {...(day === today && STRONG_LABEL_PROPS)}>
          {day === today ? 'Today' : formatWeekday(getWeekday(day))}
        </AppText>
        {sides.map(side => {
          const amount = getAmount(side, dayIndex);
          return (
            <AppText
              key={side.userId}
              {...LABEL_PROPS}
              {...(side.isViewer && STRONG_LABEL_PROPS)}>
              {day > today && amount === 0 ? '–' : formatCompactAmount(amount)}
            </AppText>
          );
        })}
      </View>
    );
  }

  function renderDay(day: Day, dayIndex: number): ReactElement {
    const spokenAmounts = sides.map(
      side =>
        `${getStandingName(side)} ${formatAmountWithUnit(getAmount(side, dayIndex), unit)}`,
    );
    return (
      <View
        key={day}
        accessible
        accessibilityLabel={[formatDay(day, 'full'), ...spokenAmounts].join(
          ', ',
        )}
        style={styles.column}>
        <View style={styles.bars}>
          {sides.map(side => renderBar(side, dayIndex))}
        </View>
        {hasDayLabels && renderLabels(day, dayIndex)}
      </View>
    );
  }

  return (
    <View>
      <View style={[styles.axis, {borderColor: colors.separator}]}>
        <AppText {...LABEL_PROPS} align="right">
          {highestAmount === 0
            ? 'Nothing logged yet'
            : formatAmountWithUnit(highestAmount, unit)}
        </AppText>
      </View>
      <View style={styles.columns}>{days.map(renderDay)}</View>
      {!hasDayLabels && (
        <View style={[styles.labels, styles.range]}>
          <AppText {...LABEL_PROPS}>{formatDay(startDay)}</AppText>
          <AppText {...LABEL_PROPS}>{formatDay(endDay)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {borderBottomWidth: 1},
  columns: {flexDirection: 'row', gap: 2},
  column: {flex: 1},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: CHART_HEIGHT,
  },
  bar: {width: '38%', maxWidth: 32, minHeight: MIN_BAR_HEIGHT, borderRadius: 4},
  labels: {marginTop: SPACING.xs},
  range: {flexDirection: 'row', justifyContent: 'space-between'},
});
