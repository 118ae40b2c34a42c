import {updateTimeZoneRequest} from '../../services/profile.api';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {selectLocalTime} from '../clock/clockSlice';
import {selectIsPro} from '../settings/settingsSlice';
import type {ListenerContext, RootState} from '../storeTypes';
import {discardRequests, enqueueRequest} from '../syncQueue/syncQueueThunks';
import {selectAccount, selectIsSignedIn, signedIn} from './accountSlice';
import {enqueueDeviceToken, enqueueProTransaction} from './profileThunks';

function selectIsProMissingOnServer(state: RootState): boolean {
  return selectIsPro(state) && selectAccount(state).profile?.pro === false;
}

function selectTimeZone(state: RootState): string {
  return selectLocalTime(state).timeZone;
}

/** Keeps the server's copy of the time zone, the device token and the Pro purchase current. */
export function startProfileListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): Unsubscribe[] {
  function enqueueTimeZone(): void {
    // Queued snapshots and scores carry the previous time zone, so this request must follow them.
    dispatch(discardRequests(updateTimeZoneRequest));
    dispatch(enqueueRequest(updateTimeZoneRequest, selectTimeZone(getState())));
  }

  function synchronizeProfile(): void {
    const state = getState();
    if (!selectIsSignedIn(state)) {
      return;
    }
    if (selectTimeZone(state) !== selectAccount(state).profile?.timeZone) {
      enqueueTimeZone();
    }
    if (selectIsProMissingOnServer(state)) {
      dispatch(enqueueProTransaction());
    }
    dispatch(enqueueDeviceToken());
  }

  startListening({actionCreator: signedIn, effect: synchronizeProfile});
  startListening({
    predicate: (_action, state, previousState) =>
      selectTimeZone(state) !== selectTimeZone(previousState),
    effect: enqueueTimeZone,
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsProMissingOnServer(state) &&
      !selectIsProMissingOnServer(previousState),
    effect: () => dispatch(enqueueProTransaction()),
  });

  synchronizeProfile();
  // APNs registration fails while the phone is offline.
  return [services.network.onReconnect(synchronizeProfile)];
}
