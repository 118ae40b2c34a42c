import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalTime} from '../../domain/localTime';

// startStore preloads the actual time.
const initialState: LocalTime = {
  at: '1970-01-01T00:00:00.000Z',
  day: '1970-01-01',
  time: '00:00',
  timeZone: 'UTC',
};

const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockChanged: (_state, action: PayloadAction<LocalTime>) => action.payload,
  },
});

export const {clockChanged} = clockSlice.actions;
/** The local time, updated each minute. */
export const selectLocalTime = clockSlice.selectSlice;
export const clockReducer = clockSlice.reducer;
