import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ToggleRow} from '../../components/ToggleRow';
import {requestNotificationPermission} from '../../core/notifications/notificationThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useNativeViews} from '../../hooks/useNativeViews';
import {NotificationAccessNotice} from '../NotificationAccess/NotificationAccessNotice';

interface ReminderFieldProps {
  /** `HH:mm`, or `null` for no reminder. */
  reminderTime: string | null;
  onChange: (reminderTime: string | null) => void;
}

const DEFAULT_REMINDER_TIME = '18:00';

export function ReminderField({
  reminderTime,
  onChange,
}: ReminderFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const {TimePicker} = useNativeViews();
  const hasReminder = reminderTime !== null;

  function toggleReminder(isEnabled: boolean): void {
    onChange(isEnabled ? DEFAULT_REMINDER_TIME : null);
    if (isEnabled) {
      dispatch(requestNotificationPermission());
    }
  }

  return (
    <View>
      <RowGroup>
        <ToggleRow
          icon="notifications"
          title="Daily reminder"
          subtitle="Only when the ring is still open"
          value={hasReminder}
          onValueChange={toggleReminder}
        />
        {hasReminder && (
          <ListRow
            icon="time"
            title="Time"
            trailing={
              <TimePicker
                accessibilityLabel="Reminder time"
                time={reminderTime}
                onChange={onChange}
              />
            }
          />
        )}
      </RowGroup>
      {hasReminder && <NotificationAccessNotice />}
    </View>
  );
}
