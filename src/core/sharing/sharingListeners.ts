import {shallowEqual} from 'react-redux';
import type {SharedRingSnapshot} from '../../../common/api/snapshots';
import {putSnapshotRequest} from '../../services/snapshots.api';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {signedIn} from '../account/accountSlice';
import {
  selectRing,
  selectRingDataVersion,
  selectRingProgress,
} from '../rings/ringSelectors';
import type {ListenerContext, RootState} from '../storeTypes';
import {onResumeAfterEarlyUpload} from '../syncQueue/onResumeAfterEarlyUpload';
import {enqueueRequest} from '../syncQueue/syncQueueThunks';
import {showWriteError} from '../toast/showWriteError';
import {selectSharedRingIds} from './sharingSelectors';
import {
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

  async function synchronizeRing(ringId: string): Promise<void> {
    const snapshots = await dispatch(loadExpectedSnapshots(ringId));
    const todaySnapshot = snapshots.at(-1);
    // The ring may have been unshared or deleted during the read.
    if (!todaySnapshot || !selectSharedRingIds(getState()).includes(ringId)) {
      return;
    }
    dispatch(enqueuePastDayChanges(ringId, snapshots));
    if (!shallowEqual(todaySnapshot, todaySnapshotsByRingId.get(ringId))) {
      todaySnapshotsByRingId.set(ringId, todaySnapshot);
      dispatch(enqueueRequest(putSnapshotRequest, todaySnapshot));
    }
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
    predicate: (_action, state, previousState) =>
      selectRingDataVersion(state) !== selectRingDataVersion(previousState),
    effect: (_action, {getOriginalState}) =>
      synchronizeRings(listChangedRingIds(getState(), getOriginalState())),
  });

  synchronizeAllRings();
  return onResumeAfterEarlyUpload(
    context,
    putSnapshotRequest,
    synchronizeAllRings,
  );
}
