// SharedFixtureTests.swift checks the Swift side against the same files.
import snapshotFixture from '../../../test/fixtures/devices/snapshot.json';
import valueCases from '../../../test/fixtures/devices/valueCases.json';
import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {createTestServices} from '../../../test/support/createTestServices';
import {seedCounter, seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {applyRingEvents} from '../../database/applyRingEvents';
import {computeProgress, convertToPercent} from '../../domain/progress';
import {createCluster} from '../rings/clusterThunks';
import {commitWrite} from '../rings/commitWrite';
import {markRestDays} from '../rings/historyThunks';
import {selectCounter, selectRingProgress} from '../rings/ringSelectors';

const DAILY_RINGS = [
  {name: 'Pushups'},
  {
    id: 'reading',
    name: 'Чтение "5/10" 📚',
    unit: 'hours',
    goal: 1,
    step: 0.1,
    activeDays: [1, 3, 5],
  },
  {name: 'Water', unit: 'glasses', goal: 8, step: 1},
  {name: 'Steps', unit: 'steps', source: 'steps', goal: 10000, step: 1},
];

const EARLIER_EVENTS = [
  {day: '2027-01-03', delta: 50},
  {delta: 30},
  {ringId: 'reading', delta: 0.2},
  {ringId: 'water', delta: -1},
  {
    ringId: 'life',
    type: 'reset',
    id: 'life-reset',
    at: '2027-01-04T09:00:00.000Z',
    startValue: 20,
  },
  {ringId: 'life', at: '2027-01-04T09:30:00.000Z', delta: -5},
].map(overrides => buildDeviceEntry(overrides));

/** Starts the app with the data that `snapshot.json` describes. */
async function startFixtureStore() {
  const services = await createTestServices({time: '07:00', timeZone: 'UTC'});
  const testStore = await startTestStore(services);
  const {dispatch} = testStore;

  await dispatch(
    createCluster({id: 'fitness', name: 'Fitness', kind: 'daily'}),
  );
  for (const fields of DAILY_RINGS) {
    await seedRing(testStore, {...fields, clusterId: 'fitness'});
  }
  await seedCounter(testStore, {clusterId: 'game'});
  await dispatch(
    markRestDays(['reading'], {startDay: '2027-01-06', endDay: '2027-01-08'}),
  );
  await dispatch(
    commitWrite(transaction => applyRingEvents(transaction, EARLIER_EVENTS)),
  );
  services.health.setDailySum('steps', '2027-01-04', 6000);
  services.deviceSync.deliverEvent(buildDeviceEntry({id: 'imported-entry'}));
  await waitForListeners();
  return testStore;
}

function selectDisplayedValues(state, ringId) {
  const counter = selectCounter(state, ringId);
  if (counter) {
    return {value: counter.value, percent: 0, isRestDay: false};
  }
  const {value, goal, active} = selectRingProgress(state, ringId).today;
  const percent = convertToPercent(computeProgress(value, goal));
  return {value, percent, isRestDay: !active};
}

it('publishes the snapshot that the Swift tests decode', async () => {
  const {services} = await startFixtureStore();

  expect(services.deviceSync.readSnapshot()).toEqual(snapshotFixture);
});

it.each(valueCases)('$name', async ({ringId, day, events, expected}) => {
  const {services, getState, moveToDay} = await startFixtureStore();

  events.forEach(event => services.deviceSync.deliverEvent(event));
  await moveToDay(day);

  expect(selectDisplayedValues(getState(), ringId)).toEqual(expected);
});
