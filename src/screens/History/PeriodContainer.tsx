import {useCallback, useState} from 'react';
import type {ReactElement} from 'react';
import {addDays} from '../../../common/day';
import type {Day} from '../../../common/day';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {SegmentOption} from '../../components/SegmentedControl';
import {Skeleton} from '../../components/Skeleton';
import {loadPeriodHistory} from '../../core/history/historyQueries';
import {requirePro} from '../../core/pro/proThunks';
import {selectRingProgress} from '../../core/rings/ringSelectors';
import {selectIsPro} from '../../core/settings/settingsSlice';
import type {HeatMapDay} from '../../domain/heatMap';
import {getMonthStart, getPeriod} from '../../domain/historyPeriod';
import type {PeriodKind} from '../../domain/historyPeriod';
import type {Ring} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRingQuery} from '../../hooks/useRingQuery';
import {DaySheetContainer} from './DaySheetContainer';
import {HeatMapView} from './HeatMapView';
import {PeriodStepper} from './PeriodStepper';
import {StatisticsCard} from './StatisticsCard';

interface PeriodContainerProps {
  ring: Ring;
  today: Day;
}

const PERIOD_OPTIONS: SegmentOption<PeriodKind>[] = [
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
];

/** How far before a ring's history the calendar reaches, for adding earlier values. */
const BACKFILL_DAY_COUNT = 365;

/** The heat map and the statistics of the selected month or year. */
export function PeriodContainer({
  ring,
  today,
}: PeriodContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const historyStartDay = useAppSelector(
    state => selectRingProgress(state, ring.id)?.historyStartDay ?? today,
  );
  const [periodKind, setPeriodKind] = useState<PeriodKind>('month');
  const [selectedDay, setSelectedDay] = useState(today);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // Moves to a new month when it begins, but not under an open sheet and its draft.
  const [currentMonth, setCurrentMonth] = useState(getMonthStart(today));
  if (currentMonth !== getMonthStart(today) && !isSheetVisible) {
    setCurrentMonth(getMonthStart(today));
    setSelectedDay(today);
  }

  const result = useRingQuery(
    useCallback(
      database =>
        loadPeriodHistory(database, {
          ringId: ring.id,
          period: getPeriod(periodKind, selectedDay),
          today,
          isPro,
        }),
      [ring.id, periodKind, selectedDay, today, isPro],
    ),
  );
  const history = result.status === 'loaded' ? result.data : undefined;
  const sheetDay = history?.days.find(({day}) => day === selectedDay);

  function unlockHistory(): Promise<boolean> {
    return dispatch(requirePro('history'));
  }

  async function openDay({day, shade}: HeatMapDay): Promise<void> {
    if (shade !== 'locked' || (await unlockHistory())) {
      setSelectedDay(day);
      setIsSheetVisible(true);
    }
  }

  function openMonth(monthStartDay: Day): void {
    setPeriodKind('month');
    setSelectedDay(monthStartDay);
  }

  return (
    <>
      <Card>
        <SegmentedControl
          options={PERIOD_OPTIONS}
          value={periodKind}
          onChange={setPeriodKind}
        />
        <PeriodStepper
          period={getPeriod(periodKind, selectedDay)}
          bounds={{
            startDay: addDays(historyStartDay, -BACKFILL_DAY_COUNT),
            endDay: today,
          }}
          onSelectDay={setSelectedDay}
        />
        {result.status === 'loading' && <Skeleton blockHeight={320} />}
        {result.status === 'failed' && (
          <ErrorState
            title="Couldn’t load your history"
            message={result.errorMessage}
            onRetry={result.retry}
          />
        )}
        {history && (
          <HeatMapView
            ring={ring}
            history={history}
            today={today}
            onOpenDay={openDay}
            onOpenMonth={openMonth}
            onUnlock={unlockHistory}
          />
        )}
      </Card>
      {history && <StatisticsCard ring={ring} history={history} />}
      {sheetDay && sheetDay.shade !== 'locked' && (
        <DaySheetContainer
          visible={isSheetVisible}
          ring={ring}
          summary={sheetDay}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
