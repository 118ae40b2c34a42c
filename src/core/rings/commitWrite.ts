import type {UnknownAction} from '@reduxjs/toolkit';
import type {Day} from '../../../common/day';
import type {Transaction} from '../../database/Database';
import {loadRingData, loadRingValues} from '../../database/loadRingData';
import type {LocalTime} from '../../domain/localTime';
import type {AppThunk} from '../storeTypes';
import {showWriteError} from '../toast/showWriteError';
import {selectRing, selectToday} from './ringSelectors';
import {ringDataLoaded, ringValuesLoaded} from './ringsSlice';

/** `now` is the time of the dispatch, even if the transaction had to wait. */
export type Write = (transaction: Transaction, now: LocalTime) => Promise<void>;

/** Resolves to false, after an error toast and with nothing changed, if the write failed. */
export type WriteThunk = AppThunk<Promise<boolean>>;

type ReadBack = (
  transaction: Transaction,
  today: Day,
) => Promise<UnknownAction>;

/** Runs `write` and `readBack` in one transaction, and updates the store only after the commit. */
function commitAndDispatch(write: Write, readBack: ReadBack): WriteThunk {
  return (dispatch, _getState, {clock, database}) => {
    const now = clock.getLocalTime();
    const commit = database.runTransaction(async transaction => {
      await write(transaction, now);
      return readBack(transaction, clock.getLocalTime().day);
    });
    return commit.then(
      action => {
        dispatch(action);
        return true;
      },
      error => {
        dispatch(showWriteError(error));
        return false;
      },
    );
  };
}

async function readAllRings(
  transaction: Transaction,
  today: Day,
): Promise<UnknownAction> {
  return ringDataLoaded(await loadRingData(transaction, today));
}

/** Commits a write that may change any cluster or ring. */
export function commitWrite(write: Write): WriteThunk {
  return commitAndDispatch(write, readAllRings);
}

/** Commits a write that changes only one day's value, the counter or the badges of `ringId`. */
export function commitValueWrite(ringId: string, write: Write): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      commitAndDispatch(write, async (transaction, today) => {
        const ring = selectRing(getState(), ringId);
        if (ring === undefined) {
          throw new Error(`Ring ${ringId} does not exist`);
        }
        if (today !== selectToday(getState())) {
          return readAllRings(transaction, today);
        }
        return ringValuesLoaded(
          await loadRingValues(transaction, [ring], today),
        );
      }),
    );
}
