import {nanoid} from 'nanoid';
import {
  normalizeInviteCode,
  type AddFriendRequest,
  type AddFriendResponse,
  type FriendRequest,
  type ReportReason,
} from '../../../common/api/friends';
import type {UserSummary} from '../../../common/api/profile';
import {
  addFriendRequest,
  blockUserRequest,
  removeFriendRequest,
  reportUserRequest,
  respondToFriendRequest,
} from '../../services/friends.api';
import {sendNudgeRequest} from '../../services/nudges.api';
import type {RequestDefinition} from '../../services/queuedRequest';
import {requireAccountPro} from '../account/profileThunks';
import type {AppThunk} from '../storeTypes';
import {buildResultToast, QUEUED_TOAST} from '../syncQueue/resultToasts';
import {
  enqueueRequest,
  submitRequest,
  type SubmitResult,
} from '../syncQueue/syncQueueThunks';
import {toastShown} from '../toast/toastSlice';
import {selectNextFriendNeedsPro} from './friendSelectors';

type GatedResult<Response> = SubmitResult<Response> | {status: 'cancelled'};

function formatFriendshipMessage({displayName}: UserSummary): string {
  return `You and ${displayName} are now friends.`;
}

/** Submits a request that adds a friend, opening the Paywall at the free limit. */
function submitWithinFriendLimit<Argument, Response>(
  definition: RequestDefinition<Argument>,
  argument: Argument,
): AppThunk<Promise<GatedResult<Response>>> {
  return async (dispatch, getState) => {
    const submission = submitRequest<Argument, Response>(definition, argument);
    if (!selectNextFriendNeedsPro(getState())) {
      const result = await dispatch(submission);
      // The cached friend count may be stale.
      const isLimitReached =
        result.status === 'refused' &&
        result.error.code === 'friendLimitReached';
      if (!isLimitReached) {
        return result;
      }
    }
    const isPro = await dispatch(requireAccountPro('friends'));
    return isPro ? dispatch(submission) : {status: 'cancelled'};
  };
}

/** The caller shows a `refused` result, beside the input. */
export function addFriend(
  inviteCode: string,
): AppThunk<Promise<GatedResult<AddFriendResponse>>> {
  return async dispatch => {
    const result = await dispatch(
      submitWithinFriendLimit<AddFriendRequest, AddFriendResponse>(
        addFriendRequest,
        {id: nanoid(), inviteCode: normalizeInviteCode(inviteCode)},
      ),
    );
    if (result.status === 'queued') {
      dispatch(toastShown(QUEUED_TOAST));
    } else if (result.status === 'sent') {
      const {status, user} = result.response;
      const message =
        status === 'accepted'
          ? formatFriendshipMessage(user)
          : `Request sent to ${user.displayName}.`;
      dispatch(toastShown({kind: 'success', message}));
    }
    return result;
  };
}

export function acceptFriendRequest({
  id: requestId,
  user,
}: FriendRequest): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(
      submitWithinFriendLimit(respondToFriendRequest, {
        requestId,
        accept: true,
      }),
    );
    if (result.status !== 'cancelled') {
      dispatch(
        toastShown(buildResultToast(result, formatFriendshipMessage(user))),
      );
    }
  };
}

export function declineFriendRequest(requestId: string): AppThunk {
  return enqueueRequest(respondToFriendRequest, {requestId, accept: false});
}

/** Also withdraws an outgoing friend request. */
export function removeFriend(friendId: string): AppThunk {
  return enqueueRequest(removeFriendRequest, {friendId});
}

export function blockUser({userId, displayName}: UserSummary): AppThunk {
  return dispatch => {
    dispatch(enqueueRequest(blockUserRequest, {userId}));
    dispatch(toastShown({kind: 'success', message: `Blocked ${displayName}.`}));
  };
}

export function reportUser(userId: string, reason: ReportReason): AppThunk {
  return dispatch => {
    dispatch(enqueueRequest(reportUserRequest, {id: nanoid(), userId, reason}));
    dispatch(toastShown({kind: 'success', message: 'Thanks for your report.'}));
  };
}

/** `ringId` is one of the friend's shared rings, or `null` for a general nudge. */
export function sendNudge(
  {userId: toId, displayName}: UserSummary,
  ringId: string | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(requireAccountPro('nudges'))) {
      const result = await dispatch(
        submitRequest(sendNudgeRequest, {id: nanoid(), toId, ringId}),
      );
      dispatch(
        toastShown(buildResultToast(result, `You nudged ${displayName}.`)),
      );
    }
  };
}
