import type {Profile} from '../../../common/api/profile';
import {PROFILE_COLUMNS} from '../accounts/users';
import type {ServerContext, TransactionContext} from '../context';
import {addMilliseconds, DAY_MS} from '../time';
import {generateToken, hashText} from './tokens';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Extending the expiry at most daily keeps most requests free of that write.
const RENEWAL_INTERVAL_MS = DAY_MS;

/** Returns the bearer token, of which only the hash is stored. */
export async function createAuthSession(
  {transaction, now}: TransactionContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await transaction('auth_sessions').insert({
    token_hash: hashText(token),
    user_id: userId,
    created_at: now,
    expires_at: addMilliseconds(now, IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Returns the user of an unexpired auth session, and extends its expiry. */
export async function resumeAuthSession(
  {database, getNow}: ServerContext,
  tokenHash: string,
): Promise<Profile | null> {
  const now = getNow();
  const row: (Profile & {expiresAt: Date}) | undefined = await database(
    'auth_sessions',
  )
    .join('users', 'users.id', 'auth_sessions.user_id')
    .where('token_hash', tokenHash)
    .where('expires_at', '>', now)
    .first(...PROFILE_COLUMNS, 'expires_at as expiresAt');
  if (!row) {
    return null;
  }

  const {expiresAt, ...profile} = row;
  const renewedExpiresAt = addMilliseconds(now, IDLE_TIMEOUT_MS);
  if (addMilliseconds(expiresAt, RENEWAL_INTERVAL_MS) < renewedExpiresAt) {
    await database('auth_sessions')
      .where('token_hash', tokenHash)
      .update({expires_at: renewedExpiresAt});
  }
  return profile;
}
