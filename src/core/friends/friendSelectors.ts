import {createSelector} from '@reduxjs/toolkit';
import type {FeedResponse} from '../../../common/api/feed';
import type {Friend} from '../../../common/api/friends';
import {FREE_FRIEND_LIMIT} from '../../../common/limits';
import {addFriendRequest} from '../../services/friends.api';
import {matchesDefinition} from '../../services/queuedRequest';
import {
  createCachedDataSelector,
  createPendingRequestsSelector,
} from '../friendCache/friendCacheSelectors';
import type {RootState} from '../storeTypes';
import {applyFriendsRequest} from './applyFriendsRequest';

const nameCollator = new Intl.Collator();

/** `undefined` until the first response. */
export const selectFriendsResponse = createCachedDataSelector(
  'Friends',
  applyFriendsRequest,
);

export const selectCachedFeedPage =
  createCachedDataSelector<FeedResponse>('Feed');

/** Ordered by name. */
export const selectFriends = createSelector([selectFriendsResponse], response =>
  [...(response?.friends ?? [])].sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  ),
);

export function selectFriend(
  state: RootState,
  friendId: string,
): Friend | undefined {
  return selectFriends(state).find(friend => friend.userId === friendId);
}

export function selectIncomingRequestCount(state: RootState): number {
  return selectFriendsResponse(state)?.incomingRequests.length ?? 0;
}

export function selectNextFriendNeedsPro(state: RootState): boolean {
  return selectFriends(state).length >= FREE_FRIEND_LIMIT;
}

/** The codes of friend requests that the cached response does not list yet. */
export const selectPendingInviteCodes = createSelector(
  [createPendingRequestsSelector('Friends')],
  requests => {
    const inviteCodes = requests
      .filter(request => matchesDefinition(request, addFriendRequest))
      .map(request => request.argument.inviteCode);
    return [...new Set(inviteCodes)];
  },
);
