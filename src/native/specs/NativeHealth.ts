import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type DailySum = {
  value: number;
  unavailability?: 'denied' | 'noData';
};

export interface Spec extends TurboModule {
  requestAuthorization(metrics: ReadonlyArray<string>): Promise<void>;
  readDailySum(metric: string, day: string): Promise<DailySum>;
  readDailySums(
    metric: string,
    startDay: string,
    endDay: string,
  ): Promise<{[day: string]: number}>;
  readonly onSamplesChange: CodegenTypes.EventEmitter<void>;
  /** Emits the events that occurred before this call, and each later one. */
  startEvents(): void;
}

export const NativeHealth =
  TurboModuleRegistry.getEnforcing<Spec>('NativeHealth');
