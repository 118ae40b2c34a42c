import {buildFakeIdentityToken} from '../../dev/testAccounts';
import {createApiClient} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {dumpDatabase} from './support/dumpDatabase';
import {
  buildRefusal,
  listVisibleRings,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();
const client = createApiClient(server);

async function buildSignIn(overrides = {}) {
  const {nonce} = (await client.post('/auth/nonce')).body;
  return {
    identityToken: buildFakeIdentityToken('alice', nonce),
    authorizationCode: 'code',
    nonce,
    fullName: 'Alice',
    timeZone: 'Asia/Tokyo',
    ...overrides,
  };
}

async function signIn(overrides = {}) {
  return (await client.post('/auth/apple', await buildSignIn(overrides))).body;
}

describe('POST /auth/apple', () => {
  it('creates a free profile with an unambiguous invite code', async () => {
    const {profile} = await signIn();

    expect(profile).toEqual({
      userId: expect.any(String),
      displayName: 'Alice',
      inviteCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
      pro: false,
      timeZone: 'Asia/Tokyo',
    });
  });

  it('changes only the time zone at a later sign-in', async () => {
    const first = await signIn();

    const second = await signIn({fullName: null, timeZone: 'Europe/Berlin'});

    expect(second.profile).toEqual({
      ...first.profile,
      timeZone: 'Europe/Berlin',
    });
  });

  it.each([
    [null, 'Circlet member'],
    ['  ', 'Circlet member'],
    ['A\0', 'Circlet member'],
    ['é'.repeat(31), 'é'.repeat(30)],
  ])('derives a valid display name from %j', async (fullName, expected) => {
    const {profile} = await signIn({fullName});

    expect(profile.displayName).toBe(expected);
  });

  it('refuses a nonce that was used', async () => {
    const body = await buildSignIn();
    await client.post('/auth/apple', body);

    expect(await client.post('/auth/apple', body)).toEqual(
      buildRefusal(400, 'invalidAppleCredential'),
    );
  });

  it('refuses a nonce after ten minutes', async () => {
    const body = await buildSignIn();
    server.setNow('2027-03-01T12:10:00Z');

    expect(await client.post('/auth/apple', body)).toEqual(
      buildRefusal(400, 'invalidAppleCredential'),
    );
  });

  it('does not store the token', async () => {
    const {token} = await signIn();

    expect((await dumpDatabase(server)).join()).not.toContain(token);
  });
});

describe('an auth session', () => {
  it('expires after 90 days without use', async () => {
    const alice = await signInTestUser(server, 'Alice');
    server.setNow('2027-05-30T12:00:00Z');

    expect(await alice.get('/profile')).toEqual(
      buildRefusal(401, 'unauthorized'),
    );
  });

  it('is extended by use', async () => {
    const alice = await signInTestUser(server, 'Alice');
    server.setNow('2027-05-01T12:00:00Z');
    await alice.get('/profile');
    server.setNow('2027-07-01T12:00:00Z');

    expect((await alice.get('/profile')).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends only the caller’s auth session', async () => {
    const firstPhone = await signInTestUser(server, 'Alice');
    const secondPhone = await signInTestUser(server, 'Alice');

    await firstPhone.post('/auth/sign-out');

    expect((await firstPhone.get('/profile')).status).toBe(401);
    expect((await secondPhone.get('/profile')).status).toBe(200);
  });

  it('deletes all snapshots', async () => {
    const [alice, bob] = await signInAliceAndBob(server);
    await shareRing(alice);

    await alice.post('/auth/sign-out');

    expect(await listVisibleRings(bob, alice)).toEqual([]);
  });
});
