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

/** Resolves to true when one more ring or counter fits, opening the Paywall if none does. */
export function requireRingCapacity(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    selectRingCapacity(getState()) > 0 || dispatch(requirePro('rings'));
}

/** Resolves to true when one more cluster fits, opening the Paywall if none does. */
export function requireClusterCapacity(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    selectClusterCapacity(getState()) > 0 || dispatch(requirePro('clusters'));
}
