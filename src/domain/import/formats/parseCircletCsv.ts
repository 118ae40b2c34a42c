import {RING_SOURCES, type RingSource} from '../../../../common/ringSource';
import {unescapeFormula} from '../../historyCsv';
import {createAmountReader} from '../csv/createAmountReader';
import {createDayReader} from '../csv/createDayReader';
import {
  createFieldError,
  getField,
  type CsvRow,
  type CsvTable,
} from '../csv/csvTable';
import {assertRingCount} from '../fileLimits';
import {groupItems, type Group} from '../groupItems';
import {ImportError} from '../ImportError';
import type {ParsedFile} from '../importTypes';
import {getNameKey} from '../ringNames';
import {inferSchedule, type ExportedDay} from './inferSchedule';

interface CircletRow extends ExportedDay {
  rowNumber: number;
  clusterName: string;
  name: string;
  source: RingSource;
}

/** The exported `completed` column is derived, so it is not read. */
export const CIRCLET_COLUMNS = [
  'date',
  'cluster',
  'ring',
  'source',
  'value',
  'goal',
  'active',
];

function readSource(table: CsvTable, row: CsvRow): RingSource {
  const field = getField(table, row, 'source');
  const source = RING_SOURCES.find(
    candidate => candidate.toLowerCase() === field.toLowerCase(),
  );
  if (source === undefined) {
    throw createFieldError(row, field, 'source', '“manual” or a Health metric');
  }
  return source;
}

function readActive(table: CsvTable, row: CsvRow): boolean {
  const field = getField(table, row, 'active');
  const isActive = /^(true|yes|1)$/i.test(field);
  if (!isActive && !/^(false|no|0)$/i.test(field)) {
    throw createFieldError(row, field, 'active', '“true” or “false”');
  }
  return isActive;
}

/**
 * Rings with one name in one cluster are exported as consecutive blocks that
 * all end on the export day. Any other repeated day is an error.
 */
function splitIntoRings(rows: Group<CircletRow>): Group<CircletRow>[] {
  const repeatedRow = [...groupItems(rows, row => row.day).values()].find(
    dayRows => dayRows.length > 1,
  )?.[1];
  if (repeatedRow === undefined) {
    return [rows];
  }

  const blocks: Group<CircletRow>[] = [];
  let previousDay = '';
  for (const row of rows) {
    const block = blocks.at(-1);
    if (block && row.day > previousDay) {
      block.push(row);
    } else {
      blocks.push([row]);
    }
    previousDay = row.day;
  }
  if (blocks.some(block => block.at(-1)?.day !== previousDay)) {
    throw new ImportError(
      `Row ${repeatedRow.rowNumber} repeats ${repeatedRow.day} for the same ring. Keep one row for each ring and day.`,
    );
  }
  return blocks;
}

export function parseCircletCsv(table: CsvTable): ParsedFile {
  const readAmount = createAmountReader(table, ['value', 'goal']);
  const readDay = createDayReader(table, 'date');
  const rows = table.rows.map((row): CircletRow => ({
    rowNumber: row.rowNumber,
    day: readDay(row),
    clusterName: unescapeFormula(getField(table, row, 'cluster')),
    name: unescapeFormula(getField(table, row, 'ring')),
    source: readSource(table, row),
    value: readAmount(row, 'value'),
    goal: readAmount(row, 'goal'),
    active: readActive(table, row),
  }));
  const rowsByName = groupItems(rows, ({clusterName, name, source}) =>
    [source, getNameKey(clusterName), getNameKey(name)].join('\n'),
  );
  const rowsByRing = [...rowsByName.values()].flatMap(splitIntoRings);
  assertRingCount(rowsByRing.length);

  const rings = rowsByRing.map(ringRows => {
    const [{name, clusterName, source}] = ringRows;
    ringRows.sort((first, second) => (first.day < second.day ? -1 : 1));
    return {
      name,
      clusterName,
      source,
      ...inferSchedule(ringRows),
      warnings: [],
    };
  });
  return {format: 'Circlet', rings, warnings: []};
}
