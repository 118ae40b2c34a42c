export interface ProPurchase {
  originalTransactionId: string;
  purchasedAt: Date;
  revokedAt: Date | null;
}

/** A refund, a revocation or the reversal of a refund. */
export interface PurchaseNotification extends ProPurchase {
  signedAt: Date;
}

/** Each method rejects with `invalidTransaction` for input that Apple did not sign for this app. */
export interface PurchaseVerifier {
  verifyTransaction(signedTransaction: string): Promise<ProPurchase>;
  /** Resolves to `null` for a notification that needs no action. */
  verifyNotification(
    signedPayload: string,
  ): Promise<PurchaseNotification | null>;
}
