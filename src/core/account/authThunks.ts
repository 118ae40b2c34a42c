import type {SignInResponse} from '../../../common/api/auth';
import {accountApi} from '../../services/account.api';
import {getApiErrorMessage, isApiError} from '../../services/apiError';
import {requestNotificationPermission} from '../notifications/notificationThunks';
import {selectAllRings} from '../rings/ringSelectors';
import {setRingSharing} from '../rings/ringThunks';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
import {
  accountDataCleared,
  fullNameReceived,
  selectAccount,
  selectAccountStatus,
  selectUserId,
  signedIn,
} from './accountSlice';

const {endpoints} = accountApi;

// Keeps credentials and tokens out of the store.
const UNTRACKED = {track: false};

/**
 * Ends the `AuthSession` of a token that is stored while the app is signed out:
 * after a sign-out, or after a reinstall, which the keychain survives. Rejects,
 * keeping the token for a later attempt, if the server is unreachable.
 */
export function revokeUnusedToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStore}) => {
    const token = await tokenStore.getToken();
    if (token === null || selectAccountStatus(getState()) !== 'signedOut') {
      return;
    }
    const {error} = await dispatch(
      endpoints.deleteAuthSession.initiate(undefined, UNTRACKED),
    );
    const isAlreadyRevoked = isApiError(error) && error.code === 'unauthorized';
    if (error && !isAlreadyRevoked) {
      throw error;
    }
    if (token === (await tokenStore.getToken())) {
      await tokenStore.deleteToken();
    }
  };
}

function createAuthSession(): AppThunk<Promise<SignInResponse | 'cancelled'>> {
  return async (dispatch, getState, {appleSignIn, clock}) => {
    const {nonce} = await dispatch(
      endpoints.createNonce.initiate(undefined, UNTRACKED),
    ).unwrap();
    const credential = await appleSignIn.signIn(nonce);
    if (credential === 'cancelled') {
      return 'cancelled';
    }
    if (credential.fullName !== null) {
      dispatch(fullNameReceived(credential.fullName));
    }
    const request = {
      ...credential,
      nonce,
      fullName: selectAccount(getState()).pendingFullName,
      timeZone: clock.getLocalTime().timeZone,
    };
    return dispatch(
      endpoints.createAuthSession.initiate(request, UNTRACKED),
    ).unwrap();
  };
}

/** Clears the sync queue, the caches and the sharing flags. Resolves to false if the write failed. */
function clearAccountData(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(accountDataCleared());
    const sharedRingIds = selectAllRings(getState())
      .filter(ring => ring.shareWithFriends)
      .map(ring => ring.id);
    return dispatch(setRingSharing(sharedRingIds, false));
  };
}

/** Resolves to false if the user cancelled, or after an error toast. */
export function signIn(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {tokenStore}) => {
    try {
      await dispatch(revokeUnusedToken());
      const authSession = await dispatch(createAuthSession());
      if (authSession === 'cancelled') {
        return false;
      }
      const {profile, token} = authSession;
      const isSameAccount = profile.userId === selectUserId(getState());
      if (!isSameAccount && !(await dispatch(clearAccountData()))) {
        return false;
      }
      await tokenStore.setToken(token);
      dispatch(signedIn(profile));
      dispatch(requestNotificationPermission());
      return true;
    } catch (error) {
      const message = `Couldn’t sign in. ${getApiErrorMessage(error)}`;
      dispatch(toastShown({kind: 'error', message}));
      return false;
    }
  };
}

/** Needs a connection. Local rings and Pro remain. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    const {error} = await dispatch(
      endpoints.deleteAccount.initiate(undefined, UNTRACKED),
    );
    if (error) {
      const message = `Couldn’t delete your account. ${getApiErrorMessage(error)}`;
      dispatch(toastShown({kind: 'error', message}));
      return;
    }
    const message = 'Account deleted. Your rings are still on this iPhone.';
    dispatch(toastShown({kind: 'success', message}));
    await dispatch(clearAccountData());
  };
}
