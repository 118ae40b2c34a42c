import type {PayloadAction} from '@reduxjs/toolkit';
import {getErrorMessage} from '../../../common/getErrorMessage';
import {toastShown, type Toast} from './toastSlice';

/** Shows `summary`, followed by the message of `error` in parentheses. */
export function showError(
  summary: string,
  error: unknown,
): PayloadAction<Toast> {
  return toastShown({
    kind: 'error',
    message: `${summary} (${getErrorMessage(error)})`,
  });
}
