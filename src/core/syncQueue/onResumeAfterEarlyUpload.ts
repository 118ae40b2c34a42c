import {
  matchesDefinition,
  type RequestDefinition,
} from '../../services/queuedRequest';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {ListenerContext} from '../storeTypes';
import {requestRefused} from './syncQueueSlice';

/**
 * A phone whose clock is ahead uploads a day before the server accepts it.
 * Calls `handler` at the first foreground or background refresh after a request
 * of `definition` was refused with `dayNotStarted`.
 */
export function onResumeAfterEarlyUpload<Argument>(
  {services: {lifecycle}, startListening}: ListenerContext,
  definition: RequestDefinition<Argument>,
  handler: () => void,
): Unsubscribe[] {
  let wasRefused = false;

  function handleResume(): void {
    if (wasRefused) {
      wasRefused = false;
      handler();
    }
  }

  startListening({
    actionCreator: requestRefused,
    effect: ({payload: {request, error}}) => {
      if (
        error.code === 'dayNotStarted' &&
        matchesDefinition(request, definition)
      ) {
        wasRefused = true;
      }
    },
  });

  return [
    lifecycle.onForeground(handleResume),
    lifecycle.onBackgroundRefresh(handleResume),
  ];
}
