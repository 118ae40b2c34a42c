import {diffNotifications} from '../../domain/diffNotifications';
import {planNotifications} from '../../domain/planNotifications';
import type {RingSchedule} from '../../domain/ringSchedule';
import {selectDailyRings, selectRingProgress} from '../rings/ringSelectors';
import {selectSettings} from '../settings/settingsSlice';
import type {AppThunk, RootState} from '../storeTypes';
import {showError} from '../toast/showError';
import {notificationPermissionRead} from './notificationsSlice';

function listRingSchedules(state: RootState): RingSchedule[] {
  return selectDailyRings(state).flatMap(ring => {
    const progress = selectRingProgress(state, ring.id);
    return progress ? {ring, progress} : [];
  });
}

function applyNotificationPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock, push}) => {
    const permission = await push.getPermission();
    dispatch(notificationPermissionRead(permission));
    // Swift removes a completed ring's reminder without JavaScript, so the list is never cached.
    const pending = await push.listPending();

    const now = clock.getLocalTime();
    const planned =
      permission === 'granted'
        ? planNotifications({
            schedules: listRingSchedules(getState()),
            now,
            weeklySummary: selectSettings(getState()).weeklySummary,
          })
        : [];
    const {obsoleteIds, missing} = diffNotifications(pending, planned, now);

    // Cancelling first keeps the pending count within the system limit.
    await Promise.all(obsoleteIds.map(id => push.cancel(id)));
    await Promise.all(
      missing.map(notification => push.scheduleLocal(notification)),
    );
  };
}

/** Makes the pending notifications match the plan. Runs must not overlap. */
export function synchronizeNotifications(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(applyNotificationPlan()).catch(error => {
      dispatch(showError('Couldn’t update your reminders.', error));
    });
}
