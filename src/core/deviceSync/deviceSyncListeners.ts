import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {selectHasRings, selectRingDataVersion} from '../rings/ringSelectors';
import type {ListenerContext} from '../storeTypes';
import {showError} from '../toast/showError';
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
      showError(
        'Couldn’t sync with your widgets and watch. Nothing was lost.',
        error,
      ),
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
  startListening({
    predicate: (_action, state, previousState) =>
      selectHasRings(state) && !selectHasRings(previousState),
    effect: requestImport,
  });

  requestSynchronization();
  return [
    deviceSync.onInboxChange(requestImport),
    lifecycle.onForeground(requestSynchronization),
    lifecycle.onBackgroundRefresh(requestSynchronization),
  ];
}
