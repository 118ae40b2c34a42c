import type {
  BillingService,
  ProStatus,
  PurchaseResult,
  RestoreResult,
} from '../../src/services/BillingService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeBilling implements BillingService {
  isOwned = false;
  isReachable = true;
  purchaseResult: PurchaseResult = 'owned';
  signedTransaction: string | null = null;

  private readonly changes = createEmitter();
  readonly onChange = this.changes.subscribe;

  async getProStatus(): Promise<ProStatus> {
    if (!this.isReachable) {
      return 'failed';
    }
    return this.isOwned ? 'owned' : 'notOwned';
  }

  async buyPro(): Promise<PurchaseResult> {
    const result = this.isReachable ? this.purchaseResult : 'failed';
    this.isOwned ||= result === 'owned';
    return result;
  }

  restore(): Promise<RestoreResult> {
    return this.getProStatus();
  }

  async getLocalizedPrice(): Promise<string | null> {
    return this.isReachable ? '$9.99' : null;
  }

  async getSignedTransaction(): Promise<string | null> {
    return this.isOwned ? this.signedTransaction : null;
  }

  /** Simulates an approved pending purchase, or a refund. */
  setOwned(isOwned: boolean): void {
    this.isOwned = isOwned;
    this.changes.emit();
  }
}
