import {getErrorMessage} from '../../../common/getErrorMessage';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {selectRingDataVersion} from '../rings/ringSelectors';
import type {ListenerContext} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
import {importInbox} from './importInbox';
import {selectDeviceSnapshot} from './selectDeviceSnapshot';

/** Publishes a `DeviceSnapshot` after each commit, and imports the events of the other devices. */
export function startDeviceSyncListeners({
  dispatch,
  getState,
  services: {deviceSync, lifecycle},
  startListening,
}: ListenerContext): Unsubscribe[] {
  const publishSnapshot = createSerialTask(() =>
    deviceSync.publishSnapshot(
      JSON.stringify(selectDeviceSnapshot(getState())),
    ),
  );
  const runImport = createSerialTask(() =>
    dispatch(importInbox(publishSnapshot)),
  );

  function showSyncError(error: unknown): void {
    dispatch(
      toastShown({
        kind: 'error',
        message: `Couldn’t sync with your widgets and watch. Nothing was lost. (${getErrorMessage(error)})`,
      }),
    );
  }

  function requestPublication(): void {
    publishSnapshot().catch(showSyncError);
  }

  function requestImport(): void {
    runImport().catch(showSyncError);
  }

  // Also retries whichever of the two failed earlier.
  function requestSynchronization(): void {
    requestPublication();
    requestImport();
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectRingDataVersion(state) !== selectRingDataVersion(previousState),
    effect: requestPublication,
  });

  requestSynchronization();
  return [
    deviceSync.onInboxChange(requestImport),
    lifecycle.onForeground(requestSynchronization),
    lifecycle.onBackgroundRefresh(requestSynchronization),
  ];
}
