import fc from 'fast-check';
import {
  buildAcceptance,
  buildChallenge,
  buildScores,
  CHALLENGE_PATH,
  createAcceptedChallenge,
} from './support/challengeRequests';
import {
  buildNudge,
  buildRefusal,
  buildSnapshot,
  signInAliceAndBob,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

async function putRawSnapshot(body, headers = {}) {
  const response = await fetch(`${server.url}/snapshots`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${alice.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body,
  });
  return {status: response.status, body: await response.json()};
}

it.each([
  ['no body', undefined, {}],
  ['truncated JSON', '{"ringId":', {}],
  ['null', 'null', {}],
  ['an array', '[]', {}],
  [
    'deep nesting',
    `{"recordedAt":${'['.repeat(40_000)}${']'.repeat(40_000)}}`,
    {},
  ],
  ['another content type', '{}', {'Content-Type': 'text/plain'}],
  ['an unknown charset', '{}', {'Content-Type': 'application/json; charset=x'}],
  ['invalid gzip', '{}', {'Content-Encoding': 'gzip'}],
])('answers %s with 400', async (_fault, body, headers) => {
  expect(await putRawSnapshot(body, headers)).toEqual(
    buildRefusal(400, 'invalidRequest'),
  );
});

it('answers a body over 100 kB with 413', async () => {
  const body = JSON.stringify(buildSnapshot()).padEnd(100_001);

  expect(await putRawSnapshot(body)).toEqual(
    buildRefusal(413, 'payloadTooLarge'),
  );
});

it.each([
  ['name', 'blank', ' '],
  ['name', 'of 31 characters', 'a'.repeat(31)],
  ['name', 'of one oversized character', `a${'\u0301'.repeat(1000)}`],
  ['name', 'with U+0000', 'a\0'],
  ['colorHex', 'as a word', 'red'],
  ['day', 'that does not exist', '2027-02-30'],
  ['value', 'below 0', -1],
  ['value', 'as a string', '20'],
  ['goal', 'of 0', 0],
  ['timeZone', 'that does not exist', 'Mars/Olympus'],
  ['timeZone', 'as an offset', '+23:59'],
  ['recordedAt', 'that does not exist', '2027-02-30T00:00:00.000Z'],
  ['recordedAt', 'in year 0', '0000-01-01T00:00:00.000Z'],
])('names the field when it refuses %s %s', async (field, _fault, value) => {
  const response = await alice.put(
    '/snapshots',
    buildSnapshot({[field]: value}),
  );

  expect(response).toEqual({
    status: 400,
    body: {code: 'invalidRequest', message: expect.stringContaining(field)},
  });
});

it.each([
  '/challenges/%00',
  '/challenges/%E0',
  '/feed?cursor=x',
  '/feed?cursor=1&cursor=2',
  '/feed?cursor=99999999999999999999',
])('answers GET %s with 400', async path => {
  expect(await alice.get(path)).toEqual(buildRefusal(400, 'invalidRequest'));
});

it('refuses a non-ASCII time zone that lowercases to a cached one', async () => {
  await alice.patch('/profile', {timeZone: 'Asia/Tokyo'});

  expect(await alice.patch('/profile', {timeZone: 'Asia/To\u212Ayo'})).toEqual(
    buildRefusal(400, 'invalidRequest'),
  );
});

it('answers an unknown route with 404', async () => {
  expect(await alice.get('/rings')).toEqual(buildRefusal(404, 'routeNotFound'));
});

it.each([
  [
    'POST',
    '/auth/apple',
    () => ({
      identityToken: 'a',
      authorizationCode: 'a',
      nonce: 'a',
      fullName: 'a',
      timeZone: 'UTC',
    }),
  ],
  ['POST', '/apple/account-notifications', () => ({payload: 'a'})],
  ['POST', '/apple/purchase-notifications', () => ({signedPayload: 'a'})],
  ['PATCH', '/profile', () => ({displayName: 'Alice', timeZone: 'UTC'})],
  ['PUT', '/profile/pro', () => ({signedTransaction: 'a'})],
  ['PUT', '/device-tokens', () => ({token: 'aa', environment: 'sandbox'})],
  [
    'POST',
    '/friends/request',
    () => ({id: 'request', inviteCode: bob.inviteCode}),
  ],
  ['POST', '/friends/respond', () => ({requestId: 'request', accept: true})],
  ['POST', '/friends/stranger/report', () => ({id: 'report', reason: 'spam'})],
  ['PUT', '/snapshots', () => buildSnapshot()],
  ['PUT', '/shared-rings', () => ({ringIds: [], recordedAt: NOW})],
  ['POST', '/nudges', () => buildNudge(bob)],
  [
    'POST',
    '/challenges',
    () => buildChallenge([bob], {id: crypto.randomUUID()}),
  ],
  ['POST', `${CHALLENGE_PATH}/accept`, () => buildAcceptance()],
  ['POST', '/scores', () => buildScores({'2027-03-02': 1})],
])(
  'never answers %s %s with a 5xx, whatever a field holds',
  async (method, path, buildBody) => {
    await createAcceptedChallenge(alice, [bob]);
    const fields = Object.keys(buildBody());
    const edgeValues = [
      undefined,
      null,
      '',
      '\0',
      '0000-01-01',
      1e308,
      5e-324,
      [null],
      {toString: 1},
    ];
    const examples = fields.flatMap(field =>
      edgeValues.map(value => [field, value]),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fields),
        fc.jsonValue(),
        async (field, value) => {
          const response = await alice.sendRequest(method, path, {
            ...buildBody(),
            [field]: value,
          });

          expect(response.status).toBeLessThan(500);
        },
      ),
      {examples, numRuns: examples.length + 20},
    );
  },
);
