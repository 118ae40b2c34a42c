import {createSelector} from '@reduxjs/toolkit';
import {selectAccountStatus} from '../account/accountSlice';
import {selectDailyRings} from '../rings/ringSelectors';
import type {RootState} from '../storeTypes';
import type {SharedHistory} from './sharingSlice';

/** The rings that the server is expected to hold: none after sign-out. */
export const selectSharedRingIds = createSelector(
  [selectDailyRings, selectAccountStatus],
  (rings, accountStatus) =>
    accountStatus === 'signedOut'
      ? []
      : rings.filter(ring => ring.shareWithFriends).map(ring => ring.id),
);

export function selectSharedHistories(
  state: RootState,
): Record<string, SharedHistory> {
  return state.syncQueue.sharing;
}
