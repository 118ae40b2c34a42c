import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {listDays} from '../../common/day';
import {createTestServices} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {seedDayValues} from '../support/seedRings';
import {enterText, openTab, pressButton} from '../support/userActions';

const TEN_DAYS = listDays('2027-01-01', '2027-01-10');

async function exportCsv() {
  await openTab('History');
  await pressButton('Export CSV');
}

function parseSharedFile({files}) {
  return Papa.parse(Buffer.from(files.sharedFiles[0].bytes).toString(), {
    delimiter: ',',
  }).data;
}

describe('Export CSV', () => {
  it('writes a header and one row per ring per day', async () => {
    const {services} = await renderApp({
      day: '2027-01-01',
      rings: [{}, {name: 'Water'}],
      seed: async testStore => {
        await testStore.moveToDay('2027-01-10');
        await seedDayValues(testStore, 'pushups', TEN_DAYS);
      },
    });

    await exportCsv();

    const [header, ...rows] = parseSharedFile(services);
    expect(header.join()).toBe(
      'date,cluster,ring,source,value,goal,completed,active',
    );
    expect(rows.map(row => row.join())).toEqual([
      ...TEN_DAYS.map(day => `${day},Daily,Pushups,manual,50,50,true,true`),
      ...TEN_DAYS.map(day => `${day},Daily,Water,manual,0,50,false,true`),
    ]);
  });

  it('shares a dated UTF-8 file with a byte order mark', async () => {
    const {services} = await renderApp({day: '2027-01-04', rings: [{}]});

    await exportCsv();

    const [{fileName, bytes}] = services.files.sharedFiles;
    expect(fileName).toBe('circlet-history-2027-01-04.csv');
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('covers more than 30 days for a free user', async () => {
    const app = await renderApp({day: '2027-01-01', rings: [{}]});
    await app.moveToDay('2027-02-28');

    await exportCsv();

    expect(parseSharedFile(app.services).slice(1)).toHaveLength(59);
  });

  it('keeps the exact name and a decimal point in a Spanish locale', async () => {
    const services = {...(await createTestServices()), decimalSeparator: ','};
    await renderApp({services, rings: [{id: 'run', name: 'Бег, "5/10"'}]});
    await openTab('History');
    await pressButton('Today, Monday, January 4');
    await enterText('Total for the day', '1,5');
    await pressButton('Save');

    await pressButton('Export CSV');

    expect(parseSharedFile(services).slice(1)).toEqual([
      [
        '2027-01-04',
        'Daily',
        'Бег, "5/10"',
        'manual',
        '1.5',
        '50',
        'false',
        'true',
      ],
    ]);
  });

  it('says why it failed', async () => {
    const {services} = await renderApp({rings: [{}]});
    jest
      .spyOn(services.files, 'shareFile')
      .mockRejectedValue(new Error('No space left'));

    await exportCsv();

    expect(
      await screen.findByText('Couldn’t export your history. (No space left)'),
    ).toBeOnTheScreen();
  });

  it('shows no error when the share sheet is cancelled', async () => {
    const {services} = await renderApp({rings: [{}]});
    services.files.shareResult = 'cancelled';

    await exportCsv();

    expect(services.files.sharedFiles).toHaveLength(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
