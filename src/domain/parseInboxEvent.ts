import {number, object, string} from 'yup';
import {isDay} from '../../common/day';
import {DEVICES, type LogEntry, type ResetEvent} from './ringEvent';

// No device exceeds these bounds, even with a reset clock. They are no tighter,
// because the watch keeps an event until the app has accepted it.
const EARLIEST_DAY = '1969-12-31';
const MAX_MAGNITUDE = 1_000_000_000;

function isTimestamp(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString() === text;
}

const amountSchema = number()
  .strict()
  .required()
  .min(-MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

const eventSchema = object({
  type: string()
    .required()
    .oneOf(['log', 'reset'] as const),
  id: string().required(),
  ringId: string().required(),
  day: string()
    .required()
    .test(day => isDay(day) && day >= EARLIEST_DAY),
  at: string().required().test(isTimestamp),
  device: string().required().oneOf(DEVICES),
}).strict();

/** Returns `null` unless `json` is a log entry or a reset, the two events that Swift creates. */
export function parseInboxEvent(json: string): LogEntry | ResetEvent | null {
  try {
    const fields = JSON.parse(json);
    const {type, id, ringId, day, at, device} =
      eventSchema.validateSync(fields);
    const baseFields = {id, ringId, day, at, device};
    if (type === 'log') {
      const delta = amountSchema.validateSync(fields.delta);
      return {...baseFields, type, delta};
    }
    const startValue = amountSchema.validateSync(fields.startValue);
    return {...baseFields, type, startValue};
  } catch {
    return null;
  }
}
