import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HealthUnavailability} from '../../services/HealthService';

export type HealthReadResult = HealthUnavailability | 'readable' | 'failed';

interface HealthState {
  unavailabilityByRingId: Record<string, HealthUnavailability>;
  /** The refreshes that the user requested and that have not finished. */
  pendingRequestCount: number;
  /** Whether a read has failed since the latest such request. */
  hasReadFailed: boolean;
}

const initialState: HealthState = {
  unavailabilityByRingId: {},
  pendingRequestCount: 0,
  hasReadFailed: false,
};

const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthRefreshRequested: state => {
      state.pendingRequestCount += 1;
      state.hasReadFailed = false;
    },
    healthRefreshFinished: state => {
      state.pendingRequestCount -= 1;
    },
    healthRingRead: (
      state,
      action: PayloadAction<{ringId: string; result: HealthReadResult}>,
    ) => {
      const {ringId, result} = action.payload;
      if (result === 'failed') {
        state.hasReadFailed = true;
      } else if (result === 'readable') {
        delete state.unavailabilityByRingId[ringId];
      } else {
        state.unavailabilityByRingId[ringId] = result;
      }
    },
  },
  selectors: {
    selectHealthUnavailability: (
      health,
      ringId: string,
    ): HealthUnavailability | undefined =>
      health.unavailabilityByRingId[ringId],
    selectIsHealthRefreshFinished: health => health.pendingRequestCount === 0,
    selectHasHealthReadFailed: health => health.hasReadFailed,
  },
});

export const {healthRefreshRequested, healthRefreshFinished, healthRingRead} =
  healthSlice.actions;
export const {
  selectHealthUnavailability,
  selectIsHealthRefreshFinished,
  selectHasHealthReadFailed,
} = healthSlice.selectors;
export const healthReducer = healthSlice.reducer;
