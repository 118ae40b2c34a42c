import type {Transaction} from '../../database/Database';
import {
  advanceHealthRefreshDay,
  saveHealthValues,
} from '../../database/healthRepository';
import {findRing} from '../../database/ringRepository';
import {commitWrite} from '../rings/commitWrite';
import type {AppThunk} from '../storeTypes';
import {selectHealthRings} from './healthSelectors';
import {healthRingRead} from './healthSlice';
import {readHealthRing, type HealthReading} from './readHealthRing';

function buildFailedReading(ringId: string): HealthReading {
  return {ringId, result: 'failed', changedValues: [], refreshedRange: null};
}

function hasChanges(reading: HealthReading): boolean {
  return reading.changedValues.length > 0 || reading.refreshedRange !== null;
}

async function saveReadings(
  transaction: Transaction,
  readings: HealthReading[],
): Promise<void> {
  for (const {ringId, changedValues, refreshedRange} of readings) {
    // The ring may have been deleted during the read.
    if ((await findRing(transaction, ringId)) === undefined) {
      continue;
    }
    await saveHealthValues(transaction, ringId, changedValues);
    if (refreshedRange !== null) {
      await advanceHealthRefreshDay(transaction, ringId, refreshedRange);
    }
  }
}

/** Reads every health ring and commits what changed. Runs must not overlap. */
export function synchronizeHealthRings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const readings = await Promise.all(
      selectHealthRings(getState()).map(ring =>
        // Reads routinely fail in the background, while the phone is locked.
        readHealthRing(services, ring).catch(() => buildFailedReading(ring.id)),
      ),
    );
    const changedReadings = readings.filter(hasChanges);
    if (changedReadings.length > 0) {
      await dispatch(
        commitWrite(transaction => saveReadings(transaction, changedReadings)),
      );
    }
    for (const {ringId, result} of readings) {
      dispatch(healthRingRead({ringId, result}));
    }
  };
}
