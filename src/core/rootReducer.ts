import {combineReducers} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {accountReducer} from './account/accountSlice';
import {clockReducer} from './clock/clockSlice';
import {friendCacheReducer} from './friendCache/friendCacheSlice';
import {healthReducer} from './health/healthSlice';
import {notificationsReducer} from './notifications/notificationsSlice';
import type {PersistSlice} from './persistence';
import {proReducer} from './pro/proSlice';
import {ringsReducer} from './rings/ringsSlice';
import {settingsReducer} from './settings/settingsSlice';
import {syncQueueReducer} from './syncQueue/syncQueueSlice';
import {toastReducer} from './toast/toastSlice';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from the result.
export function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    account: persistSlice('account', accountReducer),
    friendCache: persistSlice('friendCache', friendCacheReducer),
    settings: persistSlice('settings', settingsReducer),
    syncQueue: persistSlice('syncQueue', syncQueueReducer),
    api: api.reducer,
    clock: clockReducer,
    health: healthReducer,
    notifications: notificationsReducer,
    pro: proReducer,
    rings: ringsReducer,
    toast: toastReducer,
  });
}
