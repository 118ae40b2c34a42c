import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {markRestDays} from '../../core/rings/historyThunks';
import {selectDailyRings, selectToday} from '../../core/rings/ringSelectors';
import {toastShown} from '../../core/toast/toastSlice';
import type {Break} from '../../domain/breaks';
import {useAppNavigation} from '../../hooks/routes';
import type {RouteProps} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatDayRange} from '../../utils/formatHistory';
import {BreakForm} from './BreakForm';
import {BreakListContainer} from './BreakListContainer';

export function TakeBreakContainer({
  route,
}: RouteProps<'TakeBreak'>): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const rings = useAppSelector(selectDailyRings);

  async function saveBreak({ringIds, ...range}: Break): Promise<void> {
    if (await dispatch(markRestDays(ringIds, range))) {
      const message = `Break saved for ${formatDayRange(range)}.`;
      dispatch(toastShown({kind: 'success', message}));
      navigation.goBack();
    }
  }

  return (
    <Screen title="Take a break" onBack={navigation.goBack}>
      {rings.length === 0 ? (
        <Card>
          <EmptyState
            icon="moon"
            title="Nothing to pause"
            message="Breaks are for rings with a daily goal. Archived rings are already resting."
          />
        </Card>
      ) : (
        <>
          <BreakForm
            rings={rings}
            initialRingId={route.params?.ringId ?? null}
            today={today}
            onSubmit={saveBreak}
          />
          <BreakListContainer rings={rings} today={today} />
        </>
      )}
    </Screen>
  );
}
