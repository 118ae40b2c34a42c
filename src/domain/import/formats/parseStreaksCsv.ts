import {ALL_WEEKDAYS, MIN_DAY, type Day} from '../../../../common/day';
import {MAX_NAME_LENGTH} from '../../../../common/limits';
import {createDayReader} from '../csv/createDayReader';
import {assertLastRowComplete, getField, type CsvTable} from '../csv/csvTable';
import {assertRingCount} from '../fileLimits';
import {groupItems, type Group} from '../groupItems';
import type {ParsedFile, ParsedRing} from '../importTypes';
import {NOTES_WARNING} from '../importWarnings';
import {truncateLabel} from '../ringNames';

interface StreaksEntry {
  taskId: string;
  title: string;
  /** For example `completed_manually` or `missed_auto`. */
  type: string;
  day: Day;
  hasNotes: boolean;
  hasQuantity: boolean;
}

export const STREAKS_COLUMNS = ['task_id', 'title', 'entry_type', 'entry_date'];

function hasKnownType({type}: StreaksEntry): boolean {
  return /^(completed|missed|skipped)/.test(type);
}

function listWarnings(entries: StreaksEntry[]): string[] {
  const warnings: string[] = [];
  const unknownEntry = entries.find(entry => !hasKnownType(entry));
  if (unknownEntry) {
    const type = truncateLabel(unknownEntry.type, MAX_NAME_LENGTH);
    warnings.push(
      `Entries of an unknown type, such as “${type}”, are skipped.`,
    );
  }
  if (entries.some(entry => entry.hasQuantity)) {
    warnings.push('Quantities don’t carry over. A completed day counts as 1.');
  }
  if (entries.some(entry => entry.hasNotes)) {
    warnings.push(NOTES_WARNING);
  }
  return warnings;
}

function convertTask(entries: Group<StreaksEntry>): ParsedRing {
  return {
    name: entries[0].title,
    // A day is completed or not; the export has no goal and no schedule.
    revisions: [{effectiveDay: MIN_DAY, goal: 1, activeDays: ALL_WEEKDAYS}],
    records: entries.filter(hasKnownType).map(({day, type}) => ({
      day,
      value: type.startsWith('completed') ? 1 : 0,
      isRestDay: type.startsWith('skipped'),
    })),
    warnings: listWarnings(entries),
  };
}

export function parseStreaksCsv(table: CsvTable): ParsedFile {
  assertLastRowComplete(table);
  // entry_timestamp is when the entry was made, which can be on another day.
  const readDay = createDayReader(table, 'entry_date');
  const entries = table.rows.map((row): StreaksEntry => ({
    taskId: getField(table, row, 'task_id'),
    title: getField(table, row, 'title'),
    type: getField(table, row, 'entry_type').toLowerCase(),
    day: readDay(row),
    hasNotes: getField(table, row, 'notes') !== '',
    hasQuantity: getField(table, row, 'quantity') !== '',
  }));
  const entriesByTask = groupItems(entries, ({taskId}) => taskId.toLowerCase());
  assertRingCount(entriesByTask.size);
  const rings = [...entriesByTask.values()].map(convertTask);
  return {format: 'Streaks', rings, warnings: []};
}
