import {hasEnoughAcceptances} from '../../../common/api/challengeRules';
import type {Challenge, Season} from '../../../common/api/challenges';
import {
  getLatestSeasonNumber,
  getSeason,
  getSeasonNumber,
} from '../../../common/api/seasons';
import {addDays, type Day} from '../../../common/day';
import type {LocalTime} from '../localTime';

/** The server accepts late scores for at least this many days after a participant's `endDay`. */
const LATE_SCORE_DAY_COUNT = 2;

export function isInvitation({ringId}: Challenge): boolean {
  return ringId === null;
}

export function hasEnded({status}: Challenge): boolean {
  return status === 'finished' || status === 'cancelled';
}

export function hasMultipleSeasons({lastSeason}: Challenge): boolean {
  return lastSeason !== 1;
}

/** Returns whether `today` or a later day counts toward the challenge. */
export function hasRemainingDays(challenge: Challenge, today: Day): boolean {
  return (
    !hasEnded(challenge) &&
    getSeasonNumber(challenge, today) <= (challenge.lastSeason ?? Infinity)
  );
}

/** Returns the seasons that have begun and still accept scores, oldest first. */
export function listOpenSeasons(
  challenge: Challenge,
  now: Pick<LocalTime, 'at' | 'day'>,
): Season[] {
  const openSeasons: Season[] = [];
  const latestNumber = getLatestSeasonNumber(challenge, now.day);
  for (let seasonNumber = latestNumber; seasonNumber >= 1; seasonNumber--) {
    const season = getSeason(challenge, seasonNumber);
    const result = challenge.results.find(item => item.season === seasonNumber);
    const isOpen = result
      ? now.at < result.closesAt
      : now.day <= addDays(season.endDay, LATE_SCORE_DAY_COUNT);
    if (!isOpen || challenge.status === 'cancelled') {
      break;
    }
    openSeasons.unshift(season);
  }
  return openSeasons;
}

/** Advances a cached challenge to the status and season of `today`. Only the server ends one. */
export function advanceToDay(challenge: Challenge, today: Day): Challenge {
  const {participants, days} = challenge;
  const seasonNumber = getLatestSeasonNumber(challenge, today);
  if (
    hasEnded(challenge) ||
    isInvitation(challenge) ||
    !hasEnoughAcceptances(participants) ||
    seasonNumber < challenge.season
  ) {
    return challenge;
  }
  if (seasonNumber === challenge.season) {
    return {...challenge, status: 'active'};
  }
  return {
    ...challenge,
    ...getSeason(challenge, seasonNumber),
    status: 'active',
    winnerIds: [],
    participants: participants.map(participant => ({
      ...participant,
      dailyAmounts: new Array<number>(days).fill(0),
      total: 0,
    })),
  };
}
