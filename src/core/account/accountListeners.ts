import {isAnyOf} from '@reduxjs/toolkit';
import {api, API_TAGS} from '../../services/api';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {ListenerContext} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
import {
  accountDataCleared,
  selectAccountStatus,
  selectIsSignedIn,
  signedIn,
  signedOut,
} from './accountSlice';
import {revokeUnusedToken} from './authThunks';
import {startProfileListeners} from './profileListeners';

const EXPIRED_MESSAGE = 'Sign in again to keep sharing with your friends.';

export function startAccountListeners(context: ListenerContext): Unsubscribe[] {
  const {dispatch, services, startListening} = context;

  function attemptRevocation(): void {
    // A failure keeps the token, so the next launch, foreground or reconnection retries.
    dispatch(revokeUnusedToken()).catch(() => {});
  }

  function invalidateQueries(): void {
    dispatch(api.util.invalidateTags([...API_TAGS]));
  }

  startListening({actionCreator: signedIn, effect: invalidateQueries});
  startListening({
    matcher: isAnyOf(signedOut, accountDataCleared),
    effect: () => {
      dispatch(api.util.resetApiState());
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(previousState) && !selectIsSignedIn(state),
    effect: (_action, {getState}) => {
      if (selectAccountStatus(getState()) === 'expired') {
        dispatch(toastShown({kind: 'info', message: EXPIRED_MESSAGE}));
      } else {
        attemptRevocation();
      }
    },
  });

  attemptRevocation();
  return [
    services.lifecycle.onForeground(attemptRevocation),
    services.network.onReconnect(attemptRevocation),
    services.lifecycle.onForeground(invalidateQueries),
    services.network.onReconnect(invalidateQueries),
    services.push.onRemote(invalidateQueries),
    ...startProfileListeners(context),
  ];
}
