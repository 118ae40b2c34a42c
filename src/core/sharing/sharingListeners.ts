import {shallowEqual} from 'react-redux';
import type {SharedRingSnapshot} from '../../../common/api/snapshots';
import type {DaySummary} from '../../domain/daySummary';
import type {Ring} from '../../domain/ring';
import {putSnapshotRequest} from '../../services/snapshots.api';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {signedIn} from '../account/accountSlice';
import {selectRing, selectRingProgress} from '../rings/ringSelectors';
import {ringDataLoaded, ringValuesLoaded} from '../rings/ringsSlice';
import type {ListenerContext, RootState} from '../storeTypes';
import {onResumeAfterEarlyUpload} from '../syncQueue/onResumeAfterEarlyUpload';
import {enqueueRequest} from '../syncQueue/syncQueueThunks';
import {showWriteError} from '../toast/showWriteError';
import {selectSharedRingIds} from './sharingSelectors';
import {sharedValueRecorded} from './sharingSlice';
import {
  buildSnapshot,
  enqueuePastDayChanges,
  enqueueSharedRingIds,
  loadExpectedSnapshots,
} from './sharingThunks';

function listChangedRingIds(
  state: RootState,
  previousState: RootState,
): string[] {
  return selectSharedRingIds(state).filter(
    ringId =>
      selectRing(state, ringId) !== selectRing(previousState, ringId) ||
      selectRingProgress(state, ringId) !==
        selectRingProgress(previousState, ringId),
  );
}

/** Keeps the server's snapshots equal to the shared rings on the phone. */
export function startSharingListeners(context: ListenerContext): Unsubscribe[] {
  const {dispatch, getState, startListening} = context;
  // Not persisted, so each launch queues today's snapshots again.
  const todaySnapshotsByRingId = new Map<string, SharedRingSnapshot>();

  function enqueueTodaySnapshot(snapshot: SharedRingSnapshot): void {
    if (!shallowEqual(snapshot, todaySnapshotsByRingId.get(snapshot.ringId))) {
      todaySnapshotsByRingId.set(snapshot.ringId, snapshot);
      dispatch(enqueueRequest(putSnapshotRequest, snapshot));
    }
  }

  async function synchronizeRing(ringId: string): Promise<void> {
    const snapshots = await dispatch(loadExpectedSnapshots(ringId));
    const todaySnapshot = snapshots.at(-1);
    // The ring may have been unshared or deleted during the read.
    if (!todaySnapshot || !selectSharedRingIds(getState()).includes(ringId)) {
      return;
    }
    dispatch(enqueuePastDayChanges(ringId, snapshots));
    enqueueTodaySnapshot(todaySnapshot);
  }

  /** Takes the snapshot from the store, so that a log reads no past day. */
  function synchronizeToday(ring: Ring, today: DaySummary): void {
    dispatch(sharedValueRecorded(today));
    enqueueTodaySnapshot(buildSnapshot(ring, today));
  }

  function synchronizeRings(ringIds: string[]): void {
    Promise.all(ringIds.map(synchronizeRing)).catch(error =>
      dispatch(showWriteError(error)),
    );
  }

  function synchronizeAllRings(): void {
    todaySnapshotsByRingId.clear();
    dispatch(enqueueSharedRingIds());
    synchronizeRings(selectSharedRingIds(getState()));
  }

  startListening({
    predicate: (action, state, previousState) =>
      signedIn.match(action) ||
      !shallowEqual(
        selectSharedRingIds(state),
        selectSharedRingIds(previousState),
      ),
    effect: synchronizeAllRings,
  });
  startListening({
    actionCreator: ringDataLoaded,
    effect: (_action, {getOriginalState}) =>
      synchronizeRings(listChangedRingIds(getState(), getOriginalState())),
  });
  startListening({
    actionCreator: ringValuesLoaded,
    effect: (_action, {getOriginalState}) => {
      const previousState = getOriginalState();
      for (const ringId of listChangedRingIds(getState(), previousState)) {
        const ring = selectRing(getState(), ringId);
        const today = selectRingProgress(getState(), ringId)?.today;
        const previousToday = selectRingProgress(previousState, ringId)?.today;
        // The write changed one day: if that was today, the past days are unchanged.
        if (ring && today && today.value !== previousToday?.value) {
          synchronizeToday(ring, today);
        } else {
          synchronizeRings([ringId]);
        }
      }
    },
  });

  synchronizeAllRings();
  return onResumeAfterEarlyUpload(
    context,
    putSnapshotRequest,
    synchronizeAllRings,
  );
}
