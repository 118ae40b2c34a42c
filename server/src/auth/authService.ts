import type {SignInRequest, SignInResponse} from '../../../common/api/auth';
import {updateTimeZone} from '../accounts/updateTimeZone';
import {upsertUser} from '../accounts/users';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {replaceSharedRings} from '../snapshots/snapshotService';
import {addMilliseconds, MINUTE_MS} from '../time';
import {createAuthSession} from './authSessions';
import {generateToken, hashText} from './tokens';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export async function issueNonce({
  database,
  getNow,
}: ServerContext): Promise<string> {
  const nonce = generateToken();
  await database('sign_in_nonces').insert({
    nonce_hash: hashText(nonce),
    expires_at: addMilliseconds(getNow(), NONCE_LIFETIME_MS),
  });
  return nonce;
}

async function consumeNonce(
  {database, getNow}: ServerContext,
  nonce: string,
): Promise<void> {
  const deletedRowCount = await database('sign_in_nonces')
    .where('nonce_hash', hashText(nonce))
    .where('expires_at', '>', getNow())
    .delete();
  if (deletedRowCount === 0) {
    throw new ApiError('invalidAppleCredential');
  }
}

export async function signIn(
  server: ServerContext,
  request: SignInRequest,
): Promise<SignInResponse> {
  await consumeNonce(server, request.nonce);
  const identity = await server.appleIdentity.verifyCredential(request);
  return runInTransaction(server, async context => {
    const profile = await upsertUser(context.transaction, identity, request);
    await updateTimeZone(context, profile, request);
    const token = await createAuthSession(context, profile.userId);
    return {token, profile: {...profile, timeZone: request.timeZone}};
  });
}

export async function signOut(
  server: ServerContext,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await runInTransaction(server, async ({transaction, now}) => {
    await replaceSharedRings(transaction, userId, [], now);
    await transaction('auth_sessions').where('token_hash', tokenHash).delete();
  });
}

/** Keeps auth sessions created after `revokedAt`, because Apple can repeat a notification after a new sign-in. */
export async function revokeAuthSessions(
  server: ServerContext,
  userId: string,
  revokedAt: Date,
): Promise<void> {
  await runInTransaction(server, async ({transaction, now}) => {
    const deletedRowCount = await transaction('auth_sessions')
      .where('user_id', userId)
      .where('created_at', '<=', revokedAt)
      .delete();
    if (deletedRowCount > 0) {
      await replaceSharedRings(transaction, userId, [], now);
    }
  });
}
