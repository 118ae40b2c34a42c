import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Day} from '../../../common/day';
import type {HeatMapDay} from '../../domain/heatMap';
import {getMonthStart} from '../../domain/historyPeriod';
import {SPACING} from '../../theme/metrics';
import {MonthThumbnail} from './MonthThumbnail';

interface YearHeatMapProps {
  colorHex: string;
  days: HeatMapDay[];
  today: Day;
  onOpenMonth: (monthStartDay: Day) => void;
}

export function YearHeatMap({
  colorHex,
  days,
  today,
  onOpenMonth,
}: YearHeatMapProps): ReactElement {
  const monthStartDays = [...new Set(days.map(({day}) => getMonthStart(day)))];
  return (
    <View style={styles.grid}>
      {monthStartDays.map(monthStartDay => (
        <MonthThumbnail
          key={monthStartDay}
          colorHex={colorHex}
          monthStartDay={monthStartDay}
          days={days.filter(({day}) => getMonthStart(day) === monthStartDay)}
          today={today}
          onPress={() => onOpenMonth(monthStartDay)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
