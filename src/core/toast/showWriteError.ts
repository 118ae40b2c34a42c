import type {PayloadAction} from '@reduxjs/toolkit';
import {showError} from './showError';
import type {Toast} from './toastSlice';

export function showWriteError(error: unknown): PayloadAction<Toast> {
  return showError('Couldn’t save that. Please try again.', error);
}
