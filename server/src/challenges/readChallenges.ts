import type {
  Challenge,
  ChallengesResponse,
} from '../../../common/api/challenges';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {lockAndAdvanceChallenge} from './advanceChallenge';
import {buildChallengeView} from './buildChallengeView';
import {loadChallenges, selectChallengeIds} from './challengeQueries';
import {findParticipant} from './challengeState';

const ENDED_CHALLENGE_LIMIT = 50;

/** Applies the transitions that the job has not reached yet, so that no read is stale. */
async function advanceViewerChallenges(
  server: ServerContext,
  viewerId: string,
  now: Date,
): Promise<void> {
  const dueChallenges = await selectChallengeIds(
    server.database,
    viewerId,
  ).where('next_transition_at', '<=', now);
  for (const {id} of dueChallenges) {
    await runInTransaction(server, context =>
      lockAndAdvanceChallenge(context, id),
    );
  }
}

/** Omits the challenges in which the viewer does not take part. */
async function loadChallengeViews(
  {database}: ServerContext,
  viewerId: string,
  ids: string[],
  now: Date,
): Promise<Challenge[]> {
  const challenges = await loadChallenges(database, ids, now);
  return challenges.flatMap(challenge => {
    const viewer = findParticipant(challenge, viewerId);
    return viewer ? [buildChallengeView(challenge, viewer, now)] : [];
  });
}

export async function listChallenges(
  server: ServerContext,
  viewerId: string,
): Promise<ChallengesResponse> {
  const now = server.getNow();
  await advanceViewerChallenges(server, viewerId, now);
  const openRows = await selectChallengeIds(
    server.database,
    viewerId,
  ).whereNotNull('next_transition_at');
  const endedRows = await selectChallengeIds(server.database, viewerId)
    .whereNull('next_transition_at')
    .orderByRaw('first_start_day + last_season * days desc')
    .limit(ENDED_CHALLENGE_LIMIT);

  const ids = [...openRows, ...endedRows].map(({id}) => id);
  return {challenges: await loadChallengeViews(server, viewerId, ids, now)};
}

export async function getChallenge(
  server: ServerContext,
  viewerId: string,
  id: string,
): Promise<Challenge> {
  const now = server.getNow();
  await advanceViewerChallenges(server, viewerId, now);
  const [challenge] = await loadChallengeViews(server, viewerId, [id], now);
  if (!challenge) {
    throw new ApiError('challengeNotFound');
  }
  return challenge;
}
