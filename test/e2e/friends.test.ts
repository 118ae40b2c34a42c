import {createTemporaryDatabase} from '../../dev/server/databases';
import {startDevServer} from '../../dev/server/startDevServer';
import {createApiClient} from '../support/createApiClient';
import {createFirstRing} from './support/createFirstRing';
import {clickButton, fillField, openPhone} from './support/openPhone';

const NOW = '2027-01-04T15:00:00Z';

let database;
let server;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await startDevServer(database.url, 0);
  await createApiClient(server).put('/dev/clock', {
    offsetMs: Date.parse(NOW) - Date.now(),
  });
});

afterEach(async () => {
  await server.stop();
  await database.drop();
});

function openTab(page, name) {
  return page.getByLabel('Tab bar').getByRole('tab', {name}).click();
}

async function signIn(page, fullName) {
  await page.evaluate(
    account => {
      window.circlet.services.appleSignIn.account = account;
    },
    {appleUserId: fullName.toLowerCase(), fullName},
  );
  await openTab(page, 'Friends');
  await clickButton(page, 'Sign in with Apple');
}

/** Noor has a Pushups ring. She adds Leo by his code, and he accepts. */
async function openPhonesAsFriends() {
  const noor = await openPhone({apiUrl: server.url, now: NOW});
  await createFirstRing(noor);
  await signIn(noor, 'Noor');
  const leo = await openPhone({apiUrl: server.url, now: NOW});
  await clickButton(leo, 'Skip');
  await signIn(leo, 'Leo');

  const inviteCode = await leo
    .getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)
    .textContent();
  await fillField(noor, 'Add by code', inviteCode);
  await clickButton(noor, 'Add');
  await clickButton(leo, 'Accept Noor');
  await leo.getByText('You and Noor are now friends.').waitFor();
  return {noor, leo};
}

it('shows one phone’s shared ring on the other', async () => {
  const {noor, leo} = await openPhonesAsFriends();

  await openTab(noor, 'Rings');
  await clickButton(noor, 'Add 10 to Pushups');
  await clickButton(noor, 'Pushups');
  await Promise.all([
    noor.waitForResponse(
      response =>
        response.url().endsWith('/snapshots') &&
        response.request().method() === 'PUT',
    ),
    noor.getByRole('switch', {name: 'Share with friends'}).click(),
  ]);
  await clickButton(leo, 'Noor');

  expect(await leo.getByLabel(/^Pushups, /).textContent()).toContain('10/50');
});

it('delivers a nudge after its sender buys Pro', async () => {
  const {noor, leo} = await openPhonesAsFriends();
  await noor.getByRole('tab', {name: 'Activity'}).click();

  await clickButton(leo, 'Noor');
  await clickButton(leo, 'Nudge');
  await clickButton(leo, /^Buy Pro/);

  expect(
    await noor.getByRole('button', {name: /nudged/}).textContent(),
  ).toContain('Leo nudged you');
});
