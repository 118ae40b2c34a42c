import type {Action} from '@reduxjs/toolkit';
import type {Challenge, Season} from '../../../common/api/challenges';
import {listOpenSeasons} from '../../domain/challenges/schedule';
import type {Ring} from '../../domain/ring';
import {api} from '../../services/api';
import {responseReceived} from '../../services/cacheResponse';
import {acceptChallengeRequest} from '../../services/challenges.api';
import {matchesDefinition} from '../../services/queuedRequest';
import {buildSeasonKey, uploadScoresRequest} from '../../services/scores.api';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {accountDataCleared} from '../account/accountSlice';
import {hasLocalDayChanged} from '../clock/hasLocalDayChanged';
import {selectRing} from '../rings/ringSelectors';
import {ringDataLoaded, ringValuesLoaded} from '../rings/ringsSlice';
import type {ListenerContext, RootState} from '../storeTypes';
import {onResumeAfterEarlyUpload} from '../syncQueue/onResumeAfterEarlyUpload';
import {selectQueuedRequests} from '../syncQueue/syncQueueSelectors';
import {requestQueued} from '../syncQueue/syncQueueSlice';
import {enqueueRequest} from '../syncQueue/syncQueueThunks';
import {showWriteError} from '../toast/showWriteError';
import {selectChallenge, selectChallenges} from './challengeSelectors';
import {loadSeasonScores} from './loadSeasonScores';

/** Returns the JSON of each unsent upload's scores, by season key. */
function indexUnsentScores(state: RootState): Map<string, string> {
  return new Map(
    selectQueuedRequests(state)
      .filter(request => matchesDefinition(request, uploadScoresRequest))
      .map(({argument: {challengeId, season, scores}}) => [
        buildSeasonKey(challengeId, season),
        JSON.stringify(scores),
      ]),
  );
}

/** `ringDataLoaded` follows a new day, a health refresh and an import. */
function canChangeAnyScore(action: Action): boolean {
  return (
    ringDataLoaded.match(action) ||
    (responseReceived.match(action) && action.payload.tag === 'Challenges') ||
    (requestQueued.match(action) &&
      matchesDefinition(action.payload, acceptChallengeRequest))
  );
}

/** Keeps the server's scores equal to the day totals of the entered rings. */
export function startChallengeListeners(
  context: ListenerContext,
): Unsubscribe[] {
  const {dispatch, getState, services, startListening} = context;
  // Sent scores are not persisted, so each launch queues the open ones again.
  const scoresJsonBySeasonKey = indexUnsentScores(getState());

  async function synchronizeSeason(
    {id: challengeId, metric}: Challenge,
    ring: Ring,
    season: Season,
  ): Promise<void> {
    const scores = await dispatch(loadSeasonScores(ring, season));
    const seasonKey = buildSeasonKey(challengeId, season.season);
    const scoresJson = JSON.stringify(scores);
    const previousJson = scoresJsonBySeasonKey.get(seasonKey);
    // The user may have left the challenge or signed out during the read.
    const isEntered =
      selectChallenge(getState(), challengeId)?.ringId === ring.id;
    if (!isEntered || scoresJson === previousJson) {
      return;
    }
    scoresJsonBySeasonKey.set(seasonKey, scoresJson);
    if (scores.length > 0) {
      dispatch(
        enqueueRequest(uploadScoresRequest, {
          challengeId,
          metric,
          season: season.season,
          scores,
          isChange: previousJson !== undefined,
        }),
      );
    }
  }

  function synchronizeChallenge(challenge: Challenge): void {
    const ring = challenge.ringId && selectRing(getState(), challenge.ringId);
    // The entered ring may be on another phone.
    if (!ring) {
      return;
    }
    const now = services.clock.getLocalTime();
    for (const season of listOpenSeasons(challenge, now)) {
      synchronizeSeason(challenge, ring, season).catch(error =>
        dispatch(showWriteError(error)),
      );
    }
  }

  function synchronizeAllChallenges(): void {
    selectChallenges(getState())?.forEach(synchronizeChallenge);
  }

  startListening({
    predicate: canChangeAnyScore,
    effect: synchronizeAllChallenges,
  });
  startListening({
    actionCreator: ringValuesLoaded,
    effect: ({payload: {progressByRingId}}) =>
      selectChallenges(getState())
        ?.filter(({ringId}) => ringId !== null && ringId in progressByRingId)
        .forEach(synchronizeChallenge),
  });
  startListening({
    // A challenge starts, ends or enters its next season with the day.
    predicate: (_action, state, previousState) =>
      hasLocalDayChanged(state, previousState),
    effect: () => {
      dispatch(api.util.invalidateTags(['Challenges']));
    },
  });
  startListening({
    actionCreator: accountDataCleared,
    effect: () => scoresJsonBySeasonKey.clear(),
  });

  synchronizeAllChallenges();
  return onResumeAfterEarlyUpload(context, uploadScoresRequest, () => {
    scoresJsonBySeasonKey.clear();
    synchronizeAllChallenges();
  });
}
