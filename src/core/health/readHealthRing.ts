import type {DayRange} from '../../../common/day';
import {
  findHealthRefreshDay,
  listHealthValues,
} from '../../database/healthRepository';
import type {HealthRing} from '../../domain/healthMetrics';
import {
  computeRefreshRange,
  listChangedHealthValues,
  type HealthValue,
} from '../../domain/healthRefresh';
import type {AppServices} from '../../services/AppServices';
import type {HealthReadResult} from './healthSlice';

export interface HealthReading {
  ringId: string;
  result: HealthReadResult;
  changedValues: HealthValue[];
  /** The days that were read; `null` if the stored refresh day stays as it is. */
  refreshedRange: DayRange | null;
}

/** Compares the health store with the ring's stored days. Rejects if a read fails. */
export async function readHealthRing(
  {clock, database, health}: AppServices,
  {id: ringId, source, createdDay}: HealthRing,
): Promise<HealthReading> {
  const now = clock.getLocalTime();
  const lastRefreshDay = await database.runTransaction(transaction =>
    findHealthRefreshDay(transaction, ringId),
  );
  const range = computeRefreshRange(createdDay, lastRefreshDay, now.day);

  const sumsByDay = await health.listDailySums(
    source,
    range.startDay,
    range.endDay,
  );
  // Only dailySum distinguishes an empty morning from an unreadable metric.
  const todaySum =
    sumsByDay[now.day] ?? (await health.dailySum(source, now.day));
  const isReadable = typeof todaySum === 'number';

  const storedValues = await database.runTransaction(transaction =>
    listHealthValues(transaction, ringId, range),
  );
  return {
    ringId,
    result: isReadable ? 'readable' : todaySum,
    changedValues: listChangedHealthValues(
      storedValues,
      {...sumsByDay, [now.day]: isReadable ? todaySum : 0},
      {now, lastRefreshDay},
    ),
    // The days without access stay in the range until access is granted.
    refreshedRange: isReadable && lastRefreshDay !== now.day ? range : null,
  };
}
