// The credential formats that the fake Apple verifiers accept. This file has no
// imports, so the browser preview, the dev server and Jest can all load it.

export interface TestAccount {
  /** Any string without a colon. An unknown one signs in as a new account. */
  appleUserId: string;
  fullName: string;
}

export interface SampleAccount extends TestAccount {
  inviteCode: string;
  pro: boolean;
}

/** The accounts that the dev server creates, with friends, activity and challenges. */
export const SAMPLE_ACCOUNTS = [
  {
    appleUserId: 'maya',
    fullName: 'Maya Chen',
    inviteCode: 'MAYA2345',
    pro: true,
  },
  {
    appleUserId: 'ben',
    fullName: 'Ben Okafor',
    inviteCode: 'BEN23456',
    pro: false,
  },
  {
    appleUserId: 'sara',
    fullName: 'Sara Lindqvist',
    inviteCode: 'SARA2345',
    pro: true,
  },
  {
    appleUserId: 'ken',
    fullName: 'Ken Morita',
    inviteCode: 'KEN23456',
    pro: false,
  },
  {
    appleUserId: 'ava',
    fullName: 'Ava Moreau',
    inviteCode: 'AVA23456',
    pro: false,
  },
] as const satisfies readonly SampleAccount[];

export const FAKE_IDENTITY_TOKEN_PATTERN = /^fake-identity:([^:]+):(.+)$/;
export const FAKE_TRANSACTION_PATTERN = /^fake-transaction:(.+)$/;
export const FAKE_REFUND_PATTERN = /^fake-refund:(.+)$/;

/** `nonce` is the server-issued nonce, not its hash. */
export function buildFakeIdentityToken(
  appleUserId: string,
  nonce: string,
): string {
  return `fake-identity:${appleUserId}:${nonce}`;
}

/** A refunded `transactionId` stays refunded, so each purchase needs a new one. */
export function buildFakeSignedTransaction(transactionId: string): string {
  return `fake-transaction:${transactionId}`;
}

/** Returns the `signedPayload` for `POST /apple/purchase-notifications`. */
export function buildFakeRefundNotification(transactionId: string): string {
  return `fake-refund:${transactionId}`;
}
