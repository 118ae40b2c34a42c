import type {Knex} from 'knex';
import type {FeedItem, FeedResponse} from '../../../common/api/feed';
import {queryRows} from '../database';

const PAGE_SIZE = 30;
const MAX_BIGINT = '9223372036854775807';

const ACTOR_SQL = `(
  select json_build_object('userId', id, 'displayName', display_name)
  from users where id = item.actor_id
)`;

// Each branch builds the `FeedPayloads` member of its type from the current rows.
const FEED_PAGE_SQL = `
  select id, created_at as at, type, case type
    when 'friendAccepted' then json_build_object('user', ${ACTOR_SQL})
    when 'nudge' then json_build_object('user', ${ACTOR_SQL}, 'ring', (
      select json_build_object('ringId', ring_id, 'name', name)
      from nudges join snapshots using (ring_id)
      where nudges.id = item.nudge_id and owner_id = item.user_id
      order by day desc limit 1
    ))
    when 'completion' then (
      select json_build_object(
        'user', ${ACTOR_SQL}, 'ringName', name, 'colorHex', color_hex,
        'unit', unit, 'day', day, 'value', value
      )
      from snapshots where id = item.snapshot_id
    )
    when 'challengeResult' then (
      select json_build_object(
        'challengeId', challenge_id, 'metric', metric, 'season', season,
        'winners', array(
          select json_build_object('userId', id, 'displayName', display_name)
          from users where id = any(winner_ids) order by display_name
        )
      )
      from challenge_results join challenges on challenges.id = challenge_id
      where challenge_id = item.challenge_id and season = item.season
    )
  end as payload
  from feed_items as item
  where user_id = :userId and id < :cursor
  order by id desc
  limit :limit`;

export async function getFeedPage(
  database: Knex,
  userId: string,
  cursor = MAX_BIGINT,
): Promise<FeedResponse> {
  // The extra row tells whether another page exists.
  const rows = await queryRows<Omit<FeedItem, 'at'> & {at: Date}>(
    database,
    FEED_PAGE_SQL,
    {userId, cursor, limit: PAGE_SIZE + 1},
  );
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(row => ({...row, at: row.at.toISOString()}) as FeedItem);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > PAGE_SIZE ? lastItem.id : null,
  };
}
