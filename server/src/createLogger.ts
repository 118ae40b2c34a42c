import {pino} from 'pino';
import type {DestinationStream, Logger} from 'pino';

/** Omits an error's other properties, where drivers put row values and device tokens. */
export function serializeError(error: Error & {code?: string}): object {
  const {name, message, code, stack} = error;
  return {name, message, code, stack};
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
