import type {
  Challenge,
  ChallengeParticipant,
} from '../../../common/api/challenges';
import type {DayScore} from '../../../common/api/scores';
import {getSeason} from '../../../common/api/seasons';
import type {Day} from '../../../common/day';

export interface ParticipantState extends Pick<
  ChallengeParticipant,
  'userId' | 'displayName' | 'status' | 'seasonWinCount'
> {
  timeZone: string;
  ringId: string | null;
  lastUpdatedAt: Date | null;
}

export interface ScoreState extends DayScore {
  userId: string;
}

export interface ResultState {
  season: number;
  winnerIds: string[];
  closesAt: Date;
}

/** A challenge as stored. It is `pending` until its first day begins for the creator. */
export interface ChallengeState extends Pick<
  Challenge,
  | 'id'
  | 'creatorId'
  | 'metric'
  | 'source'
  | 'unit'
  | 'colorHex'
  | 'days'
  | 'firstStartDay'
  | 'lastSeason'
  | 'status'
> {
  /** Omits those who declined, left or did not answer in time. */
  participants: ParticipantState[];
  /** The latest results, newest first. */
  results: ResultState[];
  /** Omits the seasons that are closed and no longer displayed. */
  scores: ScoreState[];
}

export function findParticipant(
  challenge: ChallengeState,
  userId: string | null,
): ParticipantState | undefined {
  return challenge.participants.find(
    participant => participant.userId === userId,
  );
}

export function listAcceptedParticipants(
  challenge: ChallengeState,
): ParticipantState[] {
  return challenge.participants.filter(({status}) => status === 'accepted');
}

export function listAcceptedUserIds(challenge: ChallengeState): string[] {
  return listAcceptedParticipants(challenge).map(({userId}) => userId);
}

export function countPublishedSeasons({
  results,
}: Pick<ChallengeState, 'results'>): number {
  return results[0]?.season ?? 0;
}

/** Returns the first day of the oldest season that is displayed or accepts late scores. */
export function getFirstScoreDay(
  challenge: Omit<ChallengeState, 'scores'>,
  now: Date,
): Day {
  const oldestOpenResult = challenge.results.findLast(
    ({closesAt}) => now < closesAt,
  );
  const season = oldestOpenResult?.season ?? countPublishedSeasons(challenge);
  return getSeason(challenge, Math.max(season, 1)).startDay;
}
