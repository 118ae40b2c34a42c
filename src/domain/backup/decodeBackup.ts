import {assertFileSize} from '../import/fileLimits';
import {DAMAGED_FILE_MESSAGE, ImportError} from '../import/ImportError';
import {parseJson, validateJson} from '../import/json';
import {
  hasZipSignature,
  openZipArchive,
  readZipText,
  type ZipArchive,
} from '../import/zipArchive';
import {mapRingsWithProgress, type ProgressHandler} from '../transferProgress';
import {
  BACKUP_VERSION,
  getHistoryPath,
  MANIFEST_PATH,
  type Backup,
  type BackupManifest,
  type BackupRing,
} from './backupTypes';
import {isBackupHistory} from './isBackupHistory';
import {manifestSchema, versionSchema} from './manifestSchema';

function readManifest(archive: ZipArchive): BackupManifest {
  const json = parseJson(readZipText(archive, MANIFEST_PATH));
  const {version, ...manifest} = validateJson(versionSchema, json);
  if (version > BACKUP_VERSION) {
    throw new ImportError(
      'This backup is from a newer version of Circlet. Update the app, then try again.',
    );
  }
  return validateJson(manifestSchema, manifest);
}

function hasUniqueIds(items: {id: string}[]): boolean {
  return new Set(items.map(({id}) => id)).size === items.length;
}

/** A daily ring cannot load without a revision, nor a counter without a reset. */
function isRingConsistent(ring: BackupRing, {clusters}: Backup): boolean {
  const clusterKind = clusters.find(({id}) => id === ring.clusterId)?.kind;
  if (ring.goal !== null) {
    return clusterKind === 'daily' && ring.revisions.length > 0;
  }
  return (
    clusterKind === 'session' &&
    ring.source === 'manual' &&
    ring.history.events.some(([type]) => type === 'reset')
  );
}

/** Reads and validates a whole backup file. Rejects with ImportError if it cannot be restored. */
export async function decodeBackup(
  bytes: Uint8Array,
  onProgress: ProgressHandler,
): Promise<Backup> {
  assertFileSize(bytes.length);
  const archive = hasZipSignature(bytes) ? openZipArchive(bytes) : null;
  if (!archive?.has(MANIFEST_PATH)) {
    throw new ImportError(
      'This file isn’t a Circlet backup. A backup’s name ends in “.circletbackup”.',
    );
  }

  const manifest = readManifest(archive);
  const rings = await mapRingsWithProgress(
    manifest.rings,
    onProgress,
    (ring, ringIndex) => {
      const history = parseJson(
        readZipText(archive, getHistoryPath(ringIndex)),
      );
      if (!isBackupHistory(history)) {
        throw new ImportError(DAMAGED_FILE_MESSAGE);
      }
      return {...ring, history};
    },
  );

  const backup = {...manifest, rings};
  const isConsistent =
    hasUniqueIds(backup.clusters) &&
    hasUniqueIds(rings) &&
    rings.every(ring => isRingConsistent(ring, backup));
  if (!isConsistent) {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  }
  return backup;
}
