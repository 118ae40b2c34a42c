import type {InferType} from 'yup';
import {
  buildObjectSchema,
  nameSchema,
  stringSchema,
  timeZoneSchema,
} from './fields';

export interface UserSummary {
  userId: string;
  displayName: string;
}

export interface Profile extends UserSummary {
  inviteCode: string;
  pro: boolean;
  timeZone: string;
}

export const updateProfileSchema = buildObjectSchema({
  displayName: nameSchema.optional(),
  timeZone: timeZoneSchema.optional(),
});

export type UpdateProfileRequest = InferType<typeof updateProfileSchema>;

export const proTransactionSchema = buildObjectSchema({
  signedTransaction: stringSchema.required(),
});

export type ProTransactionRequest = InferType<typeof proTransactionSchema>;
