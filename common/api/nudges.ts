import type {InferType} from 'yup';
import {buildObjectSchema, idSchema} from './fields';

export const sendNudgeSchema = buildObjectSchema({
  id: idSchema,
  toId: idSchema,
  /** One of the recipient's shared rings, or `null` for a general nudge. */
  ringId: idSchema.nullable(),
});

export type SendNudgeRequest = InferType<typeof sendNudgeSchema>;
