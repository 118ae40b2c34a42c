import type {UnknownAction} from '@reduxjs/toolkit';
import type {Day} from '../../../common/day';
import type {Transaction} from '../../database/Database';
import {loadRingData, loadRingValues} from '../../database/loadRingData';
import {reloadTodayValue} from '../../database/reloadTodayValue';
import type {LocalTime} from '../../domain/localTime';
import type {AppThunk, RootState} from '../storeTypes';
import {showWriteError} from '../toast/showWriteError';
import {selectRing, selectRingProgress, selectToday} from './ringSelectors';
import {ringDataLoaded, ringValuesLoaded} from './ringsSlice';

/** `now` is the time of the dispatch, even if the transaction had to wait. */
export type Write = (transaction: Transaction, now: LocalTime) => Promise<void>;

/** Resolves to false, after an error toast and with nothing changed, if the write failed. */
export type WriteThunk = AppThunk<Promise<boolean>>;

interface ReadBackContext {
  transaction: Transaction;
  state: RootState;
  /** The day of the dispatch. Midnight may have passed since. */
  writeDay: Day;
  today: Day;
}

type ReadBack = (context: ReadBackContext) => Promise<UnknownAction>;

/** Runs `write` and `readBack` in one transaction, and updates the store only after the commit. */
function commitAndDispatch(write: Write, readBack: ReadBack): WriteThunk {
  return (dispatch, getState, {clock, database}) => {
    const now = clock.getLocalTime();
    const commit = database.runTransaction(async transaction => {
      await write(transaction, now);
      return readBack({
        transaction,
        state: getState(),
        writeDay: now.day,
        today: clock.getLocalTime().day,
      });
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

async function readAllRings({
  transaction,
  today,
}: ReadBackContext): Promise<UnknownAction> {
  return ringDataLoaded(await loadRingData(transaction, today));
}

async function readRing(
  context: ReadBackContext,
  ringId: string,
): Promise<UnknownAction> {
  const {transaction, state, today} = context;
  const ring = selectRing(state, ringId);
  if (ring === undefined) {
    throw new Error(`Ring ${ringId} does not exist`);
  }
  if (today !== selectToday(state)) {
    return readAllRings(context);
  }
  return ringValuesLoaded(await loadRingValues(transaction, [ring], today));
}

async function readTodayValue(
  context: ReadBackContext,
  ringId: string,
): Promise<UnknownAction> {
  const {transaction, state, writeDay, today} = context;
  const previousProgress = selectRingProgress(state, ringId);
  if (previousProgress?.today.day !== today || writeDay !== today) {
    return readRing(context, ringId);
  }
  const progress = await reloadTodayValue(transaction, previousProgress);
  return progress
    ? ringValuesLoaded({
        progressByRingId: {[ringId]: progress},
        countersByRingId: {},
      })
    : readRing(context, ringId);
}

/** Commits a write that may change any cluster or ring. */
export function commitWrite(write: Write): WriteThunk {
  return commitAndDispatch(write, readAllRings);
}

/** Commits a write that changes only one day's value, the counter or the badges of `ringId`. */
export function commitValueWrite(ringId: string, write: Write): WriteThunk {
  return commitAndDispatch(write, context => readRing(context, ringId));
}

/** Commits a write that changes only the entries of `ringId` on `now.day`. */
export function commitLogWrite(ringId: string, write: Write): WriteThunk {
  return commitAndDispatch(write, context => readTodayValue(context, ringId));
}
