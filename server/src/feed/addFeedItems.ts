import type {TransactionContext} from '../context';

type FeedSubject =
  | {type: 'nudge'; actorId: string; nudgeId: string}
  | {type: 'completion'; actorId: string; snapshotId: string}
  | {type: 'challengeResult'; challengeId: string; season: number}
  | {type: 'friendAccepted'; actorId: string};

const EMPTY_REFERENCES = {
  actorId: null,
  nudgeId: null,
  snapshotId: null,
  challengeId: null,
  season: null,
};

export async function addFeedItems(
  {transaction, now}: TransactionContext,
  userIds: string[],
  subject: FeedSubject,
): Promise<void> {
  await transaction.raw(
    `insert into feed_items
       (user_id, type, actor_id, nudge_id, snapshot_id, challenge_id, season, created_at)
     select id, :type, :actorId, :nudgeId, :snapshotId, :challengeId, :season, :now
     from users
     where id = any(:userIds)`,
    {...EMPTY_REFERENCES, ...subject, userIds, now},
  );
}
