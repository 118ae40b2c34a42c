import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {WEEKDAYS_FROM_MONDAY} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {FormField} from '../../components/FormField';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADII} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {formatWeekday} from '../../utils/formatDate';

interface WeekdayFieldProps {
  activeDays: number[];
  error?: string;
  onChange: (activeDays: number[]) => void;
}

export function WeekdayField({
  activeDays,
  error,
  onChange,
}: WeekdayFieldProps): ReactElement {
  const {colors} = useTheme();

  function toggleWeekday(weekday: number): void {
    onChange(
      activeDays.includes(weekday)
        ? activeDays.filter(day => day !== weekday)
        : [...activeDays, weekday].sort(),
    );
  }

  return (
    <FormField
      label="Active days"
      hint="The others are rest days, which never end a streak."
      error={error}>
      <View style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => {
          const isActive = activeDays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              accessibilityLabel={formatWeekday(weekday, 'long')}
              aria-checked={isActive}
              onPress={() => toggleWeekday(weekday)}>
              <View
                style={[
                  styles.circle,
                  {backgroundColor: isActive ? colors.selection : colors.track},
                ]}>
                <AppText
                  variant="label"
                  color={isActive ? 'selectionText' : 'text'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                  {formatWeekday(weekday, 'narrow')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  circle: {
    width: 40,
    height: 40,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
