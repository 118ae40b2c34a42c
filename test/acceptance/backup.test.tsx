import {screen} from '@testing-library/react-native';
import {VERSION_1_BACKUP} from '../support/backupFixture';
import {createTestServices} from '../support/createTestServices';
import {failAtSecondRing} from '../support/dataTransfer';
import {launchApp, renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

async function openYourData(ringName) {
  const app = await renderApp({rings: [{name: ringName}]});
  await openTab('Settings');
  await pressButton('Your data');
  return app;
}

async function pickBackup({services}, bytes = VERSION_1_BACKUP) {
  services.files.setPickedFile('circlet.circletbackup', bytes);
  await pressButton('Restore from a backup');
}

describe('Your data', () => {
  it('moves rings to another phone', async () => {
    const oldPhone = await openYourData('Water');
    await pressButton('Back up');
    await screen.findByText('Backup created.');
    const [{bytes}] = oldPhone.services.files.sharedFiles;

    await pickBackup(await openYourData('Guitar'), bytes);
    await pressButton('Restore');
    await screen.findAllByText('Backup restored.');
    await openTab('Rings');

    expect(screen.getByText('Water')).toBeOnTheScreen();
    expect(screen.queryByText('Guitar')).toBeNull();
  });

  it('shows what a backup holds before restoring it', async () => {
    await pickBackup(await openYourData('Water'));

    expect(
      await screen.findByText('Made on January 4, 2027'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Rings, 4, in 2 clusters')).toBeOnTheScreen();
  });

  it('keeps the current rings when the user cancels', async () => {
    await pickBackup(await openYourData('Water'));

    await pressButton('Cancel');
    await openTab('Rings');

    expect(screen.getByText('Water')).toBeOnTheScreen();
  });

  it('keeps the current rings when a restore fails midway', async () => {
    const app = await openYourData('Water');
    await pickBackup(app);
    failAtSecondRing(app);

    await pressButton('Restore');
    await screen.findAllByText(/disk full/);
    await app.relaunch();

    expect(await screen.findByText('Water')).toBeOnTheScreen();
  });
});

describe('Recovery', () => {
  async function launchWithUnreadableDatabase() {
    const services = await createTestServices();
    await services.database.runTransaction(transaction =>
      transaction.execute('PRAGMA user_version = 999'),
    );
    jest.spyOn(services.storage, 'quarantineDatabase');
    return launchApp(services);
  }

  it('opens the rings of a backup', async () => {
    await pickBackup(await launchWithUnreadableDatabase());

    await pressButton('Restore');
    await screen.findByLabelText('Tab bar');

    expect(await screen.findByText('Pushups')).toBeOnTheScreen();
  });

  it('leaves the database in place if the backup is damaged', async () => {
    const app = await launchWithUnreadableDatabase();

    await pickBackup(app, VERSION_1_BACKUP.slice(0, 200));

    expect(await screen.findByText(/incomplete or damaged/)).toBeOnTheScreen();
    expect(app.services.storage.quarantineDatabase).not.toHaveBeenCalled();
  });
});
