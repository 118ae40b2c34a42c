import type {AnyObjectSchema, InferType} from 'yup';
import {idSchema} from '../../../common/api/fields';
import {ApiError} from './ApiError';

/** Validates a body or a query without coercion, and drops the keys that `schema` lacks. */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (typeof input !== 'object' || Array.isArray(input)) {
    throw new ApiError('invalidRequest', 'body must be a JSON object');
  }
  const entries = Object.entries(schema.validateSync(input, {strict: true}));
  // Yup's `stripUnknown` has no effect in strict mode.
  return Object.fromEntries(
    entries.filter(([key]) => Object.hasOwn(schema.fields, key)),
  );
}

export function validatePathId(id: unknown): string {
  return idSchema.label('id').validateSync(id, {strict: true});
}
