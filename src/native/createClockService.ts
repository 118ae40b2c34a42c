import type {ClockService} from '../services/ClockService';
import type {Unsubscribe} from '../services/Unsubscribe';
import type {Spec} from './specs/NativeClock';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

const MILLISECONDS_PER_MINUTE = 60_000;

export function createClockService(nativeClock: Spec): ClockService {
  function onChange(handler: () => void): Unsubscribe {
    let minuteTimer = startMinuteTimer();

    function startMinuteTimer(): ReturnType<typeof setTimeout> {
      const timestamp = Date.parse(nativeClock.getLocalTime().at);
      return setTimeout(
        handleChange,
        MILLISECONDS_PER_MINUTE - (timestamp % MILLISECONDS_PER_MINUTE),
      );
    }

    function handleChange(): void {
      clearTimeout(minuteTimer);
      minuteTimer = startMinuteTimer();
      handler();
    }

    const unsubscribe = subscribeToNativeEvent(
      nativeClock.onClockChange,
      nativeClock.startEvents,
      handleChange,
    );
    return () => {
      clearTimeout(minuteTimer);
      unsubscribe();
    };
  }

  return {getLocalTime: () => nativeClock.getLocalTime(), onChange};
}
