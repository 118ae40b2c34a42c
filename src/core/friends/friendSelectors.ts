import {createSelector} from '@reduxjs/toolkit';
import type {FeedResponse} from '../../../common/api/feed';
import type {Friend} from '../../../common/api/friends';
import {getDayInTimeZone} from '../../../common/day';
import {DAILY_NUDGE_LIMIT, FREE_FRIEND_LIMIT} from '../../../common/limits';
import {addFriendRequest} from '../../services/friends.api';
import {matchesDefinition} from '../../services/queuedRequest';
import {selectLocalTime} from '../clock/clockSlice';
import {
  createCachedDataSelector,
  createPendingRequestsSelector,
  selectFetchedAt,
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

/** The cached count applies only on the day that it was fetched. */
export function selectRemainingNudgeCount(
  state: RootState,
  friend: Friend,
): number {
  const {at, day, timeZone} = selectLocalTime(state);
  const fetchedAt = new Date(selectFetchedAt(state, 'Friends') ?? at);
  return getDayInTimeZone(fetchedAt, timeZone) < day
    ? DAILY_NUDGE_LIMIT
    : friend.remainingNudgeCount;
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
