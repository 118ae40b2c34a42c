import {isClusterWithinFreeLimit} from '../../domain/freeLimits';
import {selectAllRings} from '../rings/ringSelectors';
import {selectIsPro} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';
import {waitUntil} from '../waitUntil';
import {selectClusterCapacity, selectRingCapacity} from './proSelectors';
import {
  paywallOpened,
  selectIsPaywallOpen,
  type PaywallReason,
} from './proSlice';

/**
 * Resolves to true once Pro is owned. Without Pro it opens the Paywall, and
 * resolves to false if the user closes it.
 */
export function requirePro(reason: PaywallReason): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectIsPro(getState())) {
      return true;
    }
    // Only the call that opened the Paywall resumes, so a double tap acts once.
    if (selectIsPaywallOpen(getState())) {
      return false;
    }
    dispatch(paywallOpened(reason));
    await dispatch(waitUntil(state => !selectIsPaywallOpen(state)));
    return selectIsPro(getState());
  };
}

/** Resolves to true when one more ring or counter fits in `clusterId`, opening the Paywall if none does. */
export function requireRingCapacity(
  clusterId: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectRingCapacity(getState()) === 0) {
      return dispatch(requirePro('rings'));
    }
    if (!isClusterWithinFreeLimit(selectAllRings(getState()), clusterId)) {
      return dispatch(requirePro('clusters'));
    }
    return true;
  };
}

/** Resolves to true when one more cluster fits, opening the Paywall if none does. */
export function requireClusterCapacity(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    selectClusterCapacity(getState()) > 0 || dispatch(requirePro('clusters'));
}
