import type {
  Challenge,
  ChallengeParticipant,
  ChallengeStatus,
  Season,
} from '../../../common/api/challenges';
import {getSeason, getSeasonNumber} from '../../../common/api/seasons';
import {getDayInTimeZone} from '../../../common/day';
import {
  countPublishedSeasons,
  listAcceptedParticipants,
} from './challengeState';
import type {ChallengeState, ParticipantState} from './challengeState';
import {isSeasonOpen, MIN_PARTICIPANT_COUNT} from './lifeCycle';
import {listDailyAmounts, sumAmounts} from './scoring';

function getViewerStatus(
  challenge: ChallengeState,
  hasViewerStarted: boolean,
): ChallengeStatus {
  if (challenge.status === 'finished' || challenge.status === 'cancelled') {
    return challenge.status;
  }
  const hasOpponent =
    listAcceptedParticipants(challenge).length >= MIN_PARTICIPANT_COUNT;
  return hasViewerStarted && hasOpponent ? 'active' : 'pending';
}

function listOpenSeasons(
  challenge: ChallengeState,
  currentSeason: number,
  now: Date,
): Season[] {
  const seasons: Season[] = [];
  for (
    let season = currentSeason;
    isSeasonOpen(challenge, season, now);
    season--
  ) {
    seasons.unshift(getSeason(challenge, season));
  }
  return seasons;
}

function listParticipantViews(
  challenge: ChallengeState,
  season: number,
  now: Date,
): ChallengeParticipant[] {
  return challenge.participants
    .map(participant => {
      const {userId, displayName, status, seasonWinCount} = participant;
      const dailyAmounts = listDailyAmounts(challenge, season, userId);
      return {
        userId,
        displayName,
        status,
        today: getDayInTimeZone(now, participant.timeZone),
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
  const season = Math.min(
    Math.max(
      getSeasonNumber(challenge, today),
      countPublishedSeasons(challenge),
      1,
    ),
    lastSeason ?? Infinity,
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
    participants: listParticipantViews(challenge, season, now),
    results: results.map(result => ({
      ...getSeason(challenge, result.season),
      winnerIds: result.winnerIds,
      closesAt: result.closesAt.toISOString(),
    })),
    ringId: viewer.ringId,
    openSeasons: hasViewerStarted
      ? listOpenSeasons(challenge, season, now)
      : [],
  };
}
