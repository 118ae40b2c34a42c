import {createContext} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import type {DateData} from 'react-native-calendars';
import {WEEKDAYS_FROM_MONDAY} from '../../../common/day';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import type {HeatMapDay} from '../../domain/heatMap';
import type {Ring} from '../../domain/ring';
import {useRequiredContext} from '../../hooks/useRequiredContext';
import {SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatWeekday} from '../../utils/formatDate';
import {DayCell} from './DayCell';

interface MonthHeatMapProps {
  ring: Ring;
  monthStartDay: Day;
  days: HeatMapDay[];
  today: Day;
  onOpenDay: (heatMapDay: HeatMapDay) => void;
}

const MONDAY = 1;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// Calendar passes its `dayComponent` no props of ours.
const MonthContext = createContext<MonthHeatMapProps | null>(null);

function CalendarDay({date}: {date?: DateData}): ReactElement | null {
  const {ring, days, today, onOpenDay} = useRequiredContext(
    MonthContext,
    'MonthContext',
  );
  const heatMapDay = days.find(({day}) => day === date?.dateString);
  if (heatMapDay === undefined) {
    return null;
  }
  return (
    <DayCell
      ring={ring}
      heatMapDay={heatMapDay}
      today={today}
      onPress={() => onOpenDay(heatMapDay)}
    />
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.header}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.weekday}>
          {formatWeekday(weekday)}
        </AppText>
      ))}
    </View>
  );
}

export function MonthHeatMap(props: MonthHeatMapProps): ReactElement {
  // Without the key, Calendar shows the previous month for one more render.
  return (
    <MonthContext value={props}>
      <Calendar
        key={props.monthStartDay}
        current={props.monthStartDay}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </MonthContext>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  header: {flexDirection: 'row', marginBottom: SPACING.xs},
  weekday: {flex: 1},
});
