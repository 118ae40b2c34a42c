import {addDays, getWeekday, listDays} from '../../common/day';
import type {Day} from '../../common/day';
import {roundAmount} from '../../common/roundAmount';
import type {LocalTime} from '../../src/domain/localTime';
import type {LogEntry} from '../../src/domain/ringEvent';
import type {SampleRing} from './sampleClusters';

export const HISTORY_DAY_COUNT = 180;

const COMPLETION_RATE = 0.74;
const TODAY_DEVICES = ['phone', 'watch', 'widget'] as const;
const ENTRY_INTERVAL_MS = 47 * 60_000;

/** Returns a deterministic pseudorandom number from 0 to 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

/** Returns value / goal for the active day that is `index + 1` active days ago. */
function generateGoalFraction(
  {streakLength}: SampleRing,
  index: number,
): number {
  const seed = index + 1000 * streakLength;
  const isCompleted =
    index < streakLength ||
    (index > streakLength && computeNoise(seed) < COMPLETION_RATE);
  const noise = computeNoise(seed + 0.5);
  return isCompleted ? 1 + noise * 0.45 : noise * 0.9;
}

/** Returns a daily ring's value on each active day before `today`. */
export function generatePastValues(
  ring: SampleRing,
  today: Day,
): [Day, number][] {
  const {goal, step, activeDays} = ring;
  if (goal === null) {
    return [];
  }
  return listDays(addDays(today, -HISTORY_DAY_COUNT), addDays(today, -1))
    .filter(day => activeDays.includes(getWeekday(day)))
    .reverse()
    .map((day, index) => {
      const stepCount = Math.floor(
        (goal * generateGoalFraction(ring, index)) / step,
      );
      return [day, roundAmount(stepCount * step)];
    });
}

function generateTodayEntries(
  ring: SampleRing,
  now: LocalTime,
): Omit<LogEntry, 'id' | 'type' | 'ringId'>[] {
  const partCount = TODAY_DEVICES.length;
  const part = Math.trunc(ring.todayValue / partCount / ring.step) * ring.step;
  return TODAY_DEVICES.map((device, index) => ({
    day: now.day,
    at: new Date(Date.parse(now.at) - index * ENTRY_INTERVAL_MS).toISOString(),
    device,
    delta: index === 0 ? ring.todayValue - part * (partCount - 1) : part,
  }));
}

/** Returns one entry for each past day, and up to three for today. */
export function generateEntries(ring: SampleRing, now: LocalTime): LogEntry[] {
  const pastEntries = generatePastValues(ring, now.day).map(([day, delta]) => ({
    day,
    at: `${day}T12:00:00.000Z`,
    device: 'phone' as const,
    delta,
  }));
  return [...pastEntries, ...generateTodayEntries(ring, now)]
    .filter(entry => entry.delta !== 0)
    .map((entry, index) => ({
      ...entry,
      id: `${ring.id}-entry-${index}`,
      type: 'log',
      ringId: ring.id,
    }));
}
