import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {exportHistory} from '../../core/export/exportThunks';
import {selectHistoryRings} from '../../core/history/historySelectors';
import {selectToday} from '../../core/rings/ringSelectors';
import {useAppNavigation} from '../../hooks/routes';
import type {RouteProps} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {RecentDaysContainer} from '../RecentDays/RecentDaysContainer';
import {HistoryActionsCard} from './HistoryActionsCard';
import {PeriodContainer} from './PeriodContainer';
import {RingPicker} from './RingPicker';

export function HistoryContainer({route}: RouteProps<'History'>): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const rings = useAppSelector(selectHistoryRings);
  const ring = rings.find(({id}) => id === route.params?.ringId) ?? rings[0];

  if (ring === undefined) {
    return (
      <Screen title="History">
        <Card>
          <EmptyState
            icon="calendar"
            title="No history yet"
            message="Build a ring with a daily goal, and every day you log will show up here."
            action={{
              label: 'Go to Rings',
              onPress: () => navigation.navigate('RingsTab'),
            }}
          />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title="History">
      <RingPicker
        rings={rings}
        selectedRingId={ring.id}
        onSelect={ringId => navigation.setParams({ringId})}
      />
      <PeriodContainer ring={ring} today={today} />
      <RecentDaysContainer ring={ring} />
      <HistoryActionsCard
        onOpenRing={() => navigation.navigate('RingDetail', {ringId: ring.id})}
        onTakeBreak={() => navigation.navigate('TakeBreak')}
        onExport={() => dispatch(exportHistory())}
      />
    </Screen>
  );
}
