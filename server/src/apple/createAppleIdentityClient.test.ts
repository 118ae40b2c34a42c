import {generateKeyPairSync} from 'node:crypto';
import express from 'express';
import {jwtVerify, SignJWT, UnsecuredJWT} from 'jose';
import {buildFakeIdentityToken} from '../../../dev/testAccounts';
import {startHttpServer} from '../http/startHttpServer';
import {createAppleIdentityClient} from './createAppleIdentityClient';

const INVALID_CREDENTIAL = {code: 'invalidAppleCredential'};
const NONCE = 'abc';
const CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'app.circlet.ios',
  sub: 'apple-user',
  nonce: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  iat: Date.parse('2020-01-01') / 1000,
  exp: Date.parse('2100-01-01') / 1000,
};

const appleKeys = generateKeyPairSync('rsa', {modulusLength: 2048});
const otherKeys = generateKeyPairSync('rsa', {modulusLength: 2048});
const developerKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});

let appleServer;
let client;
let receivedForms;
let formResponse;

function signToken(overrides = {}, {privateKey} = appleKeys) {
  return new SignJWT({...CLAIMS, ...overrides})
    .setProtectedHeader({alg: 'RS256', kid: 'apple-key'})
    .sign(privateKey);
}

function verifyCredential(identityToken) {
  return client.verifyCredential({
    identityToken,
    authorizationCode: 'code',
    nonce: NONCE,
  });
}

beforeAll(async () => {
  const app = express();
  app.get('/auth/keys', (_request, response) => {
    const key = appleKeys.publicKey.export({format: 'jwk'});
    response.json({keys: [{...key, kid: 'apple-key', alg: 'RS256'}]});
  });
  app.post('/auth/:endpoint', express.urlencoded(), (request, response) => {
    receivedForms[request.params.endpoint] = request.body;
    response.status(formResponse.status).json(formResponse.body);
  });
  appleServer = await startHttpServer(app, {host: '127.0.0.1', port: 0});
  client = createAppleIdentityClient({
    baseUrl: `http://127.0.0.1:${appleServer.port}`,
    bundleId: 'app.circlet.ios',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: developerKeys.privateKey,
  });
});

beforeEach(async () => {
  receivedForms = {};
  formResponse = {
    status: 200,
    body: {id_token: await signToken(), refresh_token: 'refresh-token'},
  };
});

afterAll(() => appleServer.stop());

describe('verifyCredential', () => {
  it('returns the user id and the refresh token', async () => {
    const identity = await verifyCredential(await signToken());

    expect(identity).toEqual({
      appleUserId: 'apple-user',
      refreshToken: 'refresh-token',
    });
  });

  it('exchanges the authorization code', async () => {
    await verifyCredential(await signToken());

    expect(receivedForms.token).toMatchObject({
      client_id: 'app.circlet.ios',
      grant_type: 'authorization_code',
      code: 'code',
    });
  });

  it('signs the client secret with the developer key', async () => {
    await verifyCredential(await signToken());

    const secret = await jwtVerify(
      receivedForms.token.client_secret,
      developerKeys.publicKey,
    );
    expect(secret).toMatchObject({
      protectedHeader: {alg: 'ES256', kid: 'KEY1234567'},
      payload: {
        iss: 'TEAM123456',
        sub: 'app.circlet.ios',
        aud: 'https://appleid.apple.com',
      },
    });
  });

  it.each([
    ['another signing key', () => signToken({}, otherKeys)],
    ['no signature', () => new UnsecuredJWT(CLAIMS).encode()],
    ['another issuer', () => signToken({iss: 'https://example.com'})],
    ['another audience', () => signToken({aud: 'com.example.other'})],
    ['a past expiry', () => signToken({exp: CLAIMS.iat})],
    ['no expiry', () => signToken({exp: undefined})],
    ['an unhashed nonce', () => signToken({nonce: NONCE})],
    ['no nonce', () => signToken({nonce: undefined})],
    ['the dev server’s format', () => buildFakeIdentityToken('maya', NONCE)],
  ])('refuses a token with %s', async (_fault, buildToken) => {
    await expect(verifyCredential(await buildToken())).rejects.toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  it('refuses an authorization code that Apple rejects', async () => {
    formResponse = {status: 400, body: {error: 'invalid_grant'}};

    await expect(verifyCredential(await signToken())).rejects.toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  it('refuses another user’s authorization code', async () => {
    formResponse.body.id_token = await signToken({sub: 'other-user'});

    await expect(verifyCredential(await signToken())).rejects.toMatchObject(
      INVALID_CREDENTIAL,
    );
  });

  it('reports a wrong client secret as a server error', async () => {
    formResponse = {status: 400, body: {error: 'invalid_client'}};

    await expect(verifyCredential(await signToken())).rejects.toThrow(
      '/auth/token returned status 400',
    );
  });
});

describe('verifyNotification', () => {
  it.each([
    ['consent-revoked', 'consentRevoked'],
    ['account-delete', 'accountDeleted'],
    ['account-deleted', 'accountDeleted'],
  ])('decodes %s', async (appleType, type) => {
    const events = JSON.stringify({type: appleType, sub: 'apple-user'});

    const event = await client.verifyNotification(await signToken({events}));

    expect(event).toEqual({
      type,
      appleUserId: 'apple-user',
      occurredAt: new Date('2020-01-01'),
    });
  });

  it('ignores an email event', async () => {
    const events = {type: 'email-disabled', sub: 'apple-user'};

    expect(
      await client.verifyNotification(await signToken({events})),
    ).toBeNull();
  });

  it('refuses another signing key', async () => {
    const payload = await signToken({events: '{}'}, otherKeys);

    await expect(client.verifyNotification(payload)).rejects.toMatchObject(
      INVALID_CREDENTIAL,
    );
  });
});

describe('revokeAuthorization', () => {
  it('posts the refresh token', async () => {
    await client.revokeAuthorization('refresh-token');

    expect(receivedForms.revoke).toMatchObject({
      token: 'refresh-token',
      token_type_hint: 'refresh_token',
    });
  });

  it('rejects when Apple is unavailable', async () => {
    formResponse = {status: 503, body: {}};

    await expect(client.revokeAuthorization('refresh-token')).rejects.toThrow(
      'status 503',
    );
  });
});
