import type {ServerContext, TransactionContext} from '../context';
import {queryRows} from '../database';
import {enqueueJobs} from '../jobs/jobQueue';
import type {JobData} from '../jobs/jobQueue';
import type {Push, PushContent} from './PushSender';

interface PushRequest extends PushContent {
  recipientIds: string[];
  /** The user whom the text names. Deleting that account cancels the push. */
  actorId: string | null;
  /** The snapshot that the text names. Unsharing its ring cancels the push. */
  snapshotId?: string;
}

/** Enqueues one delivery for each device of each recipient. */
export async function enqueuePush(
  context: TransactionContext,
  request: PushRequest,
): Promise<void> {
  const messages = await queryRows<JobData['deliverPush']>(
    context.transaction,
    `insert into push_messages
       (device_token, actor_id, snapshot_id, title, body, url, interruption_level, created_at)
     select token, :actorId, :snapshotId, :title, :body, :url, :interruptionLevel, :now
     from device_tokens
     join auth_sessions on token_hash = auth_token_hash
     where user_id = any(:recipientIds)
     returning id as "pushMessageId"`,
    {snapshotId: null, ...request, now: context.now},
  );
  await enqueueJobs(context, 'deliverPush', messages);
}

/** Cancels the undelivered pushes from any of `userIds` to any other. */
export async function cancelPushesBetween(
  {transaction}: TransactionContext,
  userIds: string[],
): Promise<void> {
  const deviceTokens = transaction('device_tokens')
    .join('auth_sessions', 'token_hash', 'auth_token_hash')
    .whereIn('user_id', userIds)
    .select('token');
  await transaction('push_messages')
    .whereIn('actor_id', userIds)
    .whereIn('device_token', deviceTokens)
    .delete();
}

export async function deliverPush(
  {database, pushSender, logger}: ServerContext,
  {pushMessageId}: JobData['deliverPush'],
): Promise<void> {
  const push: Push | undefined = await database('push_messages')
    .join('device_tokens', 'token', 'device_token')
    .where('id', pushMessageId)
    .first(
      'token as deviceToken',
      'environment',
      'title',
      'body',
      'url',
      'interruption_level as interruptionLevel',
    );
  if (!push) {
    return;
  }

  const result = await pushSender.sendPush(push);
  if (result.status === 'unregistered') {
    // A later registration means that the app was installed again.
    await database('device_tokens')
      .where('token', push.deviceToken)
      .where('registered_at', '<=', result.unregisteredAt)
      .delete();
  } else if (result.status === 'refused') {
    logger.warn({reason: result.reason}, 'APNs refused a push');
  }
  await database('push_messages').where('id', pushMessageId).delete();
}
