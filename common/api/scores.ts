import type {InferType} from 'yup';
import {MAX_CHALLENGE_DAY_COUNT} from '../limits';
import {
  buildArraySchema,
  buildObjectSchema,
  daySchema,
  dayValueSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from './fields';

const dayScoreSchema = buildObjectSchema({
  day: daySchema,
  /** The absolute total of that local day. */
  amount: dayValueSchema,
});

export type DayScore = InferType<typeof dayScoreSchema>;

/** The server stores all of the scores or none, so send one request per season. */
export const uploadScoresSchema = buildObjectSchema({
  challengeId: idSchema,
  scores: buildArraySchema(dayScoreSchema)
    .min(1)
    .max(MAX_CHALLENGE_DAY_COUNT)
    .test(
      'unique',
      '${path} must not repeat a day',
      // Yup runs this before it validates the items, so an item can be null.
      scores => new Set(scores.map(score => score?.day)).size === scores.length,
    ),
  timeZone: timeZoneSchema,
  /** The device's time when it queued the write. It orders retries. */
  recordedAt: instantSchema,
});

export type UploadScoresRequest = InferType<typeof uploadScoresSchema>;
