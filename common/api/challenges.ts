import type {InferType} from 'yup';
import type {Day} from '../day';
import {
  MAX_CHALLENGE_DAY_COUNT,
  MAX_CHALLENGE_PARTICIPANT_COUNT,
} from '../limits';
import type {RingSource} from '../ringSource';
import {
  booleanSchema,
  buildArraySchema,
  buildObjectSchema,
  colorHexSchema,
  daySchema,
  idSchema,
  nameSchema,
  numberSchema,
  ringSourceSchema,
  timeZoneSchema,
  unitSchema,
} from './fields';
import type {UserSummary} from './profile';

export type ChallengeStatus = 'pending' | 'active' | 'finished' | 'cancelled';

export interface Season {
  /** Starts at 1. */
  season: number;
  startDay: Day;
  endDay: Day;
}

export interface SeasonResult extends Season {
  /** Several after a tie; empty if every winner has left the challenge. */
  winnerIds: string[];
  /** Until then, a late score can change `winnerIds`. */
  closesAt: string;
}

export interface ChallengeParticipant extends UserSummary {
  status: 'invited' | 'accepted';
  /** One amount per day from the challenge's `startDay` through `endDay`; 0 without a score. */
  dailyAmounts: number[];
  total: number;
  seasonWinCount: number;
  /** When the server last received this participant's scores. */
  lastUpdatedAt: string | null;
}

/**
 * A challenge as one viewer sees it. `status`, `season`, `startDay` and `endDay`
 * follow the viewer's current day. The last season stays `active` after its
 * `endDay` until that day has ended for every participant.
 */
export interface Challenge extends Season {
  id: string;
  /** `null` once the creator has left. */
  creatorId: string | null;
  /** The name of the creator's ring. */
  metric: string;
  source: RingSource;
  unit: string;
  colorHex: string;
  days: number;
  /** The `startDay` of season 1. */
  firstStartDay: Day;
  recurring: boolean;
  /** `null` while `recurring`. */
  lastSeason: number | null;
  status: ChallengeStatus;
  /** The winners of `season`; empty until its result is published. */
  winnerIds: string[];
  /** Includes the viewer. Ordered by descending `total`. */
  participants: ChallengeParticipant[];
  /** The ten latest published results, newest first. */
  results: SeasonResult[];
  /** The viewer's entered ring; `null` while the viewer is only invited. */
  ringId: string | null;
}

export interface ChallengesResponse {
  /** All pending and active challenges and the 50 latest others, newest first. */
  challenges: Challenge[];
}

export const createChallengeSchema = buildObjectSchema({
  id: idSchema,
  friendIds: buildArraySchema(idSchema)
    .min(1)
    .max(MAX_CHALLENGE_PARTICIPANT_COUNT - 1)
    .test(
      'unique',
      '${path} must not repeat an id',
      ids => new Set(ids).size === ids.length,
    ),
  ringId: idSchema,
  metric: nameSchema,
  source: ringSourceSchema,
  unit: unitSchema,
  colorHex: colorHexSchema,
  days: numberSchema.required().integer().min(1).max(MAX_CHALLENGE_DAY_COUNT),
  startDay: daySchema,
  recurring: booleanSchema.required(),
  timeZone: timeZoneSchema,
});

export type CreateChallengeRequest = InferType<typeof createChallengeSchema>;

export const acceptChallengeSchema = buildObjectSchema({
  ringId: idSchema,
  /** The source of that ring, which must equal the challenge's. */
  source: ringSourceSchema,
  timeZone: timeZoneSchema,
});

export type AcceptChallengeRequest = InferType<typeof acceptChallengeSchema>;
