import {
  addDays,
  ALL_WEEKDAYS,
  getEarlierDay,
  type Day,
} from '../../../common/day';
import {HEALTH_METRIC_DETAILS} from '../healthMetrics';
import type {RingFields} from '../ring';
import type {ImportedRing} from './importTypes';

const MIN_STEPS_PER_GOAL = 5;

/** Returns `ring` with one daily `goal` for its whole history. */
export function applyGoal(
  ring: ImportedRing,
  goal: number,
  today: Day,
): ImportedRing {
  const effectiveDay = ring.dayRange?.startDay ?? today;
  return {...ring, revisions: [{effectiveDay, goal, activeDays: ALL_WEEKDAYS}]};
}

/** Returns the first inactive day of a ring that the other app had archived. */
export function getArchiveDay({dayRange}: ImportedRing, today: Day): Day {
  return dayRange ? getEarlierDay(addDays(dayRange.endDay, 1), today) : today;
}

/** No format has a step, so this picks a power of ten: 1 for a goal of 8, 100 for 2,000. */
function computeStep(goal: number): number {
  const digitCount = String(Math.floor(goal / MIN_STEPS_PER_GOAL)).length;
  return Math.min(10 ** (digitCount - 1), goal);
}

/** Returns the fields of a new ring for `ring`, which must have a goal. */
export function buildRingFields(
  ring: ImportedRing,
  clusterId: string,
): RingFields {
  const {name, colorHex, source} = ring;
  const revision = ring.revisions.at(-1);
  if (revision === undefined) {
    throw new Error(`Imported ring ${name} has no goal`);
  }
  return {
    clusterId,
    name,
    colorHex,
    unit: source === 'manual' ? ring.unit : HEALTH_METRIC_DETAILS[source].unit,
    source,
    goal: revision.goal,
    step: computeStep(revision.goal),
    startValue: 0,
    activeDays: revision.activeDays,
    reminderTime: null,
  };
}
