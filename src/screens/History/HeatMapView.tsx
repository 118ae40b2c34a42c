import type {ReactElement} from 'react';
import type {Day} from '../../../common/day';
import {FREE_HISTORY_DAY_COUNT} from '../../../common/limits';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import type {PeriodHistory} from '../../core/history/historyQueries';
import type {HeatMapDay} from '../../domain/heatMap';
import type {Ring} from '../../domain/ring';
import {HeatMapLegend} from './HeatMapLegend';
import {MonthHeatMap} from './MonthHeatMap';
import {YearHeatMap} from './YearHeatMap';

interface HeatMapViewProps {
  ring: Ring;
  history: PeriodHistory;
  today: Day;
  onOpenDay: (heatMapDay: HeatMapDay) => void;
  onOpenMonth: (monthStartDay: Day) => void;
  onUnlock: () => void;
}

export function HeatMapView({
  ring,
  history: {period, days},
  today,
  onOpenDay,
  onOpenMonth,
  onUnlock,
}: HeatMapViewProps): ReactElement {
  const isMonth = period.kind === 'month';
  return (
    <>
      {isMonth ? (
        <MonthHeatMap
          ring={ring}
          monthStartDay={period.startDay}
          days={days}
          today={today}
          onOpenDay={onOpenDay}
        />
      ) : (
        <YearHeatMap
          colorHex={ring.colorHex}
          days={days}
          today={today}
          onOpenMonth={onOpenMonth}
        />
      )}
      <HeatMapLegend periodKind={period.kind} colorHex={ring.colorHex} />
      {days.some(day => day.shade === 'locked') ? (
        <Notice
          icon="lock-closed"
          message={`You’re seeing the last ${FREE_HISTORY_DAY_COUNT} days. Earlier days are saved, and Pro shows them all.`}
          action={{label: 'Unlock full history', onPress: onUnlock}}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          {isMonth
            ? 'Tap a day to edit it or mark a rest day.'
            : 'Tap a month to open it.'}
        </AppText>
      )}
    </>
  );
}
