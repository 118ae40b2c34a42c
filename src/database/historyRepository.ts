import {getLaterDay, listDays, type DayRange} from '../../common/day';
import {
  summarizeDay,
  type DaySummary,
  type RingHistory,
} from '../domain/daySummary';
import type {Transaction} from './Database';
import {getHistoryStartDay, listDayValues} from './dayValueRepository';
import {listRestDays} from './restDayRepository';
import {listRevisions} from './revisionRepository';

/** Loads what `summarizeDay` needs for the days of `range`. Later rest days are included too. */
export async function loadRingHistory(
  transaction: Transaction,
  ringId: string,
  range: DayRange,
): Promise<RingHistory> {
  return {
    ringId,
    revisions: await listRevisions(transaction, ringId, range.startDay),
    valuesByDay: await listDayValues(transaction, ringId, range),
    restDays: new Set(await listRestDays(transaction, ringId, range.startDay)),
  };
}

/** Returns the days of `range`, oldest first, omitting those before the ring's history starts. */
export async function listDaySummaries(
  transaction: Transaction,
  ringId: string,
  range: DayRange,
): Promise<DaySummary[]> {
  const historyStartDay = await getHistoryStartDay(transaction, ringId);
  const history = await loadRingHistory(transaction, ringId, range);
  const startDay = getLaterDay(range.startDay, historyStartDay);
  return listDays(startDay, range.endDay).map(day =>
    summarizeDay(history, day),
  );
}
