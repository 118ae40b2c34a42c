import type {Day} from '../../../common/day';
import type {Cluster, Ring, RingRevision} from '../ring';
import type {Device, ProcessedEvent} from '../ringEvent';
import type {Badge} from '../ringProgress';

export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'circlet-backup.json';

export function getHistoryPath(ringIndex: number): string {
  return `history/${ringIndex}.json`;
}

type EventRowOf<Type, Payload> = [
  type: Type,
  id: string,
  day: Day,
  at: string,
  device: Device,
  payload: Payload,
];

/** A `RingEvent` as an array. `payload` is its `delta`, `entryId` or `startValue`. */
export type EventRow =
  | EventRowOf<'log', number>
  | EventRowOf<'undo', string>
  | EventRowOf<'reset', number>;

export type HealthValueRow = [day: Day, value: number, timeZone: string | null];

/** The data of one ring that grows with time. */
export interface BackupHistory {
  events: EventRow[];
  /** Empty for a manual ring, whose values are recomputed from `events`. */
  healthValues: HealthValueRow[];
  restDays: Day[];
}

interface ManifestRing extends Omit<Ring, 'shareWithFriends'> {
  revisions: RingRevision[];
  badges: Badge[];
  /** The day of a health ring's last successful read. */
  healthRefreshDay: Day | null;
}

export interface BackupCluster extends Cluster {
  celebratedDays: Day[];
}

interface BackupSettings {
  weeklySummary: boolean;
}

export interface BackupManifest {
  createdDay: Day;
  settings: BackupSettings;
  clusters: BackupCluster[];
  rings: ManifestRing[];
  /** The inbox events that the histories include, oldest first. */
  processedEvents: ProcessedEvent[];
}

export interface BackupRing extends ManifestRing {
  history: BackupHistory;
}

export interface Backup extends BackupManifest {
  rings: BackupRing[];
}
