import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import type {TimePickerProps} from '../../services/NativeViews';
import {
  convertDateToTime,
  convertTimeToDate,
  PICKER_TIME_ZONE,
} from './pickerDates';

export function TimePicker({
  accessibilityLabel,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="time"
      display="compact"
      timeZoneName={PICKER_TIME_ZONE}
      value={convertTimeToDate(time)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
    />
  );
}
