import {randomUUID} from 'node:crypto';
import type {SignInResponse} from '../../common/api/auth';
import {
  buildFakeIdentityToken,
  buildFakeSignedTransaction,
} from '../../dev/testAccounts';
import {createApiClient, requireSuccess} from './createApiClient';

export type TestUser = Awaited<ReturnType<typeof signInTestUser>>;

/** Signs in over HTTP. The lowercase `name` is the Apple user id and the Pro transaction id. */
export async function signInTestUser(
  server: {url: string},
  name: string,
  {timeZone = 'UTC', pro = false} = {},
) {
  const appleUserId = name.toLowerCase();
  const anonymousClient = createApiClient(server);
  const {nonce} = await requireSuccess(anonymousClient.post('/auth/nonce'));
  const {token, profile}: SignInResponse = await requireSuccess(
    anonymousClient.post('/auth/apple', {
      identityToken: buildFakeIdentityToken(appleUserId, nonce),
      authorizationCode: 'authorization-code',
      nonce,
      fullName: name,
      timeZone,
    }),
  );

  const client = createApiClient(server, token);
  if (pro) {
    const signedTransaction = buildFakeSignedTransaction(appleUserId);
    await requireSuccess(client.put('/profile/pro', {signedTransaction}));
  }
  const {userId, inviteCode} = profile;
  return {...client, userId, inviteCode, timeZone, token};
}

/** Returns the id of the request. */
export async function sendFriendRequest(
  requester: TestUser,
  addressee: {inviteCode: string},
) {
  const id = randomUUID();
  await requireSuccess(
    requester.post('/friends/request', {id, inviteCode: addressee.inviteCode}),
  );
  return id;
}

export async function makeFriends(requester: TestUser, addressee: TestUser) {
  const requestId = await sendFriendRequest(requester, addressee);
  await requireSuccess(
    addressee.post('/friends/respond', {requestId, accept: true}),
  );
}
