import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import type {DayPickerProps} from '../../services/NativeViews';
import {
  convertDateToDay,
  convertDayToDate,
  PICKER_TIME_ZONE,
} from './pickerDates';

export function DayPicker({
  accessibilityLabel,
  day,
  minimumDay,
  maximumDay,
  onChange,
}: DayPickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display="compact"
      timeZoneName={PICKER_TIME_ZONE}
      value={convertDayToDate(day)}
      minimumDate={minimumDay ? convertDayToDate(minimumDay) : undefined}
      maximumDate={maximumDay ? convertDayToDate(maximumDay) : undefined}
      onValueChange={(_event, date) => onChange(convertDateToDay(date))}
    />
  );
}
