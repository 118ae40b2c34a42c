import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '../../../common/day';
import type {DaySummary} from '../../domain/daySummary';
import {accountDataCleared} from '../account/accountSlice';

/** What the server holds of one shared ring once the sync queue has been sent. */
export interface SharedHistory {
  /** The day on which sharing began. Earlier days are never uploaded. */
  firstDay: Day;
  /** A missing day has a value of 0. */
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
    sharedValueRecorded: (
      historiesByRingId,
      {payload: {ringId, day, value}}: PayloadAction<DaySummary>,
    ) => {
      const history = (historiesByRingId[ringId] ??= {
        firstDay: day,
        valuesByDay: {},
      });
      history.valuesByDay[day] = value;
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

export const {sharedHistoryDeleted, sharedHistoryUpdated, sharedValueRecorded} =
  sharingSlice.actions;
export const sharingReducer = sharingSlice.reducer;
