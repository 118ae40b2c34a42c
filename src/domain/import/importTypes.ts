import type {Day, DayRange} from '../../../common/day';
import type {RingSource} from '../../../common/ringSource';
import type {RingRevision} from '../ring';

type ImportFormat = 'Circlet' | 'Loop' | 'HabitKit' | 'Streaks';

export interface DayRecord {
  day: Day;
  value: number;
  isRestDay: boolean;
}

/** A ring as a format's parser reads it, before Circlet's limits are applied. */
export interface ParsedRing {
  name: string;
  clusterName?: string;
  source?: RingSource;
  colorHex?: string;
  unit?: string;
  archived?: boolean;
  /** Oldest first. Empty if the file has no daily goal. */
  revisions: RingRevision[];
  /** In any order. Of several records for one day, the highest value counts. */
  records: DayRecord[];
  warnings: string[];
}

export interface ImportedRing {
  /** Unique within the file: a repeated name has a number appended. */
  name: string;
  /** `name` without that number. */
  baseName: string;
  /** The name of the format if it has no clusters. */
  clusterName: string;
  source: RingSource;
  colorHex: string;
  unit: string;
  archived: boolean;
  /** Oldest first, from the start of `dayRange`. Empty if the file has no daily goal. */
  revisions: RingRevision[];
  /** The first and last recorded day, or `null` if there is none. */
  dayRange: DayRange | null;
  /** Values above 0 only. */
  valuesByDay: Record<Day, number>;
  restDays: Day[];
}

/** Something in the file that does not carry over. */
interface ImportWarning {
  /** The `name` of an imported ring, or `null` if the warning concerns the file. */
  ringName: string | null;
  message: string;
}

export interface ParsedFile {
  format: ImportFormat;
  rings: ParsedRing[];
  warnings: string[];
}

export interface ImportFile {
  format: ImportFormat;
  rings: ImportedRing[];
  warnings: ImportWarning[];
}
