import type {Day} from '../../common/day';
import type {RingSource} from '../../common/ringSource';

export type ClusterKind = 'daily' | 'session';

export interface Cluster {
  id: string;
  name: string;
  kind: ClusterKind;
  order: number;
  createdAt: string;
}

/** The fields that the Ring Editor sets. */
export interface RingFields {
  clusterId: string;
  name: string;
  colorHex: string;
  unit: string;
  source: RingSource;
  /** `null` for a session counter. */
  goal: number | null;
  step: number;
  startValue: number;
  /** Weekday indexes; 0 is Sunday. */
  activeDays: number[];
  /** Local wall-clock time, `HH:mm`. */
  reminderTime: string | null;
}

export interface Ring extends RingFields {
  id: string;
  order: number;
  createdDay: Day;
  shareWithFriends: boolean;
  archived: boolean;
}

export interface DailyRing extends Ring {
  goal: number;
}

/** A ring's goal and schedule from `effectiveDay` on. The earliest revision also covers all earlier days. */
export interface RingRevision {
  effectiveDay: Day;
  goal: number;
  /** Empty while the ring is archived. */
  activeDays: number[];
}

export function isDailyRing(ring: Ring): ring is DailyRing {
  return ring.goal !== null;
}
