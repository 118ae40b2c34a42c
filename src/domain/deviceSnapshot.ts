import {addDays, type Day, type DayRange} from '../../common/day';
import type {HealthMetric} from '../../common/ringSource';
import {groupConsecutiveDays} from './breaks';
import type {Ring} from './ring';
import type {RingProgress, SessionCounter} from './ringProgress';

/** Increment when an older watch app would misread a snapshot. Mirrored in `DeviceSnapshot.swift`. */
export const DEVICE_SNAPSHOT_VERSION = 1;

// Keeps a snapshot of 100 rings within WatchConnectivity's payload limit.
const MAX_REST_RANGE_COUNT = 10;

export interface SnapshotRing {
  id: string;
  name: string;
  colorHex: string;
  darkColorHex: string;
  unit: string;
  /** `null` for a manual ring. */
  healthMetric: HealthMetric | null;
  /** `null` for a session counter. */
  goal: number | null;
  step: number;
  activeDays: number[];
  restRanges: DayRange[];
  /** Zeros are omitted. Today's sum can be negative, and then displays as 0. */
  daySums: Record<Day, number>;
  /** `null` for a daily ring. */
  counter: (SessionCounter & {startValue: number}) | null;
}

/** Everything that the widgets, the App Intents and the watch know about the rings. */
export interface DeviceSnapshot {
  version: number;
  clusters: {id: string; name: string; rings: SnapshotRing[]}[];
  /** A device adds its own events to the values until they are listed here. */
  processedEventIds: string[];
}

interface SnapshotRingSource {
  ring: Ring;
  darkColorHex: string;
  progress: RingProgress | undefined;
  counter: SessionCounter | undefined;
}

/** Covers yesterday through tomorrow: after a time zone change, a device can be on either. */
function collectDaySums({
  today,
  todaySum,
  recentDays,
}: RingProgress): Record<Day, number> {
  const yesterday = addDays(today.day, -1);
  const sumsByDay = new Map(recentDays.map(({day, value}) => [day, value]));
  sumsByDay.set(today.day, todaySum);
  return Object.fromEntries(
    [...sumsByDay].filter(([day, sum]) => day >= yesterday && sum !== 0),
  );
}

export function buildSnapshotRing({
  ring,
  darkColorHex,
  progress,
  counter,
}: SnapshotRingSource): SnapshotRing {
  const restRanges = groupConsecutiveDays(progress?.upcomingRestDays ?? []);
  return {
    id: ring.id,
    name: ring.name,
    colorHex: ring.colorHex,
    darkColorHex,
    unit: ring.unit,
    healthMetric: ring.source === 'manual' ? null : ring.source,
    goal: progress?.today.goal ?? null,
    step: ring.step,
    activeDays: ring.activeDays,
    restRanges: restRanges.slice(0, MAX_REST_RANGE_COUNT),
    daySums: progress ? collectDaySums(progress) : {},
    counter: counter ? {...counter, startValue: ring.startValue} : null,
  };
}
