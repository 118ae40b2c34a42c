import type {
  AddFriendRequest,
  FriendsResponse,
  ReportUserRequest,
  RespondToFriendRequest,
} from '../../common/api/friends';
import {api} from './api';
import {cacheResponse} from './cacheResponse';
import type {RequestDefinition} from './queuedRequest';

export const friendsApi = api.injectEndpoints({
  endpoints: build => ({
    getFriends: build.query<FriendsResponse, void>({
      query: () => '/friends',
      providesTags: ['Friends'],
      onQueryStarted: (_argument, lifecycle) =>
        cacheResponse('Friends', lifecycle),
    }),
  }),
});

export const {useGetFriendsQuery} = friendsApi;

export const addFriendRequest: RequestDefinition<AddFriendRequest> = {
  kind: 'addFriend',
  build: body => ({
    method: 'POST',
    url: '/friends/request',
    body,
    failureMessage: `Couldn’t add ${body.inviteCode}.`,
    coalescingKey: body.inviteCode,
    invalidatesTags: ['Friends', 'Feed'],
  }),
};

export const respondToFriendRequest: RequestDefinition<RespondToFriendRequest> =
  {
    kind: 'respondToFriend',
    build: body => ({
      method: 'POST',
      url: '/friends/respond',
      body,
      failureMessage: 'Couldn’t answer the friend request.',
      invalidatesTags: ['Friends', 'Feed'],
    }),
  };

/** Also withdraws an outgoing friend request. */
export const removeFriendRequest: RequestDefinition<{friendId: string}> = {
  kind: 'removeFriend',
  build: ({friendId}) => ({
    method: 'DELETE',
    url: `/friends/${friendId}`,
    failureMessage: 'Couldn’t remove your friend.',
    invalidatesTags: ['Friends', 'Feed', 'Challenges'],
  }),
};

export const blockUserRequest: RequestDefinition<{userId: string}> = {
  kind: 'blockUser',
  build: ({userId}) => ({
    method: 'POST',
    url: `/friends/${userId}/block`,
    failureMessage: 'Couldn’t block this person.',
    invalidatesTags: ['Friends', 'Feed', 'Challenges'],
  }),
};

export const reportUserRequest: RequestDefinition<
  ReportUserRequest & {userId: string}
> = {
  kind: 'reportUser',
  build: ({userId, ...body}) => ({
    method: 'POST',
    url: `/friends/${userId}/report`,
    body,
    failureMessage: 'Couldn’t send your report.',
  }),
};
