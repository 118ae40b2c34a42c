import {applyDaySum} from '../domain/daySummary';
import type {RingProgress} from '../domain/ringProgress';
import type {Transaction} from './Database';
import {getDaySum} from './dayValueRepository';
import {listEffectiveEntries} from './eventRepository';

/**
 * Returns `progress` with today's stored value and entries. Returns
 * `undefined` if that value can also change the streak, the badges or the
 * start of the history, which need `refreshRingProgress`.
 */
export async function reloadTodayValue(
  transaction: Transaction,
  progress: RingProgress,
): Promise<RingProgress | undefined> {
  const {ringId, day, completed} = progress.today;
  const todaySum = await getDaySum(transaction, ringId, day);
  const today = applyDaySum(progress.today, todaySum);
  if (today.completed !== completed || day <= progress.historyStartDay) {
    return undefined;
  }
  return {
    ...progress,
    today,
    todaySum,
    todayEntries: await listEffectiveEntries(transaction, ringId, day),
    recentDays: progress.recentDays.map(summary =>
      summary.day === day ? today : summary,
    ),
  };
}
