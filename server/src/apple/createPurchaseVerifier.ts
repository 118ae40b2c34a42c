import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {ApiError} from '../http/ApiError';
import type {
  ProPurchase,
  PurchaseVerifier,
} from '../purchases/PurchaseVerifier';

const REVOCATION_NOTIFICATION_TYPES: (string | undefined)[] = [
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REVOKE,
];

interface PurchaseVerifierOptions {
  rootCertificate: Buffer;
  /** Asks the issuer's OCSP service whether a certificate is revoked. */
  enableOnlineChecks: boolean;
  bundleId: string;
  appAppleId: number;
  productId: string;
}

export function createPurchaseVerifier(
  options: PurchaseVerifierOptions,
): PurchaseVerifier {
  // App Review buys in the sandbox against the production server. Never add the Xcode or
  // LocalTesting environment: the library skips the signature check for them.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(
        [options.rootCertificate],
        options.enableOnlineChecks,
        environment,
        options.bundleId,
        options.appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw new ApiError('serviceUnavailable');
        }
      }
    }
    throw new ApiError('invalidTransaction');
  }

  /** Resolves to `null` for another product. */
  async function decodeProPurchase(
    signedTransaction: string,
  ): Promise<ProPurchase | null> {
    const {productId, originalTransactionId, purchaseDate, revocationDate} =
      await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
    if (
      productId !== options.productId ||
      !originalTransactionId ||
      !purchaseDate
    ) {
      return null;
    }
    return {
      originalTransactionId,
      purchasedAt: new Date(purchaseDate),
      revokedAt: revocationDate ? new Date(revocationDate) : null,
    };
  }

  return {
    async verifyTransaction(signedTransaction) {
      const purchase = await decodeProPurchase(signedTransaction);
      if (!purchase) {
        throw new ApiError('invalidTransaction');
      }
      return purchase;
    },

    async verifyNotification(signedPayload) {
      const {notificationType, signedDate, data} = await verifyInAnyEnvironment(
        verifier => verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!signedDate || !data?.signedTransactionInfo) {
        return null;
      }
      const purchase = await decodeProPurchase(data.signedTransactionInfo);
      const signedAt = new Date(signedDate);
      if (
        purchase &&
        REVOCATION_NOTIFICATION_TYPES.includes(notificationType)
      ) {
        return {
          ...purchase,
          signedAt,
          revokedAt: purchase.revokedAt ?? signedAt,
        };
      }
      if (purchase && notificationType === NotificationTypeV2.REFUND_REVERSED) {
        return {...purchase, signedAt, revokedAt: null};
      }
      return null;
    },
  };
}
