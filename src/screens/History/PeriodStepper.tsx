import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {addDays} from '../../../common/day';
import type {Day, DayRange} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {HistoryPeriod} from '../../domain/historyPeriod';
import {formatPeriod} from './formatPeriod';

interface PeriodStepperProps {
  period: HistoryPeriod;
  bounds: DayRange;
  /** Receives the nearest day of the previous or the next period. */
  onSelectDay: (day: Day) => void;
}

export function PeriodStepper({
  period,
  bounds,
  onSelectDay,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={`Previous ${period.kind}`}
        variant="plain"
        disabled={period.startDay <= bounds.startDay}
        onPress={() => onSelectDay(addDays(period.startDay, -1))}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}>
        {formatPeriod(period)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={`Next ${period.kind}`}
        variant="plain"
        disabled={period.endDay >= bounds.endDay}
        onPress={() => onSelectDay(addDays(period.endDay, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginVertical: -4},
  title: {flex: 1},
});
