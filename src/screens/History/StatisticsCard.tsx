import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {PairedStatistics} from '../../components/PairedStatistics';
import type {PeriodHistory} from '../../core/history/historyQueries';
import type {Ring} from '../../domain/ring';
import {formatDay} from '../../utils/formatDate';
import {
  formatCompletedDays,
  formatDayRange,
  formatRoundedAmount,
} from '../../utils/formatHistory';
import {formatAmount, formatPercent} from '../../utils/formatNumber';
import {formatPeriod} from './formatPeriod';

interface StatisticsCardProps {
  ring: Ring;
  history: PeriodHistory;
}

const NO_VALUE = '–';

export function StatisticsCard({
  ring: {colorHex, unit},
  history: {period, days, statistics},
}: StatisticsCardProps): ReactElement | null {
  const firstUnlockedDay = days.find(({shade}) => shade !== 'locked')?.day;
  if (firstUnlockedDay === undefined) {
    return null;
  }
  const {completionPercent, total, average, bestDay} = statistics;
  const rangeLabel =
    firstUnlockedDay === period.startDay
      ? formatPeriod(period)
      : formatDayRange({startDay: firstUnlockedDay, endDay: period.endDay});
  return (
    <Card
      title="Summary"
      accessory={<AppText color="secondaryText">{rangeLabel}</AppText>}>
      <PairedStatistics
        colorHex={colorHex}
        left={{
          label: 'Total',
          value: formatAmount(total),
          caption: unit || 'logged',
        }}
        right={{
          label: 'Completion',
          value:
            completionPercent === null
              ? NO_VALUE
              : formatPercent(completionPercent),
          caption:
            completionPercent === null
              ? 'No days yet'
              : formatCompletedDays(statistics),
        }}
      />
      <PairedStatistics
        colorHex={colorHex}
        left={{
          label: 'Average',
          value: average === null ? NO_VALUE : formatRoundedAmount(average),
          caption: 'per active day',
        }}
        right={{
          label: 'Best day',
          value: bestDay === null ? NO_VALUE : formatAmount(bestDay.value),
          caption:
            bestDay === null
              ? 'Nothing logged'
              : formatDay(bestDay.day, 'medium'),
        }}
      />
    </Card>
  );
}
