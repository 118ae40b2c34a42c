import {MIN_DAY, type Day} from '../../../common/day';
import {listClusters} from '../../database/clusterRepository';
import type {Database, Transaction} from '../../database/Database';
import {listDaySummaries} from '../../database/historyRepository';
import {listRings} from '../../database/ringRepository';
import {formatHistoryCsv, type ExportedRing} from '../../domain/historyCsv';
import {isDailyRing} from '../../domain/ring';

async function listExportedRings(
  transaction: Transaction,
  today: Day,
): Promise<ExportedRing[]> {
  const range = {startDay: MIN_DAY, endDay: today};
  const rings = (await listRings(transaction)).filter(isDailyRing);
  const exportedRings: ExportedRing[] = [];
  for (const cluster of await listClusters(transaction)) {
    for (const ring of rings.filter(
      ({clusterId}) => clusterId === cluster.id,
    )) {
      exportedRings.push({
        clusterName: cluster.name,
        ringName: ring.name,
        source: ring.source,
        daySummaries: await listDaySummaries(transaction, ring.id, range),
      });
    }
  }
  return exportedRings;
}

/** Returns every daily ring's days through `today`, archived rings included, read in one transaction. */
export async function loadHistoryCsv(
  database: Database,
  today: Day,
): Promise<string> {
  const exportedRings = await database.runTransaction(transaction =>
    listExportedRings(transaction, today),
  );
  return formatHistoryCsv(exportedRings);
}
