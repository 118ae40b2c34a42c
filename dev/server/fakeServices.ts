import type {AppleIdentityClient} from '../../server/src/auth/AppleIdentityClient';
import {ApiError} from '../../server/src/http/ApiError';
import type {PurchaseVerifier} from '../../server/src/purchases/PurchaseVerifier';
import type {Push, PushSender} from '../../server/src/pushes/PushSender';
import {
  FAKE_IDENTITY_TOKEN_PATTERN,
  FAKE_REFUND_PATTERN,
  FAKE_TRANSACTION_PATTERN,
} from '../testAccounts';

const PURCHASED_AT = new Date('2026-01-01');
const REFUNDED_AT = new Date('2026-01-02');

export const fakeAppleIdentity: AppleIdentityClient = {
  async verifyCredential({identityToken, nonce}) {
    const [, appleUserId, tokenNonce] =
      FAKE_IDENTITY_TOKEN_PATTERN.exec(identityToken) ?? [];
    if (!appleUserId || tokenNonce !== nonce) {
      throw new ApiError('invalidAppleCredential');
    }
    return {appleUserId, refreshToken: 'fake-refresh-token'};
  },
  async verifyNotification() {
    throw new ApiError('invalidAppleCredential');
  },
  async revokeAuthorization() {},
};

function parseTransactionId(pattern: RegExp, signedData: string): string {
  const transactionId = pattern.exec(signedData)?.[1];
  if (!transactionId) {
    throw new ApiError('invalidTransaction');
  }
  return transactionId;
}

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyTransaction(signedTransaction) {
    return {
      originalTransactionId: parseTransactionId(
        FAKE_TRANSACTION_PATTERN,
        signedTransaction,
      ),
      purchasedAt: PURCHASED_AT,
      revokedAt: null,
    };
  },
  async verifyNotification(signedPayload) {
    return {
      originalTransactionId: parseTransactionId(
        FAKE_REFUND_PATTERN,
        signedPayload,
      ),
      purchasedAt: PURCHASED_AT,
      revokedAt: REFUNDED_AT,
      signedAt: REFUNDED_AT,
    };
  },
};

export function createFakePushSender(onPush: (push: Push) => void): PushSender {
  return {
    async sendPush(push) {
      onPush(push);
      return {status: 'delivered'};
    },
  };
}
