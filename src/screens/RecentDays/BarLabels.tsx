import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWeekday} from '../../../common/day';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import type {UnlockedDay} from '../../domain/heatMap';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatDay, formatWeekday} from '../../utils/formatDate';
import {formatCompactAmount} from '../../utils/formatHistory';

interface BarLabelsProps {
  days: UnlockedDay[];
  today: Day;
}

const MAX_LABELED_BAR_COUNT = 7;

const LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
};

function formatBarValue({shade, value}: UnlockedDay): string {
  if (shade === 'untracked') {
    return '–';
  }
  return shade === 'inactive' && value === 0
    ? 'Rest'
    : formatCompactAmount(value);
}

/** Each bar's value and weekday for a week; the first, middle and last date for more days. */
export function BarLabels({days, today}: BarLabelsProps): ReactElement {
  if (days.length > MAX_LABELED_BAR_COUNT) {
    const labeledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
    return (
      <View style={styles.row}>
        {days
          .filter((_, index) => labeledIndexes.includes(index))
          .map(({day}) => (
            <AppText
              key={day}
              variant="caption"
              color="secondaryText"
              {...LABEL_PROPS}>
              {day === today ? 'Today' : formatDay(day)}
            </AppText>
          ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {days.map(day => (
        <View key={day.day} style={styles.column}>
          <AppText
            variant="captionStrong"
            color={day.value > 0 ? 'text' : 'secondaryText'}
            {...LABEL_PROPS}>
            {formatBarValue(day)}
          </AppText>
          <AppText variant="caption" color="secondaryText" {...LABEL_PROPS}>
            {day.day === today ? 'Today' : formatWeekday(getWeekday(day.day))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  column: {flex: 1, alignItems: 'center'},
});
