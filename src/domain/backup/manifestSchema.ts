import {array, boolean, mixed, number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {
  colorHexSchema,
  daySchema,
  ringSourceSchema,
} from '../../../common/api/fields';
import {ALL_WEEKDAYS, isDay, type Day} from '../../../common/day';
import {MAX_AMOUNT} from '../../../common/limits';
import {DEVICES} from '../ringEvent';
import type {BackupManifest} from './backupTypes';

const positiveAmountSchema = number().required().positive().max(MAX_AMOUNT);
const orderSchema = number()
  .required()
  .integer()
  .min(0)
  .max(Number.MAX_SAFE_INTEGER);
const weekdaysSchema = array(
  number().required().oneOf(ALL_WEEKDAYS),
).required();

const clusterSchema = object({
  id: string().required(),
  name: string().required(),
  kind: string()
    .required()
    .oneOf(['daily', 'session'] as const),
  order: orderSchema,
  createdAt: string().required(),
  celebratedDays: mixed(
    (days): days is Day[] =>
      Array.isArray(days) &&
      days.every(day => typeof day === 'string' && isDay(day)),
  ).required(),
});

const ringSchema = object({
  id: string().required(),
  clusterId: string().required(),
  name: string().required(),
  colorHex: colorHexSchema,
  unit: string().defined(),
  source: ringSourceSchema,
  goal: positiveAmountSchema.nullable(),
  step: positiveAmountSchema,
  startValue: number().required().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  activeDays: weekdaysSchema,
  reminderTime: string()
    .defined()
    .nullable()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/),
  archived: boolean().required(),
  order: orderSchema,
  createdDay: daySchema,
  revisions: array(
    object({
      effectiveDay: daySchema,
      goal: positiveAmountSchema,
      activeDays: weekdaysSchema,
    }),
  ).required(),
  badges: array(
    object({
      milestone: positiveAmountSchema.integer(),
      announced: boolean().required(),
    }),
  ).required(),
  healthRefreshDay: string()
    .defined()
    .nullable()
    .test('day', day => day === null || isDay(day)),
});

export const versionSchema = object({
  version: number().required().integer().positive(),
});

export const manifestSchema: ObjectSchema<BackupManifest> = object({
  createdDay: daySchema,
  // Restored settings are merged into the store, which also holds the Pro status.
  settings: object({weeklySummary: boolean().required()})
    .required()
    .noUnknown(),
  clusters: array(clusterSchema).required(),
  rings: array(ringSchema).required(),
  processedEvents: array(
    object({
      id: string().required(),
      device: string().required().oneOf(DEVICES),
    }),
  ).required(),
});
