import {nanoid} from 'nanoid/non-secure';
import type {
  BillingService,
  ProStatus,
  PurchaseResult,
  RestoreResult,
} from '../../src/services/BillingService';
import {createEmitter} from '../../src/utils/createEmitter';
import {buildFakeSignedTransaction} from '../testAccounts';

export class FakeBilling implements BillingService {
  isOwned = false;
  isReachable = true;
  purchaseResult: PurchaseResult = 'owned';
  /** Created on first use, and cleared by a refund. */
  signedTransaction: string | null = null;
  /** A purchase or a restore waits for this before it answers. */
  waitForStore?: () => Promise<void>;

  private readonly changes = createEmitter();
  readonly onChange = this.changes.subscribe;

  async getProStatus(): Promise<ProStatus> {
    if (!this.isReachable) {
      return 'failed';
    }
    return this.isOwned ? 'owned' : 'notOwned';
  }

  async buyPro(): Promise<PurchaseResult> {
    await this.waitForStore?.();
    const result = this.isReachable ? this.purchaseResult : 'failed';
    this.isOwned ||= result === 'owned';
    return result;
  }

  async restore(): Promise<RestoreResult> {
    await this.waitForStore?.();
    return this.getProStatus();
  }

  async getLocalizedPrice(): Promise<string | null> {
    return this.isReachable ? '$9.99' : null;
  }

  async getSignedTransaction(): Promise<string | null> {
    if (!this.isOwned) {
      return null;
    }
    this.signedTransaction ??= buildFakeSignedTransaction(nanoid());
    return this.signedTransaction;
  }

  /** Simulates an approved pending purchase, or a refund. */
  setOwned(isOwned: boolean): void {
    if (this.isOwned && !isOwned) {
      this.signedTransaction = null;
    }
    this.isOwned = isOwned;
    this.changes.emit();
  }
}
