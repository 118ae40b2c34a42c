import type {Challenge} from '../../../common/api/challenges';
import {countDaysBetween, type Day} from '../../../common/day';
import {roundAmount} from '../../../common/roundAmount';
import {isInvitation} from '../../domain/challenges/schedule';
import {
  findHeadToHead,
  listStandings,
  type Standing,
} from '../../domain/challenges/standings';
import {formatDay} from '../../utils/formatDate';
import {formatAmountWithUnit, formatCount} from '../../utils/formatNumber';
import {formatUserNames} from '../../utils/formatUserNames';

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];
const MAX_NAMED_LEADER_COUNT = 2;

/** Formats a `rank` from 1 to 10. */
export function formatRank(rank: number): string {
  return `${rank}${ORDINAL_SUFFIXES[rank - 1] ?? 'th'}`;
}

export function getStandingName({isViewer, displayName}: Standing): string {
  return isViewer ? 'You' : displayName;
}

export function describeWinners(
  {participants}: Challenge,
  winnerIds: string[],
  viewerId: string | null,
): string {
  const winners = participants.filter(({userId}) => winnerIds.includes(userId));
  if (winners.length === 0) {
    return 'The winner has left';
  }
  const verb = winners.length > 1 ? 'tied' : 'won';
  return `${formatUserNames(winners, viewerId)} ${verb}`;
}

function describeInvitations(challenge: Challenge): string {
  const {participants, creatorId} = challenge;
  if (isInvitation(challenge)) {
    const creator = participants.find(({userId}) => userId === creatorId);
    return creator ? `${creator.displayName} challenged you` : 'You’re invited';
  }
  const invitees = participants.filter(({status}) => status === 'invited');
  if (invitees.length > 1) {
    return `Waiting for ${invitees.length} people`;
  }
  return invitees[0]
    ? `Waiting for ${invitees[0].displayName}`
    : 'Everyone’s in';
}

function describeLead(challenge: Challenge, viewerId: string | null): string {
  const standings = listStandings(challenge, viewerId);
  const [first, second] = standings;
  if (!first || !second || first.total === 0) {
    return 'No scores yet';
  }
  const leaders = standings.filter(({rank}) => rank === 1);
  if (leaders.length > MAX_NAMED_LEADER_COUNT) {
    return `${leaders.length} people share the lead`;
  }
  if (leaders.length > 1) {
    return `${formatUserNames(leaders, viewerId)} are tied`;
  }
  const margin = roundAmount(first.total - second.total);
  const subject = first.isViewer ? 'You lead' : `${first.displayName} leads`;
  return `${subject} by ${formatAmountWithUnit(margin, challenge.unit)}`;
}

/** Returns, for example, `Waiting for Ben`, `You lead by 10 reps` or `Ben won`. */
export function describeStatus(
  challenge: Challenge,
  viewerId: string | null,
): string {
  switch (challenge.status) {
    case 'pending':
      return describeInvitations(challenge);
    case 'active':
      return describeLead(challenge, viewerId);
    case 'finished':
      return describeWinners(challenge, challenge.winnerIds, viewerId);
    case 'cancelled':
      return 'Cancelled';
  }
}

/** Returns whether the status is good news: the viewer leads, or is among the winners. */
export function isViewerAhead(
  challenge: Challenge,
  viewerId: string | null,
): boolean {
  if (challenge.status === 'finished') {
    return challenge.winnerIds.some(winnerId => winnerId === viewerId);
  }
  const headToHead = findHeadToHead(challenge, viewerId);
  return (
    headToHead !== undefined &&
    headToHead.viewer.total > headToHead.opponent.total
  );
}

/** Includes `today`. */
export function countRemainingDays({endDay}: Challenge, today: Day): number {
  return Math.max(countDaysBetween(today, endDay) + 1, 0);
}

function describeStart({startDay}: Challenge, today: Day): string {
  const dayCount = countDaysBetween(today, startDay);
  if (dayCount > 1) {
    return `Starts ${formatDay(startDay)}`;
  }
  return dayCount === 1 ? 'Starts tomorrow' : 'Starts today';
}

/** Returns, for example, `Starts tomorrow`, `3 days left` or `Ended Jan 7`. */
export function describeTiming(challenge: Challenge, today: Day): string {
  const remainingDayCount = countRemainingDays(challenge, today);
  switch (challenge.status) {
    case 'pending':
      return describeStart(challenge, today);
    case 'active':
      return remainingDayCount === 0
        ? 'Awaiting result'
        : `${formatCount(remainingDayCount, 'day')} left`;
    case 'finished':
      return `Ended ${formatDay(challenge.endDay)}`;
    case 'cancelled':
      return 'Not enough people';
  }
}
