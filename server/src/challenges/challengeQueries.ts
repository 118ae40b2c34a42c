import type {Knex} from 'knex';
import {queryRows} from '../database';
import {ApiError} from '../http/ApiError';
import {getFirstScoreDay} from './challengeState';
import type {
  ChallengeState,
  ParticipantState,
  ResultState,
  ScoreState,
} from './challengeState';

type ChildRow<Row> = Row & {challengeId: string};

const LATEST_RESULT_COUNT = 10;

const CHALLENGES_SQL = `
  select id, creator_id as "creatorId", metric, source, unit, color_hex as "colorHex",
    days, first_start_day as "firstStartDay", last_season as "lastSeason", status
  from challenges
  where id = any(:ids)
  order by created_at desc, id`;

const PARTICIPANTS_SQL = `
  select challenge_id as "challengeId", user_id as "userId",
    display_name as "displayName", time_zone as "timeZone", status,
    ring_id as "ringId", last_updated_at as "lastUpdatedAt", (
      select cast(count(*) as integer) from challenge_results
      where challenge_id = participant.challenge_id and participant.user_id = any(winner_ids)
    ) as "seasonWinCount"
  from challenge_participants as participant
  join users on users.id = user_id
  where challenge_id = any(:ids) and status <> 'left'
  order by lower(display_name), user_id`;

const RESULTS_SQL = `
  select result.*
  from unnest(cast(:ids as text[])) as challenge (id),
  lateral (
    select challenge_id as "challengeId", season, winner_ids as "winnerIds",
      closes_at as "closesAt"
    from challenge_results
    where challenge_id = challenge.id
    order by season desc
    limit ${LATEST_RESULT_COUNT}
  ) as result
  order by season desc`;

const SCORES_SQL = `
  select challenge_id as "challengeId", user_id as "userId", day, amount
  from unnest(cast(:ids as text[]), cast(:firstDays as date[])) as challenge (id, first_day)
  join challenge_scores on challenge_id = challenge.id and day >= challenge.first_day`;

/** Builds a query for the ids of the challenges that the user has accepted or is invited to. */
export function selectChallengeIds(
  database: Knex,
  userId: string,
): Knex.QueryBuilder<Record<string, unknown>, {id: string}[]> {
  return database('challenges')
    .join('challenge_participants', 'challenge_id', 'challenges.id')
    .where('user_id', userId)
    .whereNot('challenge_participants.status', 'left')
    .select('id');
}

/** Builds a query for the challenges that every participant has left. */
export function selectEmptyChallenges(database: Knex): Knex.QueryBuilder {
  return database('challenges').whereNotExists(
    database('challenge_participants')
      .where('challenge_id', database.ref('challenges.id'))
      .whereNot('status', 'left'),
  );
}

/** Loads any number of challenges, newest first, in four queries. */
export async function loadChallenges(
  database: Knex,
  ids: string[],
  now: Date,
): Promise<ChallengeState[]> {
  const rows = await queryRows<
    Omit<ChallengeState, 'participants' | 'results' | 'scores'>
  >(database, CHALLENGES_SQL, {ids});
  const participants = await queryRows<ChildRow<ParticipantState>>(
    database,
    PARTICIPANTS_SQL,
    {ids},
  );
  const results = await queryRows<ChildRow<ResultState>>(
    database,
    RESULTS_SQL,
    {ids},
  );
  const challenges = rows.map(row => ({
    ...row,
    participants: participants.filter(
      ({challengeId}) => challengeId === row.id,
    ),
    results: results.filter(({challengeId}) => challengeId === row.id),
  }));

  const scores = await queryRows<ChildRow<ScoreState>>(database, SCORES_SQL, {
    ids: challenges.map(challenge => challenge.id),
    firstDays: challenges.map(challenge => getFirstScoreDay(challenge, now)),
  });
  return challenges.map(challenge => ({
    ...challenge,
    scores: scores.filter(({challengeId}) => challengeId === challenge.id),
  }));
}

export async function loadChallenge(
  database: Knex,
  id: string,
  now: Date,
): Promise<ChallengeState> {
  const [challenge] = await loadChallenges(database, [id], now);
  if (!challenge) {
    throw new ApiError('challengeNotFound');
  }
  return challenge;
}
