import {getEarlierDay, getLaterDay} from '../../common/day';
import type {RingEvent} from '../domain/ringEvent';
import {updateCounter} from './counterRepository';
import type {Transaction} from './Database';
import {recomputeDayValues} from './dayValueRepository';
import {insertEvents} from './eventRepository';
import {findManualRingKind} from './ringRepository';

async function applyEventsToRing(
  transaction: Transaction,
  ringId: string,
  events: RingEvent[],
): Promise<void> {
  const kind = await findManualRingKind(transaction, ringId);
  if (kind === undefined) {
    return;
  }
  const newEvents = await insertEvents(transaction, events);
  if (newEvents.length === 0) {
    return;
  }
  if (kind === 'daily') {
    const days = newEvents.map(event => event.day);
    await recomputeDayValues(transaction, ringId, {
      startDay: days.reduce(getEarlierDay),
      endDay: days.reduce(getLaterDay),
    });
  } else {
    await updateCounter(transaction, ringId, newEvents);
  }
}

/**
 * Stores `events` from any device and updates the values derived from them.
 * The result is the same for any order or repetition of the events. Events of
 * a deleted ring or a health ring are discarded.
 */
export async function applyRingEvents(
  transaction: Transaction,
  events: RingEvent[],
): Promise<void> {
  for (const ringId of new Set(events.map(event => event.ringId))) {
    const ringEvents = events.filter(event => event.ringId === ringId);
    await applyEventsToRing(transaction, ringId, ringEvents);
  }
}
