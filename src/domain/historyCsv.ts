import Papa from 'papaparse';
import type {RingSource} from '../../common/ringSource';
import type {DaySummary} from './daySummary';

export interface ExportedRing {
  clusterName: string;
  ringName: string;
  source: RingSource;
  daySummaries: DaySummary[];
}

const HISTORY_CSV_COLUMNS = [
  'date',
  'cluster',
  'ring',
  'source',
  'value',
  'goal',
  'completed',
  'active',
];

// Text that a spreadsheet would evaluate, full-width operators included. Leading
// apostrophes match too, so that adding one as the escape stays reversible.
const FORMULA_PATTERN = /^[' ]*[=+\-@＝＋－＠\t\r\n]/;

/**
 * Returns RFC 4180 text with a byte order mark: a header, then each ring's days.
 * A name that matches `FORMULA_PATTERN` is prefixed with an apostrophe.
 */
export function formatHistoryCsv(rings: ExportedRing[]): string {
  const rows = rings.flatMap(({clusterName, ringName, source, daySummaries}) =>
    daySummaries.map(({day, value, goal, completed, active}) => [
      day,
      clusterName,
      ringName,
      source,
      value,
      goal,
      completed,
      active,
    ]),
  );
  const csv = Papa.unparse([HISTORY_CSV_COLUMNS, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return Papa.BYTE_ORDER_MARK + csv;
}

/** Returns the name that `formatHistoryCsv` wrote as the parsed `field`. */
export function unescapeFormula(field: string): string {
  return field.startsWith("'") && FORMULA_PATTERN.test(field)
    ? field.slice(1)
    : field;
}
