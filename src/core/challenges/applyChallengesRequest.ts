import {sumAmounts} from '../../../common/api/challengeRules';
import type {
  Challenge,
  ChallengeParticipant,
} from '../../../common/api/challenges';
import type {UserSummary} from '../../../common/api/profile';
import {getSeason} from '../../../common/api/seasons';
import {listDays, type Day} from '../../../common/day';
import {advanceToDay} from '../../domain/challenges/schedule';
import {
  acceptChallengeRequest,
  createChallengeRequest,
  leaveChallengeRequest,
  stopRecurrenceRequest,
  type NewChallenge,
} from '../../services/challenges.api';
import {
  blockUserRequest,
  removeFriendRequest,
} from '../../services/friends.api';
import {
  matchesDefinition,
  type QueuedRequest,
} from '../../services/queuedRequest';
import {uploadScoresRequest, type ScoreUpload} from '../../services/scores.api';

interface ViewerContext {
  viewer: UserSummary;
  friends: UserSummary[];
  today: Day;
}

function buildPendingChallenge(
  {friendIds, startDay: firstStartDay, ...fields}: NewChallenge,
  {viewer, friends}: ViewerContext,
): Challenge {
  const {days, recurring} = fields;
  const invitees = friends.filter(({userId}) => friendIds.includes(userId));
  return {
    ...fields,
    ...getSeason({firstStartDay, days}, 1),
    creatorId: viewer.userId,
    firstStartDay,
    lastSeason: recurring ? null : 1,
    status: 'pending',
    winnerIds: [],
    results: [],
    participants: [viewer, ...invitees].map(({userId, displayName}) => ({
      userId,
      displayName,
      status: userId === viewer.userId ? 'accepted' : 'invited',
      dailyAmounts: new Array<number>(days).fill(0),
      total: 0,
      seasonWinCount: 0,
      lastUpdatedAt: null,
    })),
  };
}

function updateParticipant(
  challenge: Challenge,
  userId: string,
  getChanges: (
    participant: ChallengeParticipant,
  ) => Partial<ChallengeParticipant>,
): Challenge {
  const participants = challenge.participants.map(participant =>
    participant.userId === userId
      ? {...participant, ...getChanges(participant)}
      : participant,
  );
  return {...challenge, participants};
}

function applyScores(
  challenge: Challenge,
  userId: string,
  {scores}: ScoreUpload,
): Challenge {
  const amountsByDay = new Map(scores.map(({day, amount}) => [day, amount]));
  return updateParticipant(challenge, userId, participant => {
    const dailyAmounts = listDays(challenge.startDay, challenge.endDay).map(
      (day, index) =>
        amountsByDay.get(day) ?? participant.dailyAmounts[index] ?? 0,
    );
    return {dailyAmounts, total: sumAmounts(dailyAmounts)};
  });
}

function applyToChallenge(
  challenge: Challenge,
  request: QueuedRequest,
  {viewer, today}: ViewerContext,
): Challenge {
  if (
    matchesDefinition(request, uploadScoresRequest) &&
    request.argument.challengeId === challenge.id
  ) {
    return applyScores(challenge, viewer.userId, request.argument);
  }
  if (
    matchesDefinition(request, acceptChallengeRequest) &&
    request.argument.challengeId === challenge.id
  ) {
    const acceptedChallenge = updateParticipant(
      {...challenge, ringId: request.argument.ringId},
      viewer.userId,
      () => ({status: 'accepted'}),
    );
    return advanceToDay(acceptedChallenge, today);
  }
  if (
    matchesDefinition(request, stopRecurrenceRequest) &&
    request.argument.challengeId === challenge.id
  ) {
    const lastSeason = challenge.lastSeason ?? challenge.season;
    return {...challenge, recurring: false, lastSeason};
  }
  return challenge;
}

function hasParticipant({participants}: Challenge, userId: string): boolean {
  return participants.some(participant => participant.userId === userId);
}

function isRemovedBy(challenge: Challenge, request: QueuedRequest): boolean {
  if (matchesDefinition(request, leaveChallengeRequest)) {
    return request.argument.challengeId === challenge.id;
  }
  if (matchesDefinition(request, removeFriendRequest)) {
    return hasParticipant(challenge, request.argument.friendId);
  }
  if (matchesDefinition(request, blockUserRequest)) {
    return hasParticipant(challenge, request.argument.userId);
  }
  return false;
}

/** Returns the challenges that are expected once the server has accepted `request`. */
export function applyChallengesRequest(
  challenges: Challenge[],
  request: QueuedRequest,
  context: ViewerContext,
): Challenge[] {
  if (matchesDefinition(request, createChallengeRequest)) {
    return challenges.some(({id}) => id === request.argument.id)
      ? challenges
      : [buildPendingChallenge(request.argument, context), ...challenges];
  }
  return challenges
    .filter(challenge => !isRemovedBy(challenge, request))
    .map(challenge => applyToChallenge(challenge, request, context));
}
