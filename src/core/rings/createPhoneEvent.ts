import {nanoid} from 'nanoid';
import type {LocalTime} from '../../domain/localTime';
import type {RingEventBase} from '../../domain/ringEvent';

/** Returns the fields that every event made on the phone at `now` has. */
export function createPhoneEvent(
  ringId: string,
  now: LocalTime,
): RingEventBase {
  return {id: nanoid(), ringId, day: now.day, at: now.at, device: 'phone'};
}
