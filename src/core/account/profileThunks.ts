import {
  putDeviceTokenRequest,
  putProTransactionRequest,
  updateNameRequest,
} from '../../services/profile.api';
import type {PaywallReason} from '../pro/proSlice';
import {requirePro} from '../pro/proThunks';
import {selectIsPro} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';
import {enqueueRequest} from '../syncQueue/syncQueueThunks';
import {toastShown} from '../toast/toastSlice';
import {selectAccount} from './accountSlice';

export function changeDisplayName(displayName: string): AppThunk {
  return dispatch => {
    dispatch(enqueueRequest(updateNameRequest, displayName));
    dispatch(toastShown({kind: 'success', message: 'Name saved.'}));
  };
}

export function enqueueDeviceToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {push}) => {
    const deviceToken = await push.getDeviceToken();
    if (deviceToken !== null) {
      dispatch(enqueueRequest(putDeviceTokenRequest, deviceToken));
    }
  };
}

export function enqueueProTransaction(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {billing}) => {
    const signedTransaction = await billing.getSignedTransaction();
    if (signedTransaction !== null) {
      dispatch(enqueueRequest(putProTransactionRequest, {signedTransaction}));
    }
  };
}

/** `requirePro` for a server feature: the purchase is queued ahead of the caller's request. */
export function requireAccountPro(
  reason: PaywallReason,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectIsPro(getState()) && selectAccount(getState()).profile?.pro) {
      return true;
    }
    const isPro = await dispatch(requirePro(reason));
    if (isPro) {
      await dispatch(enqueueProTransaction());
    }
    return isPro;
  };
}
