import {isSameLocalDay} from '../../domain/localTime';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {selectToday} from '../rings/ringSelectors';
import {ringDataLoaded} from '../rings/ringsSlice';
import type {ListenerContext} from '../storeTypes';
import {showError} from '../toast/showError';
import {clockChanged, selectLocalTime} from './clockSlice';
import {loadCurrentDay} from './loadCurrentDay';

export function startClockListeners({
  dispatch,
  getState,
  services,
}: ListenerContext): Unsubscribe[] {
  function synchronizeClock(): void {
    const previousTime = selectLocalTime(getState());
    const now = services.clock.getLocalTime();
    dispatch(clockChanged(now));
    // The second condition retries a failed load.
    if (
      !isSameLocalDay(previousTime, now) ||
      now.day !== selectToday(getState())
    ) {
      loadCurrentDay(services).then(
        ringData => dispatch(ringDataLoaded(ringData)),
        error => dispatch(showError('Couldn’t load today’s rings.', error)),
      );
    }
  }

  synchronizeClock();
  return [
    services.clock.onChange(synchronizeClock),
    services.lifecycle.onForeground(synchronizeClock),
    services.lifecycle.onBackgroundRefresh(synchronizeClock),
  ];
}
