import {array, boolean, number, object, string} from 'yup';
import type {
  AnyObject,
  ArraySchema,
  ISchema,
  ObjectSchema,
  ObjectShape,
  StringSchema,
  TypeFromShape,
} from 'yup';
import {isWithinLength} from '../characters';
import {getDayInTimeZone, isDay} from '../day';
import {MAX_NAME_LENGTH, MAX_UNIT_LENGTH} from '../limits';
import {RING_SOURCES} from '../ringSource';

/** Upper bound of one day's total, which sums any number of logged amounts. */
export const MAX_DAY_VALUE = 1_000_000_000;

// Excludes UTC offsets, and non-ASCII letters that lowercase to a cached identifier.
const TIME_ZONE_PATTERN = /^[A-Za-z][\w/+-]*$/;

// Yup's default type error quotes the whole received value, so each type sets its own.
export const stringSchema = string().typeError('${path} must be a string');
export const numberSchema = number().typeError('${path} must be a number');
export const booleanSchema = boolean().typeError('${path} must be a boolean');

export function buildObjectSchema<Shape extends ObjectShape>(
  shape: Shape,
): ObjectSchema<TypeFromShape<Shape, AnyObject>> {
  return object(shape)
    .typeError('${path} must be an object')
    .required() as ObjectSchema<TypeFromShape<Shape, AnyObject>>;
}

export function buildArraySchema<Item>(
  itemSchema: ISchema<Item>,
): ArraySchema<Item[], AnyObject> {
  return array(itemSchema).typeError('${path} must be an array').required();
}

function buildTextSchema(maxLength: number): StringSchema<string> {
  return stringSchema
    .defined()
    .test(
      'maxLength',
      `\${path} must have at most ${maxLength} characters`,
      (text = '') => isWithinLength(text, maxLength),
    )
    .test(
      'noNullCharacter',
      '${path} must not contain U+0000',
      (text = '') => !text.includes('\0'),
    );
}

function isTimeZone(timeZone: string): boolean {
  try {
    getDayInTimeZone(new Date(0), timeZone);
    return TIME_ZONE_PATTERN.test(timeZone);
  } catch {
    return false;
  }
}

export const idSchema = stringSchema
  .required()
  .matches(/^[\w-]{1,64}$/, '${path} must be 1 to 64 URL-safe characters');

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).matches(
  /\S/,
  '${path} must not be blank',
);

export const unitSchema = buildTextSchema(MAX_UNIT_LENGTH);

export const colorHexSchema = stringSchema
  .required()
  .matches(/^#[0-9a-f]{6}$/i, '${path} must be a color as #RRGGBB');

export const ringSourceSchema = stringSchema.required().oneOf(RING_SOURCES);

export const dayValueSchema = numberSchema.required().min(0).max(MAX_DAY_VALUE);

export const daySchema = stringSchema
  .required()
  .test('day', '${path} must be a date as YYYY-MM-DD', isDay);

/** The output of `Date.prototype.toISOString`. */
export const instantSchema = stringSchema
  .required()
  .test(
    'instant',
    '${path} must be a time as YYYY-MM-DDTHH:mm:ss.sssZ',
    text => /^[12]/.test(text) && new Date(text).toJSON() === text,
  );

export const timeZoneSchema = stringSchema.required().test({
  name: 'timeZone',
  message: '${path} must be an IANA time zone',
  skipAbsent: true,
  test: isTimeZone,
});
