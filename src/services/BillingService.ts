import type {Unsubscribe} from './Unsubscribe';

export type ProStatus = 'owned' | 'notOwned' | 'failed';
export type PurchaseResult = 'owned' | 'cancelled' | 'pending' | 'failed';
export type RestoreResult = ProStatus | 'cancelled';

/** No method rejects: a store error resolves to `failed` or `null`. */
export interface BillingService {
  getProStatus(): Promise<ProStatus>;
  buyPro(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getLocalizedPrice(): Promise<string | null>;
  /** The App Store's JWS for the Pro purchase, which the server verifies. */
  getSignedTransaction(): Promise<string | null>;
  /** Fires for an approved pending purchase, a refund or a purchase on another device. */
  onChange(handler: () => void): Unsubscribe;
}
