import {selectToday} from '../rings/ringSelectors';
import type {RootState} from '../storeTypes';
import {selectLocalTime} from './clockSlice';

/** True after a day rollover, and after a time zone change, which moves the day's bounds. */
export function hasLocalDayChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectToday(state) !== selectToday(previousState) ||
    selectLocalTime(state).timeZone !== selectLocalTime(previousState).timeZone
  );
}
