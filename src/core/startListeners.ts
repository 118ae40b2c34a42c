import type {Unsubscribe} from '../services/Unsubscribe';
import {startAccountListeners} from './account/accountListeners';
import {startChallengeListeners} from './challenges/challengeListeners';
import {startClockListeners} from './clock/clockListeners';
import {startDeviceSyncListeners} from './deviceSync/deviceSyncListeners';
import {startHealthListeners} from './health/healthListeners';
import {startNotificationListeners} from './notifications/notificationListeners';
import {startProListeners} from './pro/proListeners';
import {startSharingListeners} from './sharing/sharingListeners';
import type {ListenerContext} from './storeTypes';
import {startSyncQueueListeners} from './syncQueue/syncQueueListeners';

/** Starts every side effect. They run outside React, so a background launch has them too. */
export function startListeners(context: ListenerContext): Unsubscribe[] {
  return [
    ...startClockListeners(context),
    ...startDeviceSyncListeners(context),
    ...startHealthListeners(context),
    ...startNotificationListeners(context),
    ...startProListeners(context),
    ...startAccountListeners(context),
    ...startSyncQueueListeners(context),
    ...startSharingListeners(context),
    ...startChallengeListeners(context),
  ];
}
