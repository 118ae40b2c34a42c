import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {selectNotificationPermission} from '../../core/notifications/notificationsSlice';
import {requestNotificationPermission} from '../../core/notifications/notificationThunks';
import {openSystemSettings} from '../../core/links/linkThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';

/** Says how to allow notifications. Renders nothing once they are allowed. */
export function NotificationAccessNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);

  switch (permission) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Notice
          icon="notifications"
          message="Circlet needs your permission to send this."
          action={{
            label: 'Allow notifications',
            onPress: () => dispatch(requestNotificationPermission()),
          }}
        />
      );
    case 'denied':
      return (
        <Notice
          kind="warning"
          icon="notifications-off"
          title="Notifications are off"
          message="In Settings, tap Notifications and turn on Allow Notifications."
          action={{
            label: 'Open Settings',
            onPress: () => dispatch(openSystemSettings()),
          }}
        />
      );
  }
}
