import {addDays, listDays, type Day, type DayRange} from '../../../common/day';
import type {Database} from '../../database/Database';
import {getHistoryStartDay} from '../../database/dayValueRepository';
import {loadRingHistory} from '../../database/historyRepository';
import {listRestDays} from '../../database/restDayRepository';
import {getBreakBounds, groupBreaks, type Break} from '../../domain/breaks';
import {
  shadeDay,
  type HeatMapDay,
  type UnlockedDay,
} from '../../domain/heatMap';
import {
  getFirstUnlockedDay,
  type HistoryPeriod,
} from '../../domain/historyPeriod';
import {
  computePeriodStatistics,
  type PeriodStatistics,
} from '../../domain/periodStatistics';

interface PeriodQuery {
  ringId: string;
  period: HistoryPeriod;
  today: Day;
  isPro: boolean;
}

export interface PeriodHistory {
  period: HistoryPeriod;
  /** Every day of `period`, oldest first. */
  days: HeatMapDay[];
  statistics: PeriodStatistics;
}

const CHART_DAY_COUNT = 30;

function loadDays(
  database: Database,
  ringId: string,
  range: DayRange,
  today: Day,
): Promise<UnlockedDay[]> {
  return database.runTransaction(async transaction => {
    const historyStartDay = await getHistoryStartDay(transaction, ringId);
    const history = await loadRingHistory(transaction, ringId, range);
    return listDays(range.startDay, range.endDay).map(day =>
      shadeDay(history, day, {historyStartDay, today}),
    );
  });
}

/** Loads the heat map and statistics of `period`. Without Pro, only the free days have data. */
export async function loadPeriodHistory(
  database: Database,
  {ringId, period, today, isPro}: PeriodQuery,
): Promise<PeriodHistory> {
  const firstUnlockedDay = getFirstUnlockedDay(today, isPro);
  const storedDays = await loadDays(database, ringId, period, today);
  const days = storedDays.map<HeatMapDay>(storedDay =>
    storedDay.day < firstUnlockedDay
      ? {day: storedDay.day, shade: 'locked'}
      : storedDay,
  );
  return {period, days, statistics: computePeriodStatistics(days, today)};
}

/** Loads the 30 days through `today`, oldest first. */
export function loadChartDays(
  database: Database,
  ringId: string,
  today: Day,
): Promise<UnlockedDay[]> {
  const range = {startDay: addDays(today, 1 - CHART_DAY_COUNT), endDay: today};
  return loadDays(database, ringId, range, today);
}

/** Loads the breaks of `ringIds`, as far back as a new break may start. */
export function loadBreaks(
  database: Database,
  ringIds: string[],
  today: Day,
): Promise<Break[]> {
  const {startDay} = getBreakBounds(today);
  return database.runTransaction(async transaction => {
    const restDaysByRingId = new Map<string, Day[]>();
    for (const ringId of ringIds) {
      restDaysByRingId.set(
        ringId,
        await listRestDays(transaction, ringId, startDay),
      );
    }
    return groupBreaks(restDaysByRingId);
  });
}
