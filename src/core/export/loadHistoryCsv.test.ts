import {
  seedCounter,
  seedDayValues,
  seedRing,
} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {markRestDays} from '../rings/historyThunks';
import {archiveRing, deleteRing, updateRing} from '../rings/ringThunks';
import {loadHistoryCsv} from './loadHistoryCsv';

let app;

beforeEach(async () => {
  app = await startTestStore();
  await seedRing(app);
});

async function loadRows() {
  const {clock, database} = app.services;
  const csv = await loadHistoryCsv(database, clock.getLocalTime().day);
  return csv.split('\r\n').slice(1);
}

describe('loadHistoryCsv', () => {
  it('starts at a value that precedes the creation day, and includes zero days', async () => {
    await seedDayValues(app, 'pushups', ['2027-01-02']);

    expect(await loadRows()).toEqual([
      '2027-01-02,Daily,Pushups,manual,50,50,true,true',
      '2027-01-03,Daily,Pushups,manual,0,50,false,true',
      '2027-01-04,Daily,Pushups,manual,0,50,false,true',
    ]);
  });

  it('writes the goal that applied on each day', async () => {
    await app.moveToDay('2027-01-05');
    await app.dispatch(updateRing('pushups', {goal: 100}));

    expect(await loadRows()).toEqual([
      '2027-01-04,Daily,Pushups,manual,0,50,false,true',
      '2027-01-05,Daily,Pushups,manual,0,100,false,true',
    ]);
  });

  it('writes a rest day as inactive, and no future day', async () => {
    await app.dispatch(
      markRestDays(['pushups'], {startDay: '2027-01-04', endDay: '2027-01-06'}),
    );

    expect(await loadRows()).toEqual([
      '2027-01-04,Daily,Pushups,manual,0,50,false,false',
    ]);
  });

  it('includes an archived ring', async () => {
    await app.dispatch(archiveRing('pushups'));

    expect(await loadRows()).toEqual([expect.stringContaining('Pushups')]);
  });

  it('omits a session counter', async () => {
    await seedCounter(app);

    expect(await loadRows()).toEqual([expect.stringContaining('Pushups')]);
  });

  it('is unaffected by a write that starts during the export', async () => {
    await seedRing(app, {name: 'Water'});

    const [rows] = await Promise.all([
      loadRows(),
      app.dispatch(deleteRing('water')),
    ]);

    expect(rows).toHaveLength(2);
  });
});
