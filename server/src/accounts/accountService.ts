import type {Profile, UpdateProfileRequest} from '../../../common/api/profile';
import type {AppleAccountEvent} from '../auth/AppleIdentityClient';
import {revokeAuthSessions} from '../auth/authService';
import {leaveAllChallenges} from '../challenges/leaveChallenge';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {enqueueJobs} from '../jobs/jobQueue';
import {updateTimeZone} from './updateTimeZone';
import {findUser, lockUsers} from './users';

export function updateProfile(
  server: ServerContext,
  user: Profile,
  request: UpdateProfileRequest,
): Promise<Profile> {
  const displayName = request.displayName?.trim() ?? user.displayName;
  const timeZone = request.timeZone ?? user.timeZone;
  return runInTransaction(server, async context => {
    if (displayName !== user.displayName) {
      await context
        .transaction('users')
        .where('id', user.userId)
        .update({display_name: displayName});
    }
    await updateTimeZone(context, user, {timeZone});
    return {...user, displayName, timeZone};
  });
}

/** Foreign keys delete the user's other rows. A job revokes the Apple authorization. */
export async function deleteAccount(
  server: ServerContext,
  userId: string,
): Promise<void> {
  await runInTransaction(server, async context => {
    const {transaction} = context;
    // The foreign key would do this too, but after locking the user: see `lockUsers`.
    await transaction('purchases')
      .where('user_id', userId)
      .update({user_id: null});
    await lockUsers(transaction, [userId]);
    await leaveAllChallenges(context, userId);
    const authorizations = await transaction('users')
      .where('id', userId)
      .delete<{refreshToken: string}[]>([
        'apple_refresh_token as refreshToken',
      ]);
    await enqueueJobs(context, 'revokeAppleAuthorization', authorizations);
  });
}

export async function applyAppleAccountEvent(
  server: ServerContext,
  event: AppleAccountEvent,
): Promise<void> {
  const user = await findUser(
    server.database,
    'apple_user_id',
    event.appleUserId,
  );
  if (!user) {
    return;
  }
  if (event.type === 'accountDeleted') {
    await deleteAccount(server, user.userId);
  } else {
    await revokeAuthSessions(server, user.userId, event.occurredAt);
  }
}
