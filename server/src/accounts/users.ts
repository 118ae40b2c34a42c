import {randomInt, randomUUID} from 'node:crypto';
import type {Knex} from 'knex';
import type {SignInRequest} from '../../../common/api/auth';
import {nameSchema} from '../../../common/api/fields';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../../common/api/friends';
import type {Profile} from '../../../common/api/profile';
import {truncateCharacters} from '../../../common/characters';
import {MAX_NAME_LENGTH} from '../../../common/limits';
import type {AppleIdentity} from '../auth/AppleIdentityClient';

const DEFAULT_DISPLAY_NAME = 'Circlet member';

export const PROFILE_COLUMNS = [
  'users.id as userId',
  'users.display_name as displayName',
  'users.invite_code as inviteCode',
  'users.pro',
  'users.time_zone as timeZone',
];

export function findUser(
  database: Knex,
  column: 'id' | 'apple_user_id' | 'invite_code',
  value: string,
): Promise<Profile | undefined> {
  return database('users').where(column, value).first(PROFILE_COLUMNS);
}

/**
 * Serializes the transactions of these users, across instances. To avoid deadlocks,
 * a transaction locks purchases, then users, then challenges, each in id order.
 */
export function lockUsers(
  transaction: Knex.Transaction,
  userIds: string[],
): Promise<Profile[]> {
  return transaction('users')
    .whereIn('id', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .select(PROFILE_COLUMNS);
}

async function generateInviteCode(database: Knex): Promise<string> {
  const inviteCode = Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const owner = await findUser(database, 'invite_code', inviteCode);
  return owner ? generateInviteCode(database) : inviteCode;
}

function buildDisplayName(fullName: string | null): string {
  const name = truncateCharacters(fullName?.trim() ?? '', MAX_NAME_LENGTH);
  return nameSchema.isValidSync(name) ? name.trim() : DEFAULT_DISPLAY_NAME;
}

/** Creates the user at the first sign-in. A later one keeps the name and invite code. */
export async function upsertUser(
  database: Knex,
  identity: AppleIdentity,
  {fullName, timeZone}: Pick<SignInRequest, 'fullName' | 'timeZone'>,
): Promise<Profile> {
  const [profile] = await database('users')
    .insert({
      id: randomUUID(),
      apple_user_id: identity.appleUserId,
      apple_refresh_token: identity.refreshToken,
      display_name: buildDisplayName(fullName),
      invite_code: await generateInviteCode(database),
      time_zone: timeZone,
      // Sign-out sets this from the server's clock, which can be ahead of the device's.
      shared_rings_recorded_at: null,
    })
    .onConflict('apple_user_id')
    .merge(['apple_refresh_token', 'shared_rings_recorded_at'])
    .returning(PROFILE_COLUMNS);
  return profile;
}
