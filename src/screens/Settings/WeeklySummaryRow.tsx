import type {ReactElement} from 'react';
import {ToggleRow} from '../../components/ToggleRow';
import {requestNotificationPermission} from '../../core/notifications/notificationThunks';
import {
  selectSettings,
  settingsChanged,
} from '../../core/settings/settingsSlice';
import {WEEKLY_SUMMARY_TIME} from '../../domain/planNotifications';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {BRAND_COLORS} from '../../theme/colors';
import {formatTime} from '../../utils/formatDate';
import {NotificationAccessNotice} from '../NotificationAccess/NotificationAccessNotice';

export function WeeklySummaryRow(): ReactElement {
  const dispatch = useAppDispatch();
  const {weeklySummary} = useAppSelector(selectSettings);

  function toggleWeeklySummary(isEnabled: boolean): void {
    dispatch(settingsChanged({weeklySummary: isEnabled}));
    if (isEnabled) {
      dispatch(requestNotificationPermission());
    }
  }

  return (
    <>
      <ToggleRow
        icon="notifications"
        iconColorHex={BRAND_COLORS.amber}
        title="Weekly summary"
        subtitle={`Sundays at ${formatTime(WEEKLY_SUMMARY_TIME)}`}
        value={weeklySummary}
        onValueChange={toggleWeeklySummary}
      />
      {weeklySummary && <NotificationAccessNotice />}
    </>
  );
}
