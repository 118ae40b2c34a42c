import {isHealthRing} from '../../domain/healthMetrics';
import type {Ring} from '../../domain/ring';
import {requestHealthAccess} from '../health/healthThunks';
import {requestNotificationPermission} from '../notifications/notificationThunks';
import type {AppThunk} from '../storeTypes';

/** Requests the permissions that `rings` need, which a new phone has not granted. */
export function requestRingPermissions(rings: Ring[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const unarchivedRings = rings.filter(ring => !ring.archived);
    if (unarchivedRings.some(ring => ring.reminderTime !== null)) {
      await dispatch(requestNotificationPermission());
    }
    const metrics = unarchivedRings
      .filter(isHealthRing)
      .map(ring => ring.source);
    if (metrics.length > 0) {
      await dispatch(requestHealthAccess([...new Set(metrics)]));
    }
  };
}
