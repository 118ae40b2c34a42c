import type {InferType} from 'yup';
import {buildObjectSchema, stringSchema, timeZoneSchema} from './fields';
import type {Profile} from './profile';

export interface NonceResponse {
  /** Valid for one sign-in within ten minutes. */
  nonce: string;
}

export const signInSchema = buildObjectSchema({
  identityToken: stringSchema.required(),
  authorizationCode: stringSchema.required(),
  /** The nonce as the server issued it, not its hash. */
  nonce: stringSchema.required(),
  /** Names a new account. The server truncates it to the name limit. */
  fullName: stringSchema.defined().nullable(),
  timeZone: timeZoneSchema,
});

export type SignInRequest = InferType<typeof signInSchema>;

export interface SignInResponse {
  token: string;
  profile: Profile;
}
