import {array, number, object, string, type Schema} from 'yup';
import {getStartDayBounds} from '../../../common/api/challengeRules';
import type {Challenge} from '../../../common/api/challenges';
import type {Day} from '../../../common/day';
import {
  MAX_CHALLENGE_DAY_COUNT,
  MAX_CHALLENGE_PARTICIPANT_COUNT,
} from '../../../common/limits';
import type {DailyRing} from '../ring';
import {findMatchingRing} from './ringEntry';

export interface ChallengeFormValues {
  friendIds: string[];
  /** Empty until a ring is selected. */
  ringId: string;
  days: number;
  startDay: Day;
  recurring: boolean;
}

/** What the form offers. */
interface ChallengeFormOptions {
  friendIds: string[];
  rings: DailyRing[];
  today: Day;
}

export const MAX_INVITEE_COUNT = MAX_CHALLENGE_PARTICIPANT_COUNT - 1;

const DEFAULT_DAY_COUNT = 7;
const RING_ERROR_MESSAGE = 'Choose a ring.';
const LENGTH_ERROR_MESSAGE = `Choose 1 to ${MAX_CHALLENGE_DAY_COUNT} days.`;

export function createChallengeFormSchema({
  rings,
  today,
}: ChallengeFormOptions): Schema {
  const bounds = getStartDayBounds(today);
  const ringIds = rings.map(ring => ring.id);
  return object({
    friendIds: array()
      .min(1, 'Choose at least one friend.')
      .max(MAX_INVITEE_COUNT, `Choose up to ${MAX_INVITEE_COUNT} friends.`),
    ringId: string()
      .required(RING_ERROR_MESSAGE)
      .oneOf(ringIds, RING_ERROR_MESSAGE),
    days: number()
      .min(1, LENGTH_ERROR_MESSAGE)
      .max(MAX_CHALLENGE_DAY_COUNT, LENGTH_ERROR_MESSAGE),
    startDay: string().test(
      'range',
      'Pick a date between tomorrow and a year from now.',
      (day = '') => day >= bounds.startDay && day <= bounds.endDay,
    ),
  });
}

/** Preselects `friendId`, and any option that has no alternative. */
export function buildDefaultValues(
  {friendIds, rings, today}: ChallengeFormOptions,
  friendId?: string,
): ChallengeFormValues {
  const onlyRing = rings.length === 1 ? rings[0] : undefined;
  return {
    friendIds: friendIds.filter(
      id => id === friendId || friendIds.length === 1,
    ),
    ringId: onlyRing?.id ?? '',
    days: DEFAULT_DAY_COUNT,
    startDay: getStartDayBounds(today).startDay,
    recurring: false,
  };
}

/** Repeats `challenge` from tomorrow, with those of its participants who are friends. */
export function buildRematchValues(
  options: ChallengeFormOptions,
  challenge: Challenge,
): ChallengeFormValues {
  const participantIds = challenge.participants.map(({userId}) => userId);
  return {
    ...buildDefaultValues(options),
    friendIds: options.friendIds.filter(id => participantIds.includes(id)),
    ringId: findMatchingRing(challenge, options.rings)?.id ?? '',
    days: challenge.days,
  };
}
