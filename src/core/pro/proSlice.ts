import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {settingsChanged} from '../settings/settingsSlice';
import type {Toast} from '../toast/toastSlice';

/** The limit or feature that opened the Paywall. */
export type PaywallReason =
  | 'rings'
  | 'clusters'
  | 'history'
  | 'friends'
  | 'nudges'
  | 'challenges'
  | 'settings';

export type BillingRequest = 'purchase' | 'restore';

interface ProState {
  /** `null` while the Paywall is closed. */
  paywallReason: PaywallReason | null;
  /** Why the latest request on the open Paywall did not unlock Pro. */
  paywallNotice: Toast | null;
  activeBillingRequest: BillingRequest | null;
}

const initialState: ProState = {
  paywallReason: null,
  paywallNotice: null,
  activeBillingRequest: null,
};

const proSlice = createSlice({
  name: 'pro',
  initialState,
  reducers: {
    paywallOpened: (state, action: PayloadAction<PaywallReason>) => {
      state.paywallReason = action.payload;
      state.paywallNotice = null;
    },
    paywallClosed: state => {
      state.paywallReason = null;
    },
    paywallNoticeShown: (state, action: PayloadAction<Toast>) => {
      state.paywallNotice = action.payload;
    },
    billingRequestStarted: (state, action: PayloadAction<BillingRequest>) => {
      state.activeBillingRequest = action.payload;
      state.paywallNotice = null;
    },
    billingRequestFinished: state => {
      state.activeBillingRequest = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(settingsChanged, (state, action) => {
      if (action.payload.proCached) {
        state.paywallReason = null;
      }
    });
  },
  selectors: {
    selectPaywallReason: pro => pro.paywallReason,
    selectIsPaywallOpen: pro => pro.paywallReason !== null,
    selectPaywallNotice: pro => pro.paywallNotice,
    selectActiveBillingRequest: pro => pro.activeBillingRequest,
  },
});

export const {
  paywallOpened,
  paywallClosed,
  paywallNoticeShown,
  billingRequestStarted,
  billingRequestFinished,
} = proSlice.actions;
export const {
  selectPaywallReason,
  selectIsPaywallOpen,
  selectPaywallNotice,
  selectActiveBillingRequest,
} = proSlice.selectors;
export const proReducer = proSlice.reducer;
