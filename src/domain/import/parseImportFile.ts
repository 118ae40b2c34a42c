import {MAX_DAY, type Day} from '../../../common/day';
import {MANIFEST_PATH} from '../backup/backupTypes';
import {findCsvTable} from './csv/csvTable';
import {decodeText} from './decodeText';
import {assertFileSize} from './fileLimits';
import {CIRCLET_COLUMNS, parseCircletCsv} from './formats/parseCircletCsv';
import {isHabitKitJson, parseHabitKitJson} from './formats/parseHabitKitJson';
import {findLoopHabitsPath, parseLoopZip} from './formats/parseLoopZip';
import {parseStreaksCsv, STREAKS_COLUMNS} from './formats/parseStreaksCsv';
import {ImportError} from './ImportError';
import type {ImportFile, ParsedFile} from './importTypes';
import {parseJson} from './json';
import {normalizeFile} from './normalizeFile';
import {hasZipSignature, openZipArchive} from './zipArchive';

const UNKNOWN_FORMAT_MESSAGE =
  'Circlet doesn’t recognize this file. Choose a zip from Loop Habit Tracker, a JSON file from HabitKit, or a UTF-8 CSV from Streaks or Circlet.';

function parseZipFile(bytes: Uint8Array): ParsedFile {
  const archive = openZipArchive(bytes);
  if (archive.has(MANIFEST_PATH)) {
    throw new ImportError(
      'This file is a Circlet backup. Open it with “Restore from a backup”.',
    );
  }
  const habitsPath = findLoopHabitsPath(archive);
  if (habitsPath === undefined) {
    throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
  }
  return parseLoopZip(archive, habitsPath);
}

function parseTextFile(text: string): ParsedFile {
  const circletTable = findCsvTable(text, CIRCLET_COLUMNS);
  if (circletTable) {
    return parseCircletCsv(circletTable);
  }
  const streaksTable = findCsvTable(text, STREAKS_COLUMNS);
  if (streaksTable) {
    return parseStreaksCsv(streaksTable);
  }
  const json = text.trimStart().startsWith('{') ? parseJson(text) : null;
  if (isHabitKitJson(json)) {
    return parseHabitKitJson(json);
  }
  throw new ImportError(
    text.trim() === '' ? 'This file is empty.' : UNKNOWN_FORMAT_MESSAGE,
  );
}

/**
 * Recognizes the format of `bytes` by content and reads its rings. Days after
 * `today` are reported and skipped. Throws only ImportError.
 */
export function parseImportFile(
  bytes: Uint8Array,
  today: Day = MAX_DAY,
): ImportFile {
  assertFileSize(bytes.length);
  const parsedFile = hasZipSignature(bytes)
    ? parseZipFile(bytes)
    : parseTextFile(decodeText(bytes));
  return normalizeFile(parsedFile, today);
}
