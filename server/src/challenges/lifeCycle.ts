import {
  hasEnoughAcceptances,
  MIN_PARTICIPANT_COUNT,
} from '../../../common/api/challengeRules';
import type {ChallengeStatus} from '../../../common/api/challenges';
import {getSeason, getSeasonNumber} from '../../../common/api/seasons';
import {getDayInTimeZone} from '../../../common/day';
import {getDayEnd, getDayStart} from '../../../common/dayBoundaries';
import {addMilliseconds, HOUR_MS} from '../time';
import {
  countPublishedSeasons,
  findParticipant,
  listAcceptedParticipants,
} from './challengeState';
import type {ChallengeState, ResultState} from './challengeState';
import {computeWinnerIds} from './scoring';

const LATE_SCORE_WINDOW_MS = 48 * HOUR_MS;

interface Transition {
  /** Unanswered invitations expire when this is no longer `pending`. */
  status: ChallengeStatus;
  lastSeason: number | null;
  /** The seasons that have ended since the latest published one, oldest first. */
  newResults: ResultState[];
  /** `null` once the challenge has finished or is cancelled. */
  nextTransitionAt: Date | null;
}

/** Returns when the first day begins for the creator; after the creator has left, for anyone. */
function getStartTime(challenge: ChallengeState): Date {
  const creator = findParticipant(challenge, challenge.creatorId);
  const timestamps = (creator ? [creator] : challenge.participants).map(
    ({timeZone}) => getDayStart(challenge.firstStartDay, timeZone).getTime(),
  );
  return new Date(Math.min(...timestamps));
}

/** Returns when the last day of `season` has ended for every participant. */
function getSeasonEndTime(challenge: ChallengeState, season: number): Date {
  const {endDay} = getSeason(challenge, season);
  const timestamps = listAcceptedParticipants(challenge).map(({timeZone}) =>
    getDayEnd(endDay, timeZone).getTime(),
  );
  return new Date(Math.max(...timestamps));
}

function publishEndedSeasons(challenge: ChallengeState, now: Date): Transition {
  const {lastSeason} = challenge;
  const newResults: ResultState[] = [];
  for (
    let season = countPublishedSeasons(challenge) + 1;
    season <= (lastSeason ?? Infinity);
    season++
  ) {
    const endTime = getSeasonEndTime(challenge, season);
    if (now < endTime) {
      return {
        status: 'active',
        lastSeason,
        newResults,
        nextTransitionAt: endTime,
      };
    }
    newResults.push({
      season,
      winnerIds: computeWinnerIds(challenge, season),
      // From `now`, not `endTime`, so that scores queued during downtime still count.
      closesAt: addMilliseconds(now, LATE_SCORE_WINDOW_MS),
    });
  }
  return {status: 'finished', lastSeason, newResults, nextTransitionAt: null};
}

/** Returns the state that `challenge` must have at `now`, however long ago it was stored. */
export function computeTransition(
  challenge: ChallengeState,
  now: Date,
): Transition {
  const {status, lastSeason, participants} = challenge;
  if (status === 'finished' || status === 'cancelled') {
    return {status, lastSeason, newResults: [], nextTransitionAt: null};
  }
  if (status === 'pending' && participants.length >= MIN_PARTICIPANT_COUNT) {
    const startTime = getStartTime(challenge);
    if (now < startTime) {
      return {status, lastSeason, newResults: [], nextTransitionAt: startTime};
    }
  }
  if (!hasEnoughAcceptances(participants)) {
    return {
      status: 'cancelled',
      lastSeason: countPublishedSeasons(challenge) + 1,
      newResults: [],
      nextTransitionAt: null,
    };
  }
  return publishEndedSeasons(challenge, now);
}

/** Returns the last season if the recurrence stops at `now`: one that has begun for anyone finishes. */
export function computeLastSeason(
  challenge: ChallengeState,
  now: Date,
): number {
  const currentSeasons = listAcceptedParticipants(challenge).map(({timeZone}) =>
    getSeasonNumber(challenge, getDayInTimeZone(now, timeZone)),
  );
  return (
    challenge.lastSeason ??
    Math.max(countPublishedSeasons(challenge) + 1, ...currentSeasons)
  );
}

export function hasSeason(challenge: ChallengeState, season: number): boolean {
  return season >= 1 && season <= (challenge.lastSeason ?? Infinity);
}

/** Returns whether `season` accepts scores at `now`. */
export function isSeasonOpen(
  challenge: ChallengeState,
  season: number,
  now: Date,
): boolean {
  if (challenge.status === 'cancelled' || !hasSeason(challenge, season)) {
    return false;
  }
  return (
    season > countPublishedSeasons(challenge) ||
    challenge.results.some(
      result => result.season === season && now < result.closesAt,
    )
  );
}
