import {isAnyOf} from '@reduxjs/toolkit';
import {responseReceived} from '../../services/cacheResponse';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {selectIsSignedIn, signedIn} from '../account/accountSlice';
import type {ListenerContext} from '../storeTypes';
import {computeRetryDelay} from './computeRetryDelay';
import {sendNextRequest, type SendOutcome} from './sendNextRequest';
import {selectQueuedRequests} from './syncQueueSelectors';
import {
  requestAwaited,
  requestQueued,
  requestRefused,
  requestSucceeded,
  sendingStopped,
} from './syncQueueSlice';

/** Sends the queued requests one at a time, in order. */
export function startSyncQueueListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): Unsubscribe[] {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isBlocked = false;
  let isStopped = false;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    failureCount += 1;
    const delayMs = computeRetryDelay(failureCount, Math.random());
    retryTimer = setTimeout(drainQueue, delayMs);
  }

  const drainQueue = createSerialTask(async () => {
    cancelRetry();
    const attemptedIds = new Set<string>();
    let outcome: SendOutcome = 'proceed';
    while (outcome === 'proceed' && !isStopped) {
      outcome = await dispatch(sendNextRequest(attemptedIds));
    }
    isBlocked = outcome === 'blocked';
    const hasRequests = selectQueuedRequests(getState()).length > 0;
    if (hasRequests && selectIsSignedIn(getState()) && !isStopped) {
      scheduleRetry();
    }
    dispatch(sendingStopped());
  });

  startListening({
    matcher: isAnyOf(requestRefused, requestSucceeded),
    effect: () => {
      failureCount = 0;
    },
  });
  startListening({
    actionCreator: requestQueued,
    effect: () => {
      if (!isBlocked || retryTimer === undefined) {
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
