import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {openSystemSettings} from '../../core/links/linkThunks';
import {selectNotificationPermission} from '../../core/notifications/notificationsSlice';
import {requestNotificationPermission} from '../../core/notifications/notificationThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SPACING} from '../../theme/metrics';

/** Says how to allow the notification of the row above it. Renders nothing once allowed. */
export function NotificationAccessNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  if (permission === 'granted') {
    return null;
  }
  return (
    <View style={styles.notice}>
      {permission === 'undetermined' ? (
        <Notice
          message="Circlet needs your permission to send this."
          action={{
            label: 'Allow notifications',
            onPress: () => dispatch(requestNotificationPermission()),
          }}
        />
      ) : (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: SPACING.md},
});
