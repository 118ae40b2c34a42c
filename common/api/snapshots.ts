import type {InferType} from 'yup';
import type {Day} from '../day';
import {MAX_AMOUNT} from '../limits';
import {
  booleanSchema,
  buildArraySchema,
  buildObjectSchema,
  colorHexSchema,
  daySchema,
  dayValueSchema,
  idSchema,
  instantSchema,
  nameSchema,
  numberSchema,
  timeZoneSchema,
  unitSchema,
} from './fields';

export interface SharedRingSnapshot {
  ringId: string;
  name: string;
  colorHex: string;
  unit: string;
  day: Day;
  value: number;
  goal: number;
  /** False on an off-day or a rest day. */
  active: boolean;
}

export const putSnapshotSchema = buildObjectSchema({
  ringId: idSchema,
  name: nameSchema,
  colorHex: colorHexSchema,
  unit: unitSchema,
  day: daySchema,
  value: dayValueSchema,
  goal: numberSchema.required().moreThan(0).max(MAX_AMOUNT),
  active: booleanSchema.required(),
  timeZone: timeZoneSchema,
  /** The device's time when it queued the write. It orders retries. */
  recordedAt: instantSchema,
});

export type PutSnapshotRequest = InferType<typeof putSnapshotSchema>;

export const sharedRingsSchema = buildObjectSchema({
  ringIds: buildArraySchema(idSchema),
  /** A snapshot of an unlisted ring that was recorded before this is ignored. */
  recordedAt: instantSchema,
});

export type SharedRingsRequest = InferType<typeof sharedRingsSchema>;
