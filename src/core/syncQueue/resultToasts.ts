import type {Toast} from '../toast/toastSlice';
import type {SubmitResult} from './syncQueueThunks';

export const QUEUED_TOAST: Toast = {
  kind: 'info',
  message: 'We’ll send that as soon as you’re back online.',
};

export function buildResultToast(
  result: SubmitResult,
  sentMessage: string,
): Toast {
  switch (result.status) {
    case 'sent':
      return {kind: 'success', message: sentMessage};
    case 'refused':
      return {kind: 'error', message: result.error.message};
    case 'queued':
      return QUEUED_TOAST;
  }
}
