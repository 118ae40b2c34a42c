import {screen} from '@testing-library/react-native';
import {
  launchChallengeDetail,
  launchChallengeList,
} from '../../../test/support/challengeScreens';
import {
  fetchChallenges,
  fetchDailyAmounts,
  logAndUpload,
  moveAllToDay,
  seedChallenge,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {waitForSync} from '../../../test/support/friendScreens';
import {runInApp} from '../../../test/support/renderApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {startSignedInStore} from '../../../test/support/startSignedInStore';
import {
  openTab,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';

const server = setUpTestServer();
let maya;
let ben;

beforeEach(async () => {
  ({maya, ben} = await startFriendStores(server));
  const {timeZone} = maya;
  const sara = await signInTestUser(server, 'Sara', {timeZone});
  await makeFriends(maya, sara);
  await seedChallenge({maya, ben}, {friendIds: [ben.userId, sara.userId]});
  await sara.post('/challenges/challenge/accept', {
    ringId: 'pushups',
    source: 'manual',
    timeZone,
  });
  await moveAllToDay(server, [maya, ben], '2027-01-05');
  await logAndUpload(maya, 30);
  await logAndUpload(ben, 20);
});

it('compares each day with the leading opponent', async () => {
  await launchChallengeDetail(maya);

  expect(
    screen.getByLabelText('Tuesday, January 5, Ben 20 reps, You 30 reps'),
  ).toBeOnTheScreen();
});

it('compares each day with a chosen opponent', async () => {
  await launchChallengeDetail(maya);

  await pressControl('radio', 'Compare with Sara');

  expect(
    screen.getByLabelText('Tuesday, January 5, Sara 0 reps, You 30 reps'),
  ).toBeOnTheScreen();
});

it('shows each participant’s last update', async () => {
  await moveAllToDay(server, [maya], '2027-01-05', '12:00');

  await launchChallengeDetail(maya);

  expect(
    screen.getByLabelText('2nd, Ben, 20 reps, Updated 3 hours ago'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('3rd, Sara, 0 reps, No update yet'),
  ).toBeOnTheScreen();
});

it('leaves the challenge and returns to the list', async () => {
  const app = await launchChallengeDetail(ben);

  await pressButton('Leave challenge');
  await pressButton('Leave');
  await waitForSync(app);

  expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
  expect(await runInApp(() => fetchChallenges(ben))).toEqual([]);
});

it('starts a rematch with the same people and length', async () => {
  await moveAllToDay(server, [maya], '2027-01-08');
  const app = await launchChallengeDetail(maya);

  await pressButton('Rematch');
  await pressButton('Send challenge');
  await waitForSync(app);

  const [rematch] = await fetchChallenges(maya);
  expect(rematch).toMatchObject({startDay: '2027-01-09', days: 3});
  expect(rematch.participants).toHaveLength(3);
});

it('adds to the earlier scores with a ring chosen on a new phone', async () => {
  await moveAllToDay(server, [], '2027-01-06');
  const newPhone = await startSignedInStore(server, 'Ben', {day: '2027-01-06'});
  const app = await launchChallengeDetail(newPhone);

  await pressButton('Choose a ring');
  await pressButton('Use this ring');
  await openTab('Rings');
  await pressButton('Add 1 to Pushups');
  await waitForSync(app);

  expect(await runInApp(() => fetchDailyAmounts(newPhone))).toEqual([20, 1, 0]);
});

it('explains a link to an unknown challenge', async () => {
  const {services} = await launchChallengeList(ben);

  await runInApp(() => services.links.emitUrl('circlet://challenges/unknown'));

  expect(await screen.findByText('Challenge not available')).toBeOnTheScreen();
});
