import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {MIN_DAY} from '../../../common/day';
import type {RingData, RingValues} from '../../database/loadRingData';

interface RingsState extends RingData {
  /** Increases with each commit, including those that change only days outside the store. */
  version: number;
}

// startStore preloads the stored data.
const initialState: RingsState = {
  today: MIN_DAY,
  clusters: [],
  rings: [],
  celebratedClusterIds: [],
  processedEventIds: [],
  progressByRingId: {},
  countersByRingId: {},
  version: 0,
};

const ringsSlice = createSlice({
  name: 'rings',
  initialState,
  reducers: {
    // Structural sharing keeps the references of unchanged rings, so their views do not render.
    ringDataLoaded: (state, {payload}: PayloadAction<RingData>) =>
      copyWithStructuralSharing(original(state), {
        ...payload,
        version: state.version + 1,
      }),
    ringValuesLoaded: (state, {payload}: PayloadAction<RingValues>) => {
      Object.assign(state.progressByRingId, payload.progressByRingId);
      Object.assign(state.countersByRingId, payload.countersByRingId);
      state.version += 1;
    },
  },
});

export const {ringDataLoaded, ringValuesLoaded} = ringsSlice.actions;
export const ringsReducer = ringsSlice.reducer;
