import {requireSuccess} from '../../../test/support/createApiClient';
import {NOW} from './setUpRouteTests';

const CHALLENGE_ID = 'challenge';
export const CHALLENGE_PATH = `/challenges/${CHALLENGE_ID}`;

/** By default, the challenge runs from 2 to 4 March 2027. */
export function buildChallenge(friends, overrides = {}) {
  return {
    id: CHALLENGE_ID,
    friendIds: friends.map(friend => friend.userId),
    ringId: 'creator-ring',
    metric: 'Pushups',
    source: 'manual',
    unit: 'reps',
    colorHex: '#00AEEF',
    days: 3,
    startDay: '2027-03-02',
    recurring: false,
    timeZone: 'UTC',
    ...overrides,
  };
}

export function buildAcceptance(overrides = {}) {
  return {
    ringId: 'invitee-ring',
    source: 'manual',
    timeZone: 'UTC',
    ...overrides,
  };
}

export function buildScores(amountsByDay, overrides = {}) {
  return {
    challengeId: CHALLENGE_ID,
    scores: Object.entries(amountsByDay).map(([day, amount]) => ({
      day,
      amount,
    })),
    timeZone: 'UTC',
    recordedAt: NOW,
    ...overrides,
  };
}

export function createChallenge(creator, friends, overrides = {}) {
  const body = buildChallenge(friends, {
    timeZone: creator.timeZone,
    ...overrides,
  });
  return requireSuccess(creator.post('/challenges', body));
}

export function acceptChallenge(user) {
  const body = buildAcceptance({timeZone: user.timeZone});
  return requireSuccess(user.post(`${CHALLENGE_PATH}/accept`, body));
}

export async function createAcceptedChallenge(
  creator,
  friends,
  overrides = {},
) {
  await createChallenge(creator, friends, overrides);
  for (const friend of friends) {
    await acceptChallenge(friend);
  }
}

export function uploadScores(user, amountsByDay, overrides = {}) {
  const body = buildScores(amountsByDay, {
    timeZone: user.timeZone,
    ...overrides,
  });
  return requireSuccess(user.post('/scores', body));
}

export function getChallenge(user) {
  return requireSuccess(user.get(CHALLENGE_PATH));
}
