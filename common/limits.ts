export const MAX_NAME_LENGTH = 30;
export const MAX_UNIT_LENGTH = 12;

/** Upper bound of a goal, a step, one logged amount and a start value's magnitude. */
export const MAX_AMOUNT = 100_000;

export const FREE_CLUSTER_LIMIT = 1;
export const FREE_RING_LIMIT = 5;
export const FREE_FRIEND_LIMIT = 3;
export const FREE_HISTORY_DAY_COUNT = 30;

export const DAILY_NUDGE_LIMIT = 3;
export const MAX_CHALLENGE_DAY_COUNT = 30;
export const MAX_CHALLENGE_PARTICIPANT_COUNT = 10;
