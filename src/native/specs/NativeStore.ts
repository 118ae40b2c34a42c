import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  getProStatus(): Promise<'owned' | 'notOwned' | 'failed'>;
  buyPro(): Promise<'owned' | 'cancelled' | 'pending' | 'failed'>;
  restorePurchases(): Promise<'owned' | 'notOwned' | 'cancelled' | 'failed'>;
  getLocalizedPrice(): Promise<string | undefined>;
  getSignedTransaction(): Promise<string | undefined>;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
  /** Emits the events that occurred before this call, and each later one. */
  startEvents(): void;
}

export const NativeStore =
  TurboModuleRegistry.getEnforcing<Spec>('NativeStore');
