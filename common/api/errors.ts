/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidAppleCredential: 400,
  invalidTransaction: 400,
  unauthorized: 401,
  proRequired: 403,
  friendLimitReached: 403,
  notChallengeCreator: 403,
  routeNotFound: 404,
  inviteCodeNotFound: 404,
  friendRequestNotFound: 404,
  friendNotFound: 404,
  challengeNotFound: 404,
  idConflict: 409,
  otherFriendLimitReached: 409,
  purchaseRefunded: 409,
  invitationClosed: 409,
  seasonClosed: 409,
  payloadTooLarge: 413,
  ownInviteCode: 422,
  invalidStartDay: 422,
  ringSourceMismatch: 422,
  dayOutsideChallenge: 422,
  dayNotStarted: 422,
  nudgeLimitReached: 429,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorBody {
  code: ApiErrorCode;
  /** Written for the user, except that `invalidRequest` names the field. */
  message: string;
}
