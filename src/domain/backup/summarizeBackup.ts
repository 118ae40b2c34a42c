import {getEarlierDay, type Day} from '../../../common/day';
import type {Backup, BackupRing} from './backupTypes';

interface BackupSummary {
  clusterCount: number;
  ringCount: number;
  /** Log entries and daily health values. */
  entryCount: number;
  historyStartDay: Day;
}

function listEntryDays({history}: BackupRing): Day[] {
  return [
    ...history.events.filter(row => row[0] === 'log').map(row => row[2]),
    ...history.healthValues.map(row => row[0]),
  ];
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const entryDays = backup.rings.flatMap(listEntryDays);
  const createdDays = backup.rings.map(ring => ring.createdDay);
  return {
    clusterCount: backup.clusters.length,
    ringCount: backup.rings.length,
    entryCount: entryDays.length,
    historyStartDay: createdDays
      .concat(entryDays)
      .reduce(getEarlierDay, backup.createdDay),
  };
}
