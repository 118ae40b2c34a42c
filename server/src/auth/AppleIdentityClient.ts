import type {SignInRequest} from '../../../common/api/auth';

export type AppleCredential = Pick<
  SignInRequest,
  'identityToken' | 'authorizationCode' | 'nonce'
>;

export interface AppleIdentity {
  appleUserId: string;
  refreshToken: string;
}

export interface AppleAccountEvent {
  type: 'consentRevoked' | 'accountDeleted';
  appleUserId: string;
  occurredAt: Date;
}

/** The `verify` methods reject with `invalidAppleCredential` for input that Apple did not issue. */
export interface AppleIdentityClient {
  verifyCredential(credential: AppleCredential): Promise<AppleIdentity>;
  /** Resolves to `null` for an event that needs no action. */
  verifyNotification(payload: string): Promise<AppleAccountEvent | null>;
  revokeAuthorization(refreshToken: string): Promise<void>;
}
