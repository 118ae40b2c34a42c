import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {hasLocalDayChanged} from '../clock/hasLocalDayChanged';
import type {ListenerContext, RootState} from '../storeTypes';
import {selectHealthRings} from './healthSelectors';
import {healthRefreshFinished, healthRefreshRequested} from './healthSlice';
import {synchronizeHealthRings} from './synchronizeHealthRings';

function hasNewHealthRing(state: RootState, previousState: RootState): boolean {
  const rings = selectHealthRings(state);
  const previousRings = selectHealthRings(previousState);
  return (
    rings !== previousRings &&
    rings.some(ring => !previousRings.some(({id}) => id === ring.id))
  );
}

export function startHealthListeners({
  dispatch,
  services,
  startListening,
}: ListenerContext): Unsubscribe[] {
  const requestRefresh = createSerialTask(() =>
    dispatch(synchronizeHealthRings()),
  );

  startListening({
    predicate: (_action, state, previousState) =>
      hasLocalDayChanged(state, previousState) ||
      hasNewHealthRing(state, previousState),
    effect: requestRefresh,
  });
  startListening({
    actionCreator: healthRefreshRequested,
    effect: async () => {
      await requestRefresh();
      dispatch(healthRefreshFinished());
    },
  });

  requestRefresh();
  return [
    services.health.onChange(requestRefresh),
    services.lifecycle.onForeground(requestRefresh),
    services.lifecycle.onBackgroundRefresh(requestRefresh),
  ];
}
