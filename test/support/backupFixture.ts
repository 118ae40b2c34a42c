import {readFileSync} from 'node:fs';
import path from 'node:path';

/**
 * Written by Circlet 1.0.0 on 2027-01-04, with the rings Pushups, Steps (health),
 * Чтение (archived) and Life (a counter). Every later version must restore it,
 * so do not regenerate it.
 */
export const VERSION_1_BACKUP = new Uint8Array(
  readFileSync(
    path.join(__dirname, '../fixtures/backup/version-1.circletbackup'),
  ),
);
