import type {PushPermission} from '../../services/PushService';
import type {AppThunk} from '../storeTypes';
import {showError} from '../toast/showError';
import {
  notificationPermissionRead,
  selectNotificationPermission,
} from './notificationsSlice';

/** Shows the system prompt if the user has not decided. Resolves to the permission; never rejects. */
export function requestNotificationPermission(): AppThunk<
  Promise<PushPermission>
> {
  return async (dispatch, getState, {push}) => {
    try {
      dispatch(notificationPermissionRead(await push.requestPermission()));
    } catch (error) {
      dispatch(showError('Couldn’t turn on notifications.', error));
    }
    return selectNotificationPermission(getState());
  };
}
