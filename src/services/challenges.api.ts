import type {
  AcceptChallengeRequest,
  ChallengesResponse,
  CreateChallengeRequest,
} from '../../common/api/challenges';
import {api} from './api';
import {cacheResponse} from './cacheResponse';
import type {RequestDefinition} from './queuedRequest';

export type NewChallenge = Omit<CreateChallengeRequest, 'timeZone'>;

export interface ChallengeEntry extends Omit<
  AcceptChallengeRequest,
  'timeZone'
> {
  challengeId: string;
}

export const challengesApi = api.injectEndpoints({
  endpoints: build => ({
    getChallenges: build.query<ChallengesResponse, void>({
      query: () => '/challenges',
      providesTags: ['Challenges'],
      onQueryStarted: (_argument, lifecycle) =>
        cacheResponse('Challenges', lifecycle),
    }),
  }),
});

export const {useGetChallengesQuery} = challengesApi;

export const createChallengeRequest: RequestDefinition<NewChallenge> = {
  kind: 'createChallenge',
  build: (challenge, {timeZone}) => ({
    method: 'POST',
    url: '/challenges',
    body: {...challenge, timeZone} satisfies CreateChallengeRequest,
    failureMessage: `Couldn’t create the ${challenge.metric} challenge.`,
    invalidatesTags: ['Challenges'],
  }),
};

/** Also replaces the entered ring of an accepted challenge. */
export const acceptChallengeRequest: RequestDefinition<ChallengeEntry> = {
  kind: 'acceptChallenge',
  build: ({challengeId, ringId, source}, {timeZone}) => ({
    method: 'POST',
    url: `/challenges/${challengeId}/accept`,
    body: {ringId, source, timeZone} satisfies AcceptChallengeRequest,
    failureMessage: 'Couldn’t join the challenge.',
    invalidatesTags: ['Challenges'],
  }),
};

/** Also declines an invitation. */
export const leaveChallengeRequest: RequestDefinition<{challengeId: string}> = {
  kind: 'leaveChallenge',
  build: ({challengeId}) => ({
    method: 'POST',
    url: `/challenges/${challengeId}/leave`,
    failureMessage: 'Couldn’t leave the challenge.',
    coalescingKey: challengeId,
    invalidatesTags: ['Challenges', 'Feed'],
  }),
};

export const stopRecurrenceRequest: RequestDefinition<{challengeId: string}> = {
  kind: 'stopRecurrence',
  build: ({challengeId}) => ({
    method: 'POST',
    url: `/challenges/${challengeId}/stop-recurrence`,
    failureMessage: 'Couldn’t stop the challenge from repeating.',
    coalescingKey: challengeId,
    invalidatesTags: ['Challenges'],
  }),
};
