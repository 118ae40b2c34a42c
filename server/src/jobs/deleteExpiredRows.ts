import {selectEmptyChallenges} from '../challenges/challengeQueries';
import type {ServerContext} from '../context';
import {getOldestSnapshotDay} from '../snapshots/snapshotService';
import {addMilliseconds, DAY_MS} from '../time';

const ACTIVITY_RETENTION_MS = 30 * DAY_MS;
// Longer than all delivery attempts together.
const PUSH_RETENTION_MS = DAY_MS;

export async function deleteExpiredRows({
  database,
  getNow,
}: ServerContext): Promise<void> {
  const now = getNow();
  const activityCutoff = addMilliseconds(now, -ACTIVITY_RETENTION_MS);
  const pushCutoff = addMilliseconds(now, -PUSH_RETENTION_MS);

  await database('feed_items')
    .where('created_at', '<', activityCutoff)
    .delete();
  await database('nudges').where('sent_at', '<', activityCutoff).delete();
  await selectEmptyChallenges(database)
    .where('created_at', '<', activityCutoff)
    .delete();
  await database('snapshots')
    .where('day', '<', getOldestSnapshotDay(now))
    .delete();
  await database('push_messages').where('created_at', '<', pushCutoff).delete();
  await database('auth_sessions').where('expires_at', '<=', now).delete();
  await database('sign_in_nonces').where('expires_at', '<=', now).delete();
  await database('rate_limits').where('expire', '<=', now.getTime()).delete();
}
