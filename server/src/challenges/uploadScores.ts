import type {Profile} from '../../../common/api/profile';
import type {UploadScoresRequest} from '../../../common/api/scores';
import {getSeasonNumber} from '../../../common/api/seasons';
import {roundAmount} from '../../../common/roundAmount';
import {updateTimeZone} from '../accounts/updateTimeZone';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {ApiError} from '../http/ApiError';
import {getLatestDeviceTime, hasDayStarted} from '../time';
import {lockAndAdvanceChallenge} from './advanceChallenge';
import {loadChallenge} from './challengeQueries';
import {findParticipant} from './challengeState';
import type {ChallengeState} from './challengeState';
import {hasSeason, isSeasonOpen} from './lifeCycle';
import {reviseResults} from './results';

// The `where` ignores a write older than the stored one. A stored time in the future
// comes from a wrong device clock, and blocks nothing.
const UPSERT_SCORES_SQL = `
  insert into challenge_scores (challenge_id, user_id, day, amount, recorded_at)
  select :challengeId, :userId, day, amount, :recordedAt
  from unnest(cast(:days as date[]), cast(:amounts as float8[])) as score (day, amount)
  on conflict (challenge_id, day, user_id) do update set
    amount = excluded.amount,
    recorded_at = excluded.recorded_at
  where challenge_scores.recorded_at <= excluded.recorded_at
    or challenge_scores.recorded_at > :latestDeviceTime`;

function validateScoreDays(
  challenge: ChallengeState,
  {scores, timeZone}: UploadScoresRequest,
  now: Date,
): void {
  for (const {day} of scores) {
    const season = getSeasonNumber(challenge, day);
    if (!hasSeason(challenge, season)) {
      throw new ApiError('dayOutsideChallenge');
    }
    if (!hasDayStarted(day, timeZone, now)) {
      throw new ApiError('dayNotStarted');
    }
    if (!isSeasonOpen(challenge, season, now)) {
      throw new ApiError('seasonClosed');
    }
  }
}

async function storeScores(
  {transaction, now}: TransactionContext,
  userId: string,
  {challengeId, scores, recordedAt}: UploadScoresRequest,
): Promise<void> {
  await transaction.raw(UPSERT_SCORES_SQL, {
    challengeId,
    userId,
    recordedAt,
    days: scores.map(score => score.day),
    amounts: scores.map(score => roundAmount(score.amount)),
    latestDeviceTime: getLatestDeviceTime(now),
  });
  await transaction('challenge_participants')
    .where({challenge_id: challengeId, user_id: userId})
    .update({last_updated_at: now});
}

export async function uploadScores(
  server: ServerContext,
  user: Profile,
  request: UploadScoresRequest,
): Promise<void> {
  await runInTransaction(server, async context => {
    const {transaction, now} = context;
    const {challengeId} = request;
    await updateTimeZone(context, user, request);
    await lockAndAdvanceChallenge(context, challengeId);
    const challenge = await loadChallenge(transaction, challengeId, now);
    if (findParticipant(challenge, user.userId)?.status !== 'accepted') {
      throw new ApiError('challengeNotFound');
    }
    validateScoreDays(challenge, request, now);

    await storeScores(context, user.userId, request);
    if (challenge.results.some(({closesAt}) => now < closesAt)) {
      const updatedChallenge = await loadChallenge(
        transaction,
        challengeId,
        now,
      );
      await reviseResults(context, challenge, updatedChallenge);
    }
  });
}
