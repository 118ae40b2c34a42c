import type {ReactElement} from 'react';
import {PairedStatistics} from '../../components/PairedStatistics';
import type {Streak} from '../../domain/streak';
import {formatCount} from '../../utils/formatNumber';

interface StreakStatisticsProps {
  streak: Streak;
  colorHex: string;
}

export function StreakStatistics({
  streak,
  colorHex,
}: StreakStatisticsProps): ReactElement {
  return (
    <PairedStatistics
      colorHex={colorHex}
      left={{label: 'Best streak', value: formatCount(streak.best, 'day')}}
      right={{
        label: 'Current streak',
        value: formatCount(streak.current, 'day'),
      }}
    />
  );
}
