import type {Unsubscribe} from '../../services/Unsubscribe';
import {reloadRingData} from '../rings/commitWrite';
import {selectToday} from '../rings/ringSelectors';
import type {ListenerContext} from '../storeTypes';
import {clockChanged} from './clockSlice';

export function startClockListeners({
  dispatch,
  getState,
  services,
}: ListenerContext): Unsubscribe[] {
  function synchronizeClock(): void {
    const localTime = services.clock.getLocalTime();
    dispatch(clockChanged(localTime));
    if (localTime.day !== selectToday(getState())) {
      dispatch(reloadRingData());
    }
  }

  synchronizeClock();
  return [
    services.clock.onChange(synchronizeClock),
    services.lifecycle.onForeground(synchronizeClock),
    services.lifecycle.onBackgroundRefresh(synchronizeClock),
  ];
}
