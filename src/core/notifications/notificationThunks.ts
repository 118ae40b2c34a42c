import {getErrorMessage} from '../../../common/getErrorMessage';
import type {PushPermission} from '../../services/PushService';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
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
      dispatch(
        toastShown({
          kind: 'error',
          message: `Couldn’t turn on notifications. (${getErrorMessage(error)})`,
        }),
      );
    }
    return selectNotificationPermission(getState());
  };
}
