export const DEEP_LINK_PREFIX = 'circlet://';

export const HISTORY_URL = `${DEEP_LINK_PREFIX}history`;
export const FRIENDS_URL = `${DEEP_LINK_PREFIX}friends?section=friends`;
export const ACTIVITY_URL = `${DEEP_LINK_PREFIX}friends?section=activity`;

export function buildRingUrl(ringId: string): string {
  return `${DEEP_LINK_PREFIX}rings/${ringId}`;
}

export function buildChallengeUrl(challengeId: string): string {
  return `${DEEP_LINK_PREFIX}challenges/${challengeId}`;
}
