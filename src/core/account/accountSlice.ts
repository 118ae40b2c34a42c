import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Profile} from '../../../common/api/profile';
import {tokenRefused} from '../../services/bearerBaseQuery';
import {friendsApi} from '../../services/friends.api';

interface AccountState {
  /** `expired` follows a refused token: writes are still queued, but not sent. */
  status: 'signedOut' | 'signedIn' | 'expired';
  /** The owner of the sync queue and the sharing flags. It is kept after sign-out. */
  userId: string | null;
  profile: Profile | null;
  /** Apple supplies the name only once, so it is kept until a sign-in succeeds. */
  pendingFullName: string | null;
}

const initialState: AccountState = {
  status: 'signedOut',
  userId: null,
  profile: null,
  pendingFullName: null,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    fullNameReceived: (state, {payload}: PayloadAction<string>) => {
      state.pendingFullName = payload;
    },
    signedIn: (state, {payload: profile}: PayloadAction<Profile>) => {
      state.status = 'signedIn';
      state.userId = profile.userId;
      state.profile = profile;
      state.pendingFullName = null;
    },
    signedOut: state => {
      state.status = 'signedOut';
      state.profile = null;
    },
    /** Every slice that holds data of one account resets on this action. */
    accountDataCleared: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(tokenRefused, state => {
        if (state.status === 'signedIn') {
          state.status = 'expired';
        }
      })
      .addMatcher(
        friendsApi.endpoints.getFriends.matchFulfilled,
        (state, {payload}) => {
          if (state.profile?.userId === payload.profile.userId) {
            Object.assign(state.profile, payload.profile);
          }
        },
      );
  },
  selectors: {
    selectAccountStatus: account => account.status,
    selectIsSignedIn: account => account.status === 'signedIn',
    selectUserId: account => account.userId,
  },
});

export const {accountDataCleared, fullNameReceived, signedIn, signedOut} =
  accountSlice.actions;
export const {selectAccountStatus, selectIsSignedIn, selectUserId} =
  accountSlice.selectors;
export const selectAccount = accountSlice.selectSlice;
export const accountReducer = accountSlice.reducer;
