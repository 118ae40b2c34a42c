import {isAnyOf} from '@reduxjs/toolkit';
import {responseReceived} from '../../services/cacheResponse';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {signedIn} from '../account/accountSlice';
import type {ListenerContext} from '../storeTypes';
import {computeRetryDelay} from './computeRetryDelay';
import {sendNextRequest, type SendOutcome} from './sendNextRequest';
import {requestAwaited, requestQueued, sendingStopped} from './syncQueueSlice';

/** Sends the queued requests one at a time, in order. */
export function startSyncQueueListeners({
  dispatch,
  services,
  startListening,
}: ListenerContext): Unsubscribe[] {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    const delayMs = computeRetryDelay(failureCount, Math.random());
    retryTimer = setTimeout(drainQueue, delayMs);
  }

  const drainQueue = createSerialTask(async () => {
    cancelRetry();
    let outcome: SendOutcome = 'settled';
    while (outcome === 'settled' && !isStopped) {
      outcome = await dispatch(sendNextRequest());
      failureCount = outcome === 'failed' ? failureCount + 1 : 0;
    }
    if (outcome === 'failed' && !isStopped) {
      scheduleRetry();
    }
    dispatch(sendingStopped());
  });

  startListening({
    actionCreator: requestQueued,
    effect: () => {
      if (retryTimer === undefined) {
        drainQueue();
      }
    },
  });
  startListening({
    // A query response shows that the server is reachable again.
    matcher: isAnyOf(requestAwaited, responseReceived, signedIn),
    effect: () => drainQueue(),
  });

  // The previous process may have ended while a submitter was waiting.
  dispatch(sendingStopped());
  drainQueue();
  return [
    services.network.onReconnect(drainQueue),
    services.lifecycle.onForeground(drainQueue),
    services.lifecycle.onBackgroundRefresh(drainQueue),
    () => {
      isStopped = true;
      cancelRetry();
    },
  ];
}
