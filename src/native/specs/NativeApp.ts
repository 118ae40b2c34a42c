import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type AppConfiguration = {
  apiUrl: string;
  appVersion: string;
  decimalSeparator: string;
};

export interface Spec extends TurboModule {
  getConfiguration(): AppConfiguration;
  /** Returns the latest undelivered deep link and clears it. */
  takePendingUrl(): string | null;
  readonly onPendingUrl: CodegenTypes.EventEmitter<void>;
  readonly onBackgroundRefresh: CodegenTypes.EventEmitter<void>;
  /** Each emits its events that occurred before the call, and each later one. */
  startUrlEvents(): void;
  startBackgroundRefreshEvents(): void;
}

export const NativeApp = TurboModuleRegistry.getEnforcing<Spec>('NativeApp');
