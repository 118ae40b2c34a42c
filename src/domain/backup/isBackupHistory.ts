import {isDay} from '../../../common/day';
import {DEVICES} from '../ringEvent';
import type {BackupHistory} from './backupTypes';

// These checks run for every event, where a schema library would be too slow.

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const DEVICE_NAMES: ReadonlySet<unknown> = new Set(DEVICES);

function isEventRow(row: unknown[]): boolean {
  const [type, id, , at, device, payload] = row;
  const isPayloadValid =
    type === 'undo'
      ? typeof payload === 'string'
      : (type === 'log' || type === 'reset') && Number.isFinite(payload);
  return (
    isPayloadValid &&
    typeof id === 'string' &&
    typeof at === 'string' &&
    INSTANT_PATTERN.test(at) &&
    DEVICE_NAMES.has(device)
  );
}

function isHealthValueRow([, value, timeZone]: unknown[]): boolean {
  return (
    Number.isFinite(value) &&
    (timeZone === null || typeof timeZone === 'string')
  );
}

function isTable(rows: unknown): rows is unknown[][] {
  return Array.isArray(rows) && rows.every(Array.isArray);
}

export function isBackupHistory(json: unknown): json is BackupHistory {
  const {events, healthValues, restDays}: Record<string, unknown> =
    Object(json);
  if (!isTable(events) || !isTable(healthValues) || !Array.isArray(restDays)) {
    return false;
  }
  const distinctDays = new Set([
    ...events.map(row => row[2]),
    ...healthValues.map(row => row[0]),
    ...restDays,
  ]);
  return (
    events.every(isEventRow) &&
    healthValues.every(isHealthValueRow) &&
    [...distinctDays].every(day => typeof day === 'string' && isDay(day))
  );
}
