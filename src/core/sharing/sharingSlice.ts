import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '../../../common/day';
import {accountDataCleared} from '../account/accountSlice';

/** What the server holds of one shared ring once the sync queue has been sent. */
export interface SharedHistory {
  /** The day on which sharing began. Earlier days are never uploaded. */
  firstDay: Day;
  /** Omits days with a value of 0. */
  valuesByDay: Record<Day, number>;
}

const initialState: Record<string, SharedHistory> = {};

const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    sharedHistoryUpdated: (
      historiesByRingId,
      {payload}: PayloadAction<{ringId: string; history: SharedHistory}>,
    ) => {
      historiesByRingId[payload.ringId] = payload.history;
    },
    sharedHistoryDeleted: (
      historiesByRingId,
      {payload: ringId}: PayloadAction<string>,
    ) => {
      delete historiesByRingId[ringId];
    },
  },
  extraReducers: builder => {
    builder.addCase(accountDataCleared, () => initialState);
  },
});

export const {sharedHistoryDeleted, sharedHistoryUpdated} =
  sharingSlice.actions;
export const sharingReducer = sharingSlice.reducer;
