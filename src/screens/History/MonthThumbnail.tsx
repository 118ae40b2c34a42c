import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {countDaysBetween, getWeekStart} from '../../../common/day';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {HeatMapDay} from '../../domain/heatMap';
import {computePeriodStatistics} from '../../domain/periodStatistics';
import {useTheme} from '../../hooks/useTheme';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatDay} from '../../utils/formatDate';
import {
  formatCompletedDays,
  LOCKED_DESCRIPTION,
} from '../../utils/formatHistory';
import {DayDot, DOT_CELL_SIZE} from './DayDot';
import {ShadeSymbol} from './ShadeSymbol';

interface MonthThumbnailProps {
  colorHex: string;
  monthStartDay: Day;
  days: HeatMapDay[];
  today: Day;
  onPress: () => void;
}

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const VIEW_BOX = `0 0 ${COLUMN_COUNT * DOT_CELL_SIZE} ${ROW_COUNT * DOT_CELL_SIZE}`;

function describeMonth(days: HeatMapDay[], today: Day): string {
  if (days.every(day => day.shade === 'locked')) {
    return LOCKED_DESCRIPTION;
  }
  const statistics = computePeriodStatistics(days, today);
  return statistics.countedDayCount > 0
    ? `${formatCompletedDays(statistics)} complete`
    : 'No completed days';
}

export function MonthThumbnail({
  colorHex,
  monthStartDay,
  days,
  today,
  onPress,
}: MonthThumbnailProps): ReactElement {
  const {colors, getRingColor} = useTheme();
  const ringColor = getRingColor(colorHex);
  const firstCellIndex = countDaysBetween(
    getWeekStart(monthStartDay),
    monthStartDay,
  );
  return (
    <Touchable
      accessibilityLabel={formatDay(monthStartDay, 'monthYear')}
      aria-valuetext={describeMonth(days, today)}
      disabled={monthStartDay > today}
      onPress={onPress}
      style={styles.month}>
      <View style={styles.titleRow}>
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {formatDay(monthStartDay, 'month')}
        </AppText>
        {days.some(day => day.shade === 'locked') && (
          <ShadeSymbol shade="locked" color={colors.secondaryText} />
        )}
      </View>
      <View style={styles.dots}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {days.map(({day, shade}, index) => (
            <DayDot
              key={day}
              shade={shade}
              ringColor={ringColor}
              columnIndex={(firstCellIndex + index) % COLUMN_COUNT}
              rowIndex={Math.floor((firstCellIndex + index) / COLUMN_COUNT)}
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: {width: '22%'},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dots: {aspectRatio: COLUMN_COUNT / ROW_COUNT, pointerEvents: 'none'},
});
