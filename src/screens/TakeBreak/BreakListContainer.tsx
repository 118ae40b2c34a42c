import {useCallback, useState} from 'react';
import type {ReactElement} from 'react';
import {getLaterDay} from '../../../common/day';
import type {Day} from '../../../common/day';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ErrorState} from '../../components/ErrorState';
import {loadBreaks} from '../../core/history/historyQueries';
import {unmarkRestDays} from '../../core/rings/historyThunks';
import type {Break} from '../../domain/breaks';
import type {Ring} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useRingQuery} from '../../hooks/useRingQuery';
import {formatDayRange} from '../../utils/formatHistory';
import {BreakListCard} from './BreakListCard';

interface BreakListContainerProps {
  rings: Ring[];
  today: Day;
}

export function BreakListContainer({
  rings,
  today,
}: BreakListContainerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const [breakToRemove, setBreakToRemove] = useState<Break | null>(null);
  const result = useRingQuery(
    useCallback(
      database =>
        loadBreaks(
          database,
          rings.map(ring => ring.id),
          today,
        ),
      [rings, today],
    ),
  );

  /** The days already taken stay rest days, so ending a break cannot end a streak. */
  function endBreak(currentBreak: Break): void {
    const startDay = getLaterDay(currentBreak.startDay, today);
    setBreakToRemove({...currentBreak, startDay});
  }

  function removeBreak({ringIds, ...range}: Break): void {
    setBreakToRemove(null);
    dispatch(unmarkRestDays(ringIds, range));
  }

  if (result.status === 'loading') {
    return null;
  }
  if (result.status === 'failed') {
    return (
      <Card>
        <ErrorState
          title="Couldn’t load your breaks"
          message={result.errorMessage}
          onRetry={result.retry}
        />
      </Card>
    );
  }
  return (
    <>
      <BreakListCard
        title="Now and upcoming"
        breaks={result.data.filter(({endDay}) => endDay >= today)}
        rings={rings}
        actionLabel="End"
        onAction={endBreak}
      />
      <BreakListCard
        title="Recent breaks"
        breaks={result.data.filter(({endDay}) => endDay < today).reverse()}
        rings={rings}
        actionLabel="Remove"
        onAction={setBreakToRemove}
      />
      {breakToRemove && (
        <ConfirmDialog
          visible
          destructive
          title="Count these days again?"
          message={`${formatDayRange(breakToRemove)} will follow the usual schedule, so a missed day will end a streak.`}
          confirmLabel={
            breakToRemove.endDay < today ? 'Remove break' : 'End break'
          }
          onConfirm={() => removeBreak(breakToRemove)}
          onCancel={() => setBreakToRemove(null)}
        />
      )}
    </>
  );
}
