import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

// Codegen cannot resolve imported types, so each spec declares its own.
type LocalTime = {
  at: string;
  day: string;
  time: string;
  timeZone: string;
};

export interface Spec extends TurboModule {
  getLocalTime(): LocalTime;
  /** The system clock or time zone changed, or the app entered the foreground. */
  readonly onClockChange: CodegenTypes.EventEmitter<void>;
  /** Emits the events that occurred before this call, and each later one. */
  startEvents(): void;
}

export const NativeClock =
  TurboModuleRegistry.getEnforcing<Spec>('NativeClock');
