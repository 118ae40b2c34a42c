import type {InferType} from 'yup';
import {buildObjectSchema, stringSchema} from './fields';

export const deviceTokenSchema = buildObjectSchema({
  token: stringSchema
    .required()
    .matches(
      /^[0-9a-f]{2,400}$/,
      '${path} must be 2 to 400 lowercase hexadecimal digits',
    ),
  environment: stringSchema
    .required()
    .oneOf(['sandbox', 'production'] as const),
});

export type DeviceTokenRequest = InferType<typeof deviceTokenSchema>;
