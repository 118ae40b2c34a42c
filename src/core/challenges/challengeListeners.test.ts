import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {
  fetchDailyAmounts,
  logAndUpload,
  moveAllToDay,
  refreshChallenges,
  seedChallenge,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  dispatchAndSync,
  relaunchAndSync,
  startSignedInStore,
  waitForEmptyQueue,
} from '../../../test/support/startSignedInStore';
import {setDayValue} from '../rings/historyThunks';
import {importDeviceEvents, undoEntry} from '../rings/logThunks';
import {selectRingProgress} from '../rings/ringSelectors';
import {selectToast} from '../toast/toastSlice';

const server = setUpTestServer();
let maya;
let ben;
let firstEntry;

beforeEach(async () => {
  ({maya, ben} = await startFriendStores(server));
  await seedChallenge({maya, ben});
  await moveAllToDay(server, [maya], '2027-01-05');
  await logAndUpload(maya, 30);
  [firstEntry] = selectRingProgress(maya.getState(), 'pushups').todayEntries;
});

describe('during the season', () => {
  it('uploads the day’s total after a log', async () => {
    await logAndUpload(maya, 10);

    expect(await fetchDailyAmounts(maya)).toEqual([40, 0, 0]);
  });

  it('uploads an undo', async () => {
    await dispatchAndSync(maya, undoEntry(firstEntry));

    expect(await fetchDailyAmounts(maya)).toEqual([0, 0, 0]);
  });

  it('uploads a past-day edit', async () => {
    await moveAllToDay(server, [maya], '2027-01-07');

    await dispatchAndSync(maya, setDayValue('pushups', '2027-01-06', 45));

    expect(await fetchDailyAmounts(maya)).toEqual([30, 45, 0]);
  });

  it('uploads a negative sum as 0', async () => {
    const entry = buildDeviceEntry({day: '2027-01-05', delta: -40});

    await dispatchAndSync(maya, importDeviceEvents([entry]));

    expect(await fetchDailyAmounts(maya)).toEqual([0, 0, 0]);
  });

  it.each([
    ['pushups', 1],
    ['water', 0],
  ])(
    'after a change to %s, runs %i score queries',
    async (ringId, expectedCount) => {
      await seedRing(maya, {name: 'Water'});
      await waitForEmptyQueue(maya);
      const statements = [];
      maya.services.database.onStatement = sql => statements.push(sql);

      await dispatchAndSync(maya, setDayValue(ringId, '2027-01-05', 5));

      expect(statements.filter(sql => sql.includes('AS amount'))).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('after the last day', () => {
  beforeEach(() => moveAllToDay(server, [maya], '2027-01-08', '00:00'));

  it('ignores a past-day edit', async () => {
    await dispatchAndSync(maya, setDayValue('pushups', '2027-01-05', 500));

    expect(await fetchDailyAmounts(maya)).toEqual([30, 0, 0]);
  });

  it('ignores an undo', async () => {
    await dispatchAndSync(maya, undoEntry(firstEntry));

    expect(await fetchDailyAmounts(maya)).toEqual([30, 0, 0]);
  });

  it('counts an imported entry that was made in time', async () => {
    const entry = buildDeviceEntry({
      day: '2027-01-07',
      at: '2027-01-08T05:59:59.999Z',
      device: 'watch',
    });

    await dispatchAndSync(maya, importDeviceEvents([entry]));

    expect(await fetchDailyAmounts(maya)).toEqual([30, 0, 10]);
  });
});

it('keeps the last evening’s entries after eastward travel', async () => {
  await moveAllToDay(server, [maya], '2027-01-07');
  await logAndUpload(maya, 10);
  await moveAllToDay(server, [maya], '2027-01-07', '23:00');
  await logAndUpload(maya, 10);

  maya.services.clock.setTimeZone('Europe/Berlin');
  await relaunchAndSync(maya);

  expect(await fetchDailyAmounts(maya)).toEqual([30, 0, 20]);
});

it('uploads the open scores again at launch', async () => {
  await server.database('challenge_scores').delete();

  await relaunchAndSync(maya);

  expect(await fetchDailyAmounts(maya)).toEqual([30, 0, 0]);
});

it('uploads a score that was refused before its day began, on foreground', async () => {
  server.setNow('2027-01-05T23:50:00-06:00');
  await maya.moveToDay('2027-01-06', '00:05');
  await logAndUpload(maya, 10);
  server.setNow('2027-01-06T00:00:00-06:00');

  maya.services.lifecycle.emitForeground();
  await waitForEmptyQueue(maya);

  expect(await fetchDailyAmounts(maya)).toEqual([30, 10, 0]);
});

it('uploads a log made after a clock that was ahead is corrected', async () => {
  await maya.moveToDay('2027-01-05', '20:00');
  await logAndUpload(maya, 10);
  await moveAllToDay(server, [maya], '2027-01-05', '19:58');

  await logAndUpload(maya, 10);

  expect(await fetchDailyAmounts(maya)).toEqual([50, 0, 0]);
});

it('keeps the scores after sign-in on a phone without the ring', async () => {
  const newPhone = await startSignedInStore(server, 'Maya', {
    day: '2027-01-05',
  });

  await refreshChallenges(newPhone);

  expect(await fetchDailyAmounts(newPhone)).toEqual([30, 0, 0]);
});

describe('when the cached challenge has been cancelled', () => {
  beforeEach(() => ben.post('/challenges/challenge/leave'));

  it('shows why a new score was refused', async () => {
    await logAndUpload(maya, 10);

    expect(selectToast(maya.getState()).message).toMatch(
      /^Couldn’t send your Pushups score\./,
    );
  });

  it('shows no error for the upload at launch', async () => {
    const relaunchedStore = await relaunchAndSync(maya);

    expect(selectToast(relaunchedStore.getState())).toBeNull();
  });
});
