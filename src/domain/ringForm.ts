import {array, object, string, type Schema} from 'yup';
import {isWithinLength, removeControlCharacters} from '../../common/characters';
import {ALL_WEEKDAYS} from '../../common/day';
import {MAX_NAME_LENGTH, MAX_UNIT_LENGTH} from '../../common/limits';
import {formatAmountInput, parseAmount} from './amount';
import {findAmountError, type AmountRange} from './findAmountError';
import type {ClusterKind, RingFields} from './ring';

/** The Ring Editor's draft. Amounts stay text until they are saved. */
export interface RingFormValues extends Omit<
  RingFields,
  'goal' | 'step' | 'startValue'
> {
  kind: ClusterKind;
  goal: string;
  step: string;
  startValue: string;
}

/** The name of a ring or a cluster. */
export const nameSchema = string()
  .transform(removeControlCharacters)
  .required('Enter a name.')
  .test('length', `Use ${MAX_NAME_LENGTH} characters or fewer.`, (name = '') =>
    isWithinLength(name, MAX_NAME_LENGTH),
  );

const unitSchema = string()
  .transform(removeControlCharacters)
  .test('length', `Use ${MAX_UNIT_LENGTH} characters or fewer.`, (unit = '') =>
    isWithinLength(unit, MAX_UNIT_LENGTH),
  );

function createAmountSchema(
  decimalSeparator: string,
  range: AmountRange,
): Schema {
  return string().test('amount', (text = '', context) => {
    const message = findAmountError(text, decimalSeparator, range);
    return message === undefined || context.createError({message});
  });
}

/** Returns the schema of the fields that the editor shows for `kind` and `source`. */
export function createRingFormSchema(
  {kind, source}: Pick<RingFormValues, 'kind' | 'source'>,
  decimalSeparator: string,
): Schema {
  const positiveAmountSchema = createAmountSchema(decimalSeparator, 'positive');
  const baseSchema = object({
    clusterId: string().required('Create a cluster for this ring.'),
    name: nameSchema,
    unit: unitSchema,
    step: source === 'manual' ? positiveAmountSchema : string(),
  });
  return kind === 'session'
    ? baseSchema.shape({
        startValue: createAmountSchema(decimalSeparator, 'signed'),
      })
    : baseSchema.shape({
        goal: positiveAmountSchema,
        activeDays: array().min(1, 'Choose at least one day.'),
      });
}

export function convertToFormValues(
  fields: RingFields,
  decimalSeparator: string,
): RingFormValues {
  return {
    kind: fields.goal === null ? 'session' : 'daily',
    clusterId: fields.clusterId,
    name: fields.name,
    colorHex: fields.colorHex,
    unit: fields.unit,
    source: fields.source,
    goal:
      fields.goal === null
        ? ''
        : formatAmountInput(fields.goal, decimalSeparator),
    step: formatAmountInput(fields.step, decimalSeparator),
    startValue: formatAmountInput(fields.startValue, decimalSeparator),
    activeDays: fields.activeDays,
    reminderTime: fields.reminderTime,
  };
}

/** Converts validated `values`. Fields that the editor does not show get their defaults. */
export function convertToRingFields(
  {kind, ...values}: RingFormValues,
  decimalSeparator: string,
): RingFields {
  function parseValidAmount(text: string): number {
    const amount = parseAmount(text, decimalSeparator);
    if (amount === null) {
      throw new RangeError(`text must be an amount, received "${text}"`);
    }
    return amount;
  }

  const isDaily = kind === 'daily';
  return {
    ...values,
    name: removeControlCharacters(values.name),
    unit: removeControlCharacters(values.unit),
    goal: isDaily ? parseValidAmount(values.goal) : null,
    step: values.source === 'manual' ? parseValidAmount(values.step) : 1,
    startValue: isDaily ? 0 : parseValidAmount(values.startValue),
    activeDays: isDaily ? values.activeDays : ALL_WEEKDAYS,
    reminderTime: isDaily ? values.reminderTime : null,
  };
}
