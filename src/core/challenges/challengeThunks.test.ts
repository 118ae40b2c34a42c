import {
  fetchChallenges,
  fetchDailyAmounts,
  inviteBen,
  logAndUpload,
  moveAllToDay,
  NEW_CHALLENGE,
  refreshChallenges,
  seedChallenge,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {waitForEmptyQueue} from '../../../test/support/startSignedInStore';
import {waitForListeners} from '../../../test/support/startTestStore';
import {removeFriend} from '../friends/friendThunks';
import {refreshHealthRings} from '../health/healthThunks';
import {logAmount} from '../rings/logThunks';
import {selectToast} from '../toast/toastSlice';
import {selectChallenges} from './challengeSelectors';
import {acceptChallenge, createChallenge} from './challengeThunks';

const ENTRY = {challengeId: 'challenge', ringId: 'pushups', source: 'manual'};

const server = setUpTestServer();
let maya;
let ben;

beforeEach(async () => {
  ({maya, ben} = await startFriendStores(server));
});

describe('createChallenge', () => {
  it('creates one challenge when the response is lost and the queue retries', async () => {
    const {network} = maya.services;
    const responseStatuses = [];
    network.fetch = async request => {
      const response = await fetch(request);
      if (request.url.endsWith('/challenges')) {
        responseStatuses.push(response.status);
        if (responseStatuses.length === 1) {
          throw new TypeError('Network request failed');
        }
      }
      return response;
    };
    await inviteBen({maya, ben});

    network.setOnline(true);
    await waitForEmptyQueue(maya);

    expect(responseStatuses).toEqual([201, 201]);
    expect(await fetchChallenges(ben)).toHaveLength(1);
  });

  it('lists a challenge that was created offline', async () => {
    await refreshChallenges(maya);
    maya.services.network.setOnline(false);

    await inviteBen({maya, ben});

    expect(selectChallenges(maya.getState())).toMatchObject([
      {metric: 'Pushups', status: 'pending', endDay: '2027-01-07'},
    ]);
  });

  it('resolves to false when the server refuses', async () => {
    const challenge = {...NEW_CHALLENGE, friendIds: ['stranger']};

    expect(await maya.dispatch(createChallenge(challenge))).toBe(false);
  });
});

describe('acceptChallenge', () => {
  it('uploads a day that has begun east of the creator', async () => {
    await inviteBen({maya, ben});
    await refreshChallenges(ben);
    ben.services.clock.setTimeZone('Asia/Tokyo');
    await logAndUpload(ben, 20);

    await ben.dispatch(acceptChallenge(ENTRY));
    await waitForEmptyQueue(ben);

    expect(await fetchDailyAmounts(ben)).toEqual([20, 0, 0]);
  });

  it('uploads later health refreshes of the entered ring', async () => {
    await seedRing(ben, {name: 'Steps', source: 'steps'});
    await seedChallenge({maya, ben}, {ringId: 'steps', source: 'steps'});
    await moveAllToDay(server, [ben], '2027-01-06');
    ben.services.health.setDailySum('steps', '2027-01-05', 6000);

    await ben.dispatch(refreshHealthRings());
    await waitForEmptyQueue(ben);

    expect(await fetchDailyAmounts(ben)).toEqual([6000, 0, 0]);
  });

  it('shows why an expired invitation was refused', async () => {
    await inviteBen({maya, ben});
    await moveAllToDay(server, [ben], '2027-01-05');

    await ben.dispatch(acceptChallenge(ENTRY));

    expect(selectToast(ben.getState()).message).toBe(
      'This challenge can no longer be joined.',
    );
  });
});

describe('offline across a season boundary', () => {
  beforeEach(async () => {
    await seedChallenge({maya, ben}, {recurring: true});
    ben.services.network.setOnline(false);
    await moveAllToDay(server, [maya, ben], '2027-01-07');
    await logAndUpload(maya, 30);
    await ben.dispatch(logAmount('pushups', 40));
    await moveAllToDay(server, [ben], '2027-01-08');
    await ben.dispatch(logAmount('pushups', 10));
    await waitForListeners();
  });

  it('shows the new season with the unsent score', () => {
    const [{season, status, participants}] = selectChallenges(ben.getState());

    expect({season, status}).toEqual({season: 2, status: 'active'});
    expect(participants).toContainEqual(
      expect.objectContaining({displayName: 'Ben', total: 10}),
    );
  });

  it('changes the winner with a late score', async () => {
    await server.runJobs();

    ben.services.network.setOnline(true);
    await waitForEmptyQueue(ben);

    expect(await fetchChallenges(maya)).toMatchObject([
      {results: [{season: 1, winnerIds: [ben.userId]}]},
    ]);
  });

  it('delivers the new season’s score after the earlier season has closed', async () => {
    await server.runJobs();
    await moveAllToDay(server, [ben], '2027-01-10');

    ben.services.network.setOnline(true);
    await waitForEmptyQueue(ben);

    expect(await fetchDailyAmounts(ben)).toEqual([10, 0, 0]);
  });

  it('hides the challenge once the opponent is removed as a friend', () => {
    ben.dispatch(removeFriend(maya.userId));

    expect(selectChallenges(ben.getState())).toEqual([]);
  });
});
