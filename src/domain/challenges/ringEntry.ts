import type {Challenge} from '../../../common/api/challenges';
import {ALL_WEEKDAYS} from '../../../common/day';
import {HEALTH_METRIC_DETAILS} from '../healthMetrics';
import {getNameKey} from '../import/ringNames';
import type {DailyRing, RingFields} from '../ring';

const DEFAULT_MANUAL_GOAL = 10;

export function listEligibleRings(
  {source}: Challenge,
  rings: DailyRing[],
): DailyRing[] {
  return rings.filter(ring => ring.source === source);
}

/** Returns the entered ring, else one with the challenge's name, else one with its health metric. */
export function findMatchingRing(
  challenge: Challenge,
  rings: DailyRing[],
): DailyRing | undefined {
  const {ringId, metric, source} = challenge;
  const eligibleRings = listEligibleRings(challenge, rings);
  return (
    eligibleRings.find(ring => ring.id === ringId) ??
    eligibleRings.find(ring => getNameKey(ring.name) === getNameKey(metric)) ??
    (source === 'manual' ? undefined : eligibleRings[0])
  );
}

/** Returns the fields of a new ring that tracks the challenge's metric. */
export function buildChallengeRing(
  {metric, colorHex, unit, source}: Challenge,
  clusterId: string,
): RingFields {
  return {
    clusterId,
    name: metric,
    colorHex,
    unit,
    source,
    goal:
      source === 'manual'
        ? DEFAULT_MANUAL_GOAL
        : HEALTH_METRIC_DETAILS[source].defaultGoal,
    step: 1,
    startValue: 0,
    activeDays: ALL_WEEKDAYS,
    reminderTime: null,
  };
}
