import {
  hasEnoughAcceptances,
  sumAmounts,
} from '../../../common/api/challengeRules';
import type {
  Challenge,
  ChallengeParticipant,
  ChallengeStatus,
} from '../../../common/api/challenges';
import {getLatestSeasonNumber, getSeason} from '../../../common/api/seasons';
import {getDayInTimeZone} from '../../../common/day';
import {countPublishedSeasons} from './challengeState';
import type {ChallengeState, ParticipantState} from './challengeState';
import {listDailyAmounts} from './scoring';

function getViewerStatus(
  challenge: ChallengeState,
  hasViewerStarted: boolean,
): ChallengeStatus {
  if (challenge.status === 'finished' || challenge.status === 'cancelled') {
    return challenge.status;
  }
  return hasViewerStarted && hasEnoughAcceptances(challenge.participants)
    ? 'active'
    : 'pending';
}

function listParticipantViews(
  challenge: ChallengeState,
  season: number,
): ChallengeParticipant[] {
  return challenge.participants
    .map(participant => {
      const {userId, displayName, status, seasonWinCount} = participant;
      const dailyAmounts = listDailyAmounts(challenge, season, userId);
      return {
        userId,
        displayName,
        status,
        dailyAmounts,
        total: sumAmounts(dailyAmounts),
        seasonWinCount,
        lastUpdatedAt: participant.lastUpdatedAt?.toISOString() ?? null,
      };
    })
    .sort((first, second) => second.total - first.total);
}

/** Returns the challenge on the viewer's current day. It must have no transition due. */
export function buildChallengeView(
  challenge: ChallengeState,
  viewer: ParticipantState,
  now: Date,
): Challenge {
  const {id, creatorId, metric, source, unit, colorHex} = challenge;
  const {days, firstStartDay, lastSeason, results} = challenge;
  const today = getDayInTimeZone(now, viewer.timeZone);
  const hasViewerStarted =
    viewer.status === 'accepted' && today >= firstStartDay;
  const season = Math.max(
    getLatestSeasonNumber(challenge, today),
    countPublishedSeasons(challenge),
    1,
  );

  return {
    id,
    creatorId,
    metric,
    source,
    unit,
    colorHex,
    days,
    firstStartDay,
    lastSeason,
    recurring: lastSeason === null,
    status: getViewerStatus(challenge, hasViewerStarted),
    ...getSeason(challenge, season),
    winnerIds:
      results.find(result => result.season === season)?.winnerIds ?? [],
    participants: listParticipantViews(challenge, season),
    results: results.map(result => ({
      ...getSeason(challenge, result.season),
      winnerIds: result.winnerIds,
      closesAt: result.closesAt.toISOString(),
    })),
    ringId: viewer.ringId,
  };
}
