import {hasCompletionChanged} from '../../domain/hasCompletionChanged';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import {hasLocalDayChanged} from '../clock/hasLocalDayChanged';
import {selectDailyRings, selectProgressByRingId} from '../rings/ringSelectors';
import {selectSettings} from '../settings/settingsSlice';
import type {ListenerContext, RootState} from '../storeTypes';
import {selectNotificationPermission} from './notificationsSlice';
import {synchronizeNotifications} from './synchronizeNotifications';

function hasAnyCompletionChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  const progress = selectProgressByRingId(state);
  const previousProgress = selectProgressByRingId(previousState);
  return (
    progress !== previousProgress &&
    selectDailyRings(state).some(({id}) =>
      hasCompletionChanged(progress[id], previousProgress[id]),
    )
  );
}

/** Runs after every action, so it compares the plan's inputs instead of planning. */
function hasPlanInputChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectDailyRings(state) !== selectDailyRings(previousState) ||
    selectSettings(state).weeklySummary !==
      selectSettings(previousState).weeklySummary ||
    selectNotificationPermission(state) !==
      selectNotificationPermission(previousState) ||
    hasLocalDayChanged(state, previousState) ||
    hasAnyCompletionChanged(state, previousState)
  );
}

export function startNotificationListeners({
  dispatch,
  services,
  startListening,
}: ListenerContext): Unsubscribe[] {
  const requestSynchronization = createSerialTask(() =>
    dispatch(synchronizeNotifications()),
  );

  startListening({
    predicate: (_action, state, previousState) =>
      hasPlanInputChanged(state, previousState),
    effect: requestSynchronization,
  });

  requestSynchronization();
  return [
    services.lifecycle.onForeground(requestSynchronization),
    services.lifecycle.onBackgroundRefresh(requestSynchronization),
  ];
}
