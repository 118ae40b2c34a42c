import type {SharedRingSnapshot} from '../../../common/api/snapshots';
import {addDays, getEarlierDay, getLaterDay} from '../../../common/day';
import {listDaySummaries} from '../../database/historyRepository';
import {findRing} from '../../database/ringRepository';
import type {DaySummary} from '../../domain/daySummary';
import type {Ring} from '../../domain/ring';
import {
  deleteSnapshotsRequest,
  putSharedRingsRequest,
  putSnapshotRequest,
  SHARED_DAY_COUNT,
} from '../../services/snapshots.api';
import {selectToday} from '../rings/ringSelectors';
import type {AppThunk} from '../storeTypes';
import {discardRequests, enqueueRequest} from '../syncQueue/syncQueueThunks';
import {selectSharedHistories, selectSharedRingIds} from './sharingSelectors';
import {sharedHistoryDeleted, sharedHistoryUpdated} from './sharingSlice';

export function buildSnapshot(
  {name, colorHex, unit}: Ring,
  {ringId, day, value, goal, active}: DaySummary,
): SharedRingSnapshot {
  return {ringId, name, colorHex, unit, day, value, goal, active};
}

/** Queues the list of shared rings, and removes the sent and unsent snapshots of all others. */
export function enqueueSharedRingIds(): AppThunk {
  return (dispatch, getState) => {
    const sharedRingIds = selectSharedRingIds(getState());
    dispatch(
      discardRequests(
        putSnapshotRequest,
        ({ringId}) => !sharedRingIds.includes(ringId),
      ),
    );
    for (const ringId of Object.keys(selectSharedHistories(getState()))) {
      if (!sharedRingIds.includes(ringId)) {
        dispatch(enqueueRequest(deleteSnapshotsRequest, {ringId}));
        dispatch(sharedHistoryDeleted(ringId));
      }
    }
    dispatch(enqueueRequest(putSharedRingsRequest, sharedRingIds));
  };
}

/** Reads the ring's days since sharing began, at most `SHARED_DAY_COUNT`. The last is today. */
export function loadExpectedSnapshots(
  ringId: string,
): AppThunk<Promise<SharedRingSnapshot[]>> {
  return (_dispatch, getState, {database}) => {
    const today = selectToday(getState());
    const firstDay =
      selectSharedHistories(getState())[ringId]?.firstDay ?? today;
    // After westward travel, today can precede `firstDay`.
    const startDay = getLaterDay(
      getEarlierDay(firstDay, today),
      addDays(today, 1 - SHARED_DAY_COUNT),
    );
    return database.runTransaction(async transaction => {
      const ring = await findRing(transaction, ringId);
      if (ring === undefined) {
        return [];
      }
      const range = {startDay, endDay: today};
      const summaries = await listDaySummaries(transaction, ringId, range);
      return summaries.map(summary => buildSnapshot(ring, summary));
    });
  };
}

/** Queues the past days of `snapshots` whose values differ from the server's, and records every value. */
export function enqueuePastDayChanges(
  ringId: string,
  snapshots: SharedRingSnapshot[],
): AppThunk {
  return (dispatch, getState) => {
    const history = selectSharedHistories(getState())[ringId];
    for (const snapshot of snapshots.slice(0, -1)) {
      if (snapshot.value !== (history?.valuesByDay[snapshot.day] ?? 0)) {
        dispatch(enqueueRequest(putSnapshotRequest, snapshot));
      }
    }
    const firstDay = history?.firstDay ?? selectToday(getState());
    const valuesByDay = Object.fromEntries(
      snapshots
        .filter(({value}) => value > 0)
        .map(({day, value}) => [day, value]),
    );
    dispatch(sharedHistoryUpdated({ringId, history: {firstDay, valuesByDay}}));
  };
}
