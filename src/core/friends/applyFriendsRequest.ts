import type {FriendsResponse} from '../../../common/api/friends';
import {MIN_DAY} from '../../../common/day';
import {DAILY_NUDGE_LIMIT} from '../../../common/limits';
import {
  blockUserRequest,
  removeFriendRequest,
  respondToFriendRequest,
} from '../../services/friends.api';
import {sendNudgeRequest} from '../../services/nudges.api';
import {
  matchesDefinition,
  type QueuedRequest,
} from '../../services/queuedRequest';

function removeUser(data: FriendsResponse, userId: string): FriendsResponse {
  return {
    ...data,
    friends: data.friends.filter(friend => friend.userId !== userId),
    incomingRequests: data.incomingRequests.filter(
      ({user}) => user.userId !== userId,
    ),
    outgoingRequests: data.outgoingRequests.filter(
      ({user}) => user.userId !== userId,
    ),
  };
}

function applyFriendRequestResponse(
  data: FriendsResponse,
  requestId: string,
  accept: boolean,
): FriendsResponse {
  const friendRequest = data.incomingRequests.find(({id}) => id === requestId);
  if (friendRequest === undefined) {
    return data;
  }
  const remainingData = removeUser(data, friendRequest.user.userId);
  // The new friend's day and rings are unknown until the next response.
  const newFriend = {
    ...friendRequest.user,
    today: MIN_DAY,
    todayEndsAt: friendRequest.createdAt,
    rings: [],
    remainingNudgeCount: DAILY_NUDGE_LIMIT,
  };
  return accept
    ? {...remainingData, friends: [...remainingData.friends, newFriend]}
    : remainingData;
}

function applyNudge(data: FriendsResponse, toId: string): FriendsResponse {
  const friends = data.friends.map(friend =>
    friend.userId === toId && friend.remainingNudgeCount > 0
      ? {...friend, remainingNudgeCount: friend.remainingNudgeCount - 1}
      : friend,
  );
  return {...data, friends};
}

/** Returns the response that is expected once the server has accepted `request`. */
export function applyFriendsRequest(
  data: FriendsResponse,
  request: QueuedRequest,
): FriendsResponse {
  if (matchesDefinition(request, respondToFriendRequest)) {
    const {requestId, accept} = request.argument;
    return applyFriendRequestResponse(data, requestId, accept);
  }
  if (matchesDefinition(request, removeFriendRequest)) {
    return removeUser(data, request.argument.friendId);
  }
  if (matchesDefinition(request, blockUserRequest)) {
    return removeUser(data, request.argument.userId);
  }
  if (matchesDefinition(request, sendNudgeRequest)) {
    return applyNudge(data, request.argument.toId);
  }
  return data;
}
