import type {
  PurchaseResult,
  RestoreResult,
} from '../../services/BillingService';
import {selectIsPro, settingsChanged} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';
import {toastShown, type Toast} from '../toast/toastSlice';
import {
  billingRequestFinished,
  billingRequestStarted,
  paywallNoticeShown,
  selectActiveBillingRequest,
  selectIsPaywallOpen,
  type BillingRequest,
} from './proSlice';

type BillingResult = PurchaseResult | RestoreResult;

const RESULT_NOTICES: Record<Exclude<BillingResult, 'cancelled'>, Toast> = {
  owned: {kind: 'success', message: 'Circlet Pro is unlocked. Thank you!'},
  pending: {
    kind: 'info',
    message:
      'Your purchase is waiting for approval. Pro unlocks as soon as it’s approved.',
  },
  notOwned: {
    kind: 'info',
    message: 'This Apple Account has no Pro purchase to restore.',
  },
  failed: {
    kind: 'error',
    message:
      'The App Store couldn’t complete that. Check your connection and try again.',
  },
};

/** Only a definite answer changes `proCached`. */
function cacheOwnership(result: BillingResult): AppThunk {
  return dispatch => {
    if (result === 'owned' || result === 'notOwned') {
      dispatch(settingsChanged({proCached: result === 'owned'}));
    }
  };
}

function sendBillingRequest(request: BillingRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, {billing}) => {
    if (selectActiveBillingRequest(getState()) !== null) {
      return;
    }
    dispatch(billingRequestStarted(request));
    const result =
      request === 'purchase' ? await billing.buyPro() : await billing.restore();
    dispatch(billingRequestFinished());
    dispatch(cacheOwnership(result));
    if (result !== 'cancelled') {
      const showNotice = selectIsPaywallOpen(getState())
        ? paywallNoticeShown
        : toastShown;
      dispatch(showNotice(RESULT_NOTICES[result]));
    }
  };
}

export function buyPro(): AppThunk<Promise<void>> {
  return sendBillingRequest('purchase');
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return sendBillingRequest('restore');
}

/** Detects a refund, an approved pending purchase or a purchase on another device. */
export function refreshProStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {billing}) => {
    const wasPro = selectIsPro(getState());
    const status = await billing.getProStatus();
    // A purchase or restore that finished during the call is newer than `status`.
    if (selectIsPro(getState()) === wasPro) {
      dispatch(cacheOwnership(status));
    }
  };
}
