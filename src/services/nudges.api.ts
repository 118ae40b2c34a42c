import type {SendNudgeRequest} from '../../common/api/nudges';
import type {RequestDefinition} from './queuedRequest';

const NUDGE_LIFETIME_MS = 60 * 60 * 1000;

export const sendNudgeRequest: RequestDefinition<SendNudgeRequest> = {
  kind: 'sendNudge',
  build: body => ({
    method: 'POST',
    url: '/nudges',
    body,
    failureMessage: 'Couldn’t send your nudge.',
    invalidatesTags: ['Friends'],
    expiry: {
      lifetimeMs: NUDGE_LIFETIME_MS,
      message: 'Your nudge expired before it could be sent.',
    },
  }),
};
