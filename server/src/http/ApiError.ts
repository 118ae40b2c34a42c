import {API_ERROR_STATUSES} from '../../../common/api/errors';
import type {ApiErrorCode} from '../../../common/api/errors';
import {DAILY_NUDGE_LIMIT, FREE_FRIEND_LIMIT} from '../../../common/limits';

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  invalidRequest: 'The request is malformed.',
  invalidAppleCredential: 'Apple couldn’t confirm your sign-in. Try again.',
  invalidTransaction: 'The App Store couldn’t confirm this purchase.',
  unauthorized: 'Sign in to continue.',
  proRequired: 'This needs Circlet Pro.',
  friendLimitReached: `You need Circlet Pro for more than ${FREE_FRIEND_LIMIT} friends.`,
  notChallengeCreator:
    'Only the person who created this challenge can do that.',
  routeNotFound: 'There is nothing at this address.',
  inviteCodeNotFound: 'Nobody has that invite code. Check it and try again.',
  friendRequestNotFound: 'That friend request is no longer open.',
  friendNotFound: 'That person isn’t in your friends list.',
  challengeNotFound: 'You aren’t taking part in this challenge.',
  idConflict: 'That couldn’t be saved. Try again.',
  otherFriendLimitReached: `They already have ${FREE_FRIEND_LIMIT} friends, the most without Circlet Pro.`,
  purchaseRefunded: 'This purchase was refunded.',
  invitationClosed: 'This challenge can no longer be joined.',
  seasonClosed: 'This challenge no longer takes scores for those days.',
  payloadTooLarge: 'The request is larger than 100 kB.',
  ownInviteCode: 'That’s your own code. Enter a friend’s code.',
  invalidStartDay: 'Pick a start date between tomorrow and a year from now.',
  ringSourceMismatch:
    'Pick a ring that tracks the same thing as the challenge.',
  dayOutsideChallenge: 'That day isn’t part of this challenge.',
  dayNotStarted:
    'That day hasn’t started yet. Check your date and time settings.',
  nudgeLimitReached: `You can nudge a friend ${DAILY_NUDGE_LIMIT} times a day.`,
  rateLimited: 'Too many attempts. Try again later.',
  internalError: 'Something went wrong. Try again.',
  serviceUnavailable: 'Circlet is unavailable right now. Try again shortly.',
};

/** A refusal that `handleError` sends to the client as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;

  constructor(code: ApiErrorCode, message = USER_MESSAGES[code]) {
    super(message);
    this.code = code;
    this.status = API_ERROR_STATUSES[code];
  }
}
