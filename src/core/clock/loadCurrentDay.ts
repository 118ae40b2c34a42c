import {loadRingData, type RingData} from '../../database/loadRingData';
import {recordLocalDay} from '../../database/recordLocalDay';
import type {AppServices} from '../../services/AppServices';

/** Loads every ring for the clock's day, at launch and after the day or time zone changes. */
export async function loadCurrentDay({
  clock,
  database,
}: AppServices): Promise<RingData> {
  let ringData: RingData | undefined;
  try {
    return await database.runTransaction(async transaction => {
      const now = clock.getLocalTime();
      await recordLocalDay(transaction, now);
      ringData = await loadRingData(transaction, now.day);
      return ringData;
    });
  } catch (error) {
    if (ringData === undefined) {
      throw error;
    }
    // Only the commit failed, as on a full disk. It held derived rows, which the next load derives again.
    return ringData;
  }
}
