import {array, boolean, mixed, number, object, string} from 'yup';
import type {InferType} from 'yup';

export interface Completion {
  habitId: string;
  /** An instant in UTC. */
  date: string;
  /** Positive east of UTC. */
  timezoneOffsetInMinutes: number;
  amountOfCompletions: number;
  note?: unknown;
}

const UTC_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
const MAX_OFFSET_MINUTES = 24 * 60;

/** Drops the fraction: `Date.parse` is specified for three digits, and HabitKit writes up to six. */
export function parseInstant(instant: string): number {
  return Date.parse(`${instant.slice(0, 19)}Z`);
}

function isInstant(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    UTC_INSTANT_PATTERN.test(value) &&
    !Number.isNaN(parseInstant(value))
  );
}

function isCompletion(value: Partial<Completion> | null): boolean {
  return (
    typeof value?.habitId === 'string' &&
    isInstant(value.date) &&
    typeof value.timezoneOffsetInMinutes === 'number' &&
    Math.abs(value.timezoneOffsetInMinutes) <= MAX_OFFSET_MINUTES &&
    typeof value.amountOfCompletions === 'number'
  );
}

const habitSchema = object({
  id: string().required(),
  name: string().defined(),
  description: string().nullable(),
  color: string().nullable(),
  unit: string().nullable(),
  archived: boolean().nullable(),
  orderIndex: number().nullable(),
  /** A habit to quit: each completion is a lapse. */
  isInverse: boolean().nullable(),
});

const intervalSchema = object({
  habitId: string().required(),
  startDate: mixed(isInstant).required(),
  type: string().required(),
  requiredNumberOfCompletions: number().nullable(),
  requiredNumberOfCompletionsPerDay: number().nullable(),
});

export const habitKitSchema = object({
  habits: array(habitSchema).required(),
  // A schema per row is too slow for years of completions.
  completions: mixed(
    (value): value is Completion[] =>
      Array.isArray(value) && value.every(isCompletion),
  )
    .typeError('completions must be an array of completions')
    .required(),
  intervals: array(intervalSchema),
  reminders: array(object({habitId: string().nullable()})),
});

export type Habit = InferType<typeof habitSchema>;
export type Interval = InferType<typeof intervalSchema>;
