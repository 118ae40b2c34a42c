import {nanoid} from 'nanoid';
import type {ClusterKind} from '../../domain/ring';
import {createCluster} from '../rings/clusterThunks';
import {selectClusters} from '../rings/ringSelectors';
import {settingsChanged} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';

const FIRST_CLUSTER_NAMES: Record<ClusterKind, string> = {
  daily: 'My day',
  session: 'My counters',
};

/** Resolves to the cluster's id, or to null if the write failed. */
export function createFirstCluster(
  kind: ClusterKind,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    // One exists if the app was terminated before `onboarded` was stored.
    const [existingCluster] = selectClusters(getState());
    if (existingCluster) {
      return existingCluster.id;
    }
    const id = nanoid();
    const isCreated = await dispatch(
      createCluster({id, kind, name: FIRST_CLUSTER_NAMES[kind]}),
    );
    return isCreated ? id : null;
  };
}

/** Also marks this version as seen, because What's New is for updates only. */
export function completeOnboarding(): AppThunk {
  return (dispatch, _getState, {appVersion}) => {
    dispatch(settingsChanged({onboarded: true, lastSeenVersion: appVersion}));
  };
}
