import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {PairedStatistics} from '../../components/PairedStatistics';
import {RingDiscCard} from '../../components/RingDiscCard';
import {hasMultipleSeasons} from '../../domain/challenges/schedule';
import {findHeadToHead} from '../../domain/challenges/standings';
import {formatDayRange} from '../../utils/formatHistory';
import {formatAmountWithUnit} from '../../utils/formatNumber';
import {buildHeadToHeadArcs} from '../Challenges/challengeArcs';
import {
  countRemainingDays,
  describeStatus,
  formatRank,
  formatShortNames,
  isViewerAhead,
} from '../Challenges/challengeText';

interface SummaryCardProps {
  challenge: Challenge;
  viewerId: string | null;
  today: Day;
  children: ReactNode;
}

interface Statistic {
  label: string;
  value: string;
}

function getDayStatistic(challenge: Challenge, today: Day): Statistic {
  const isActive = challenge.status === 'active';
  const dayCount = isActive
    ? countRemainingDays(challenge, today)
    : challenge.days;
  const noun = dayCount === 1 ? 'Day' : 'Days';
  return {label: isActive ? `${noun} left` : noun, value: String(dayCount)};
}

function getScopeStatistic(challenge: Challenge): Statistic {
  const participantCount = challenge.participants.length;
  if (hasMultipleSeasons(challenge)) {
    return {label: 'Season', value: String(challenge.season)};
  }
  return {
    label: participantCount === 1 ? 'Person' : 'People',
    value: String(participantCount),
  };
}

export function SummaryCard({
  challenge,
  viewerId,
  today,
  children,
}: SummaryCardProps): ReactElement {
  const {id, metric, unit, colorHex, status} = challenge;
  const headToHead = findHeadToHead(challenge, viewerId);
  const rankText = headToHead && formatRank(headToHead.viewer.rank);
  return (
    <RingDiscCard
      rings={
        headToHead
          ? buildHeadToHeadArcs(headToHead, colorHex)
          : [{id, colorHex, progress: status === 'cancelled' ? 0 : 1}]
      }
      centerText={rankText ?? 'VS'}
      accessibilityLabel="Your rank"
      spokenValue={rankText ?? 'None'}
      left={getDayStatistic(challenge, today)}
      right={getScopeStatistic(challenge)}>
      <View>
        <AppText variant="label" color="secondaryText" align="center">
          {metric}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          align="center"
          color={isViewerAhead(challenge, viewerId) ? 'success' : 'text'}>
          {describeStatus(challenge, viewerId)}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {formatDayRange(challenge)}
        </AppText>
      </View>
      {headToHead && (
        <PairedStatistics
          colorHex={colorHex}
          left={{
            label: formatShortNames(challenge, [headToHead.opponent], viewerId),
            value: formatAmountWithUnit(headToHead.opponent.total, unit),
          }}
          right={{
            label: 'You',
            value: formatAmountWithUnit(headToHead.viewer.total, unit),
          }}
        />
      )}
      {children}
    </RingDiscCard>
  );
}
