import {useCallback, useState} from 'react';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Skeleton} from '../../components/Skeleton';
import {loadChartDays} from '../../core/history/historyQueries';
import {selectToday} from '../../core/rings/ringSelectors';
import type {Ring} from '../../domain/ring';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRingQuery} from '../../hooks/useRingQuery';
import {RecentDaysView} from './RecentDaysView';

interface RecentDaysContainerProps {
  ring: Ring;
}

const DAY_COUNT_OPTIONS = [
  {value: 7, label: '7 days'},
  {value: 30, label: '30 days'},
];

/** The bar chart card of Ring Detail and History. */
export function RecentDaysContainer({
  ring,
}: RecentDaysContainerProps): ReactElement {
  const today = useAppSelector(selectToday);
  const [dayCount, setDayCount] = useState(7);
  const result = useRingQuery(
    useCallback(
      database => loadChartDays(database, ring.id, today),
      [ring.id, today],
    ),
  );
  return (
    <Card title="Recent days">
      <SegmentedControl
        options={DAY_COUNT_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {result.status === 'loading' && <Skeleton blockHeight={226} />}
      {result.status === 'failed' && (
        <ErrorState
          title="Couldn’t load the chart"
          message={result.errorMessage}
          onRetry={result.retry}
        />
      )}
      {result.status === 'loaded' && (
        <RecentDaysView
          ring={ring}
          days={result.data.slice(-dayCount)}
          today={today}
        />
      )}
    </Card>
  );
}
