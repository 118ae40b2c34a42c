import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
}

const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    // A new object each time, so that a repeated message is shown again.
    toastShown: (_state, action: PayloadAction<Toast>) => ({...action.payload}),
  },
});

export const {toastShown} = toastSlice.actions;
export const selectToast = toastSlice.selectSlice;
export const toastReducer = toastSlice.reducer;
