import {
  acceptChallenge,
  createChallenge,
} from '../../src/core/challenges/challengeThunks';
import {logAmount} from '../../src/core/rings/logThunks';
import {challengesApi} from '../../src/services/challenges.api';
import {requireSuccess} from './createApiClient';
import {seedRing} from './seedRings';
import {makeFriends} from './signInTestUser';
import {
  dispatchAndSync,
  startSignedInStore,
  waitForEmptyQueue,
} from './startSignedInStore';

export const NEW_CHALLENGE = {
  id: 'challenge',
  ringId: 'pushups',
  metric: 'Pushups',
  source: 'manual',
  unit: 'reps',
  colorHex: '#00AEEF',
  days: 3,
  startDay: '2027-01-05',
  recurring: false,
};

/** Starts two friends' stores, each with a Pushups ring. Only Maya owns Pro. */
export async function startFriendStores(server) {
  const maya = await startSignedInStore(server, 'Maya', {pro: true});
  const ben = await startSignedInStore(server, 'Ben');
  await seedRing(maya);
  await seedRing(ben);
  await makeFriends(maya, ben);
  return {maya, ben};
}

/** Fetches the challenges into the store's cache, as the tab bar does. */
export async function refreshChallenges(store) {
  await store.dispatch(
    challengesApi.endpoints.getChallenges.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
  await waitForEmptyQueue(store);
}

export async function inviteBen({maya, ben}, overrides = {}) {
  const challenge = {...NEW_CHALLENGE, friendIds: [ben.userId], ...overrides};
  await maya.dispatch(createChallenge(challenge));
  return challenge;
}

/** Maya challenges Ben from 2027-01-05 through 2027-01-07, and he accepts. */
export async function seedChallenge({maya, ben}, overrides = {}) {
  const {id, ringId, source} = await inviteBen({maya, ben}, overrides);
  await ben.dispatch(acceptChallenge({challengeId: id, ringId, source}));
  await refreshChallenges(maya);
  await refreshChallenges(ben);
}

/** Moves the server, then each store, to `time` of `day` in Chicago. */
export async function moveAllToDay(server, stores, day, time = '09:00') {
  server.setNow(`${day}T${time}:00-06:00`);
  for (const store of stores) {
    await store.moveToDay(day, time);
  }
}

export function logAndUpload(store, amount) {
  return dispatchAndSync(store, logAmount('pushups', amount));
}

/** Maya logs 30 and Ben 20 on each day of the first season. */
export async function playFirstSeason(server, {maya, ben}) {
  for (const day of ['2027-01-05', '2027-01-06', '2027-01-07']) {
    await moveAllToDay(server, [maya, ben], day);
    await logAndUpload(maya, 30);
    await logAndUpload(ben, 20);
  }
}

export async function fetchChallenges(user) {
  return (await requireSuccess(user.get('/challenges'))).challenges;
}

/** Returns the amounts that the server holds for `user` in the current season. */
export async function fetchDailyAmounts(user) {
  const [{participants}] = await fetchChallenges(user);
  return participants.find(({userId}) => userId === user.userId).dailyAmounts;
}
