import type {BillingService} from '../services/BillingService';
import type {Spec} from './specs/NativeStore';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createBillingService(nativeStore: Spec): BillingService {
  return {
    getProStatus: () => nativeStore.getProStatus(),
    buyPro: () => nativeStore.buyPro(),
    restore: () => nativeStore.restorePurchases(),
    // A promise that Swift resolves with nil resolves to undefined.
    getLocalizedPrice: async () =>
      (await nativeStore.getLocalizedPrice()) ?? null,
    getSignedTransaction: async () =>
      (await nativeStore.getSignedTransaction()) ?? null,
    onChange: handler =>
      subscribeToNativeEvent(
        nativeStore.onTransactionUpdate,
        nativeStore.startEvents,
        handler,
      ),
  };
}
