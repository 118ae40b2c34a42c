import type {Profile} from '../../../common/api/profile';
import {getDayInTimeZone} from '../../../common/day';
import type {Day} from '../../../common/day';
import {ACTIVITY_URL} from '../../../common/deepLinks';
import {lockUsers} from '../accounts/users';
import type {TransactionContext} from '../context';
import {addFeedItems} from '../feed/addFeedItems';
import {listFriendIds} from '../friends/friendships';
import {enqueuePush} from '../pushes/pushService';

interface SnapshotRow {
  name: string;
  day: Day;
  value: number;
  goal: number;
  isInFeed: boolean;
  isPushed: boolean;
}

/** Adds or removes the friends' feed items to match the snapshot. Pushes at most once. */
export async function syncCompletion(
  context: TransactionContext,
  owner: Profile,
  snapshotId: string,
): Promise<void> {
  const {transaction, now} = context;
  await lockUsers(transaction, [owner.userId]);
  const snapshot: SnapshotRow | undefined = await transaction('snapshots')
    .where('id', snapshotId)
    .forNoKeyUpdate()
    .first(
      'name',
      'day',
      'value',
      'goal',
      'completion_in_feed as isInFeed',
      'completion_pushed as isPushed',
    );
  if (!snapshot) {
    return;
  }
  const isComplete = snapshot.value >= snapshot.goal;
  if (isComplete === snapshot.isInFeed) {
    return;
  }

  await transaction('snapshots')
    .where('id', snapshotId)
    .update({completion_in_feed: isComplete, completion_pushed: true});
  if (!isComplete) {
    await transaction('feed_items').where('snapshot_id', snapshotId).delete();
    return;
  }

  const friendIds = await listFriendIds(transaction, owner.userId);
  await addFeedItems(context, friendIds, {
    type: 'completion',
    actorId: owner.userId,
    snapshotId,
  });
  const isToday = snapshot.day === getDayInTimeZone(now, owner.timeZone);
  if (isToday && !snapshot.isPushed) {
    await enqueuePush(context, {
      recipientIds: friendIds,
      actorId: owner.userId,
      snapshotId,
      title: 'Ring closed',
      body: `${owner.displayName} closed ${snapshot.name}.`,
      url: ACTIVITY_URL,
      interruptionLevel: 'passive',
    });
  }
}
