import type {Challenge} from '../../../common/api/challenges';
import type {UserSummary} from '../../../common/api/profile';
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
const MAX_NAME_COUNT = 2;

/** Formats a `rank` from 1 to 10. */
export function formatRank(rank: number): string {
  return `${rank}${ORDINAL_SUFFIXES[rank - 1] ?? 'th'}`;
}

export function getStandingName({isViewer, displayName}: Standing): string {
  return isViewer ? 'You' : displayName;
}

function getFirstName({displayName}: UserSummary): string {
  return displayName.trim().split(/\s/)[0] ?? displayName;
}

/** Names `users` by first name, unless another participant has the same one. */
export function formatShortNames(
  {participants}: Challenge,
  users: UserSummary[],
  viewerId: string | null,
): string {
  const shortenedUsers = users.map(user => {
    const firstName = getFirstName(user);
    const isAmbiguous = participants.some(
      other =>
        other.userId !== user.userId && getFirstName(other) === firstName,
    );
    return isAmbiguous ? user : {...user, displayName: firstName};
  });
  return formatUserNames(shortenedUsers, viewerId);
}

export function describeWinners(
  challenge: Challenge,
  winnerIds: string[],
  viewerId: string | null,
): string {
  const winners = challenge.participants.filter(({userId}) =>
    winnerIds.includes(userId),
  );
  if (winners.length === 0) {
    return 'The winner has left';
  }
  const verb = winners.length > 1 ? 'tied' : 'won';
  return `${formatShortNames(challenge, winners, viewerId)} ${verb}`;
}

function describeInvitations(
  challenge: Challenge,
  viewerId: string | null,
): string {
  const {participants, creatorId} = challenge;
  if (isInvitation(challenge)) {
    const creator = participants.find(({userId}) => userId === creatorId);
    return creator
      ? `${formatShortNames(challenge, [creator], viewerId)} challenged you`
      : 'You’re invited';
  }
  const invitees = participants.filter(({status}) => status === 'invited');
  if (invitees.length === 0) {
    return 'Everyone’s in';
  }
  return invitees.length > MAX_NAME_COUNT
    ? `Waiting for ${invitees.length} people`
    : `Waiting for ${formatShortNames(challenge, invitees, viewerId)}`;
}

function describeLead(challenge: Challenge, viewerId: string | null): string {
  const standings = listStandings(challenge, viewerId);
  const headToHead = findHeadToHead(challenge, viewerId);
  if (!headToHead || standings.every(({total}) => total === 0)) {
    return 'No scores yet';
  }
  const leaders = standings.filter(({rank}) => rank === 1);
  if (leaders.length > MAX_NAME_COUNT) {
    return `${leaders.length} people share the lead`;
  }
  const leaderNames = formatShortNames(challenge, leaders, viewerId);
  if (leaders.length > 1) {
    return `${leaderNames} are tied`;
  }
  const {viewer, opponent} = headToHead;
  const margin = formatAmountWithUnit(
    roundAmount(Math.abs(viewer.total - opponent.total)),
    challenge.unit,
  );
  return viewer.rank === 1
    ? `You lead by ${margin}`
    : `${leaderNames} leads you by ${margin}`;
}

/** Returns, for example, `Waiting for Ben`, `You lead by 10 reps` or `Ben won`. */
export function describeStatus(
  challenge: Challenge,
  viewerId: string | null,
): string {
  switch (challenge.status) {
    case 'pending':
      return describeInvitations(challenge, viewerId);
    case 'active':
      return describeLead(challenge, viewerId);
    case 'finished':
      return describeWinners(challenge, challenge.winnerIds, viewerId);
    case 'cancelled':
      return 'Cancelled';
  }
}

/** Returns whether the viewer leads alone, or is among the winners. */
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
