import type {PayloadAction} from '@reduxjs/toolkit';
import {getErrorMessage} from '../../../common/getErrorMessage';
import {toastShown, type Toast} from './toastSlice';

export function showWriteError(error: unknown): PayloadAction<Toast> {
  return toastShown({
    kind: 'error',
    message: `Couldn’t save that. Please try again. (${getErrorMessage(error)})`,
  });
}
