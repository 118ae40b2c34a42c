import {createSelector} from '@reduxjs/toolkit';
import {updateNameRequest} from '../../services/profile.api';
import {matchesDefinition} from '../../services/queuedRequest';
import {createPendingRequestsSelector} from '../friendCache/friendCacheSelectors';
import {selectAccount} from './accountSlice';

/** The profile with any pending name change applied. `null` after sign-out. */
export const selectProfile = createSelector(
  [selectAccount, createPendingRequestsSelector('Friends')],
  ({profile}, pendingRequests) => {
    const pendingName = pendingRequests
      .filter(request => matchesDefinition(request, updateNameRequest))
      .at(-1)?.argument;
    return profile && pendingName
      ? {...profile, displayName: pendingName}
      : profile;
  },
);
