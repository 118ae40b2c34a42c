import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Settings {
  weeklySummary: boolean;
  lastSeenVersion: string | null;
  onboarded: boolean;
  proCached: boolean;
  /** The cluster that the Rings tab shows. */
  selectedClusterId: string | null;
}

const initialState: Settings = {
  weeklySummary: true,
  lastSeenVersion: null,
  onboarded: false,
  proCached: false,
  selectedClusterId: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsPro: settings => settings.proCached,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectIsPro} = settingsSlice.selectors;
export const selectSettings = settingsSlice.selectSlice;
export const settingsReducer = settingsSlice.reducer;
