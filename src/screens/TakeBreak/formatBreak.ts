import {countDaysBetween} from '../../../common/day';
import type {DayRange} from '../../../common/day';
import type {Ring} from '../../domain/ring';
import {formatCount} from '../../utils/formatNumber';

export const ALL_RINGS_LABEL = 'All rings';

const MAX_NAMED_RING_COUNT = 2;

/** Returns, for example, `3 rest days`. */
export function formatBreakLength({startDay, endDay}: DayRange): string {
  return formatCount(countDaysBetween(startDay, endDay) + 1, 'rest day');
}

/** Names the members of `rings` that `ringIds` lists, or counts them if there are many. */
export function formatBreakRings(ringIds: string[], rings: Ring[]): string {
  if (ringIds.length === rings.length && rings.length > 1) {
    return ALL_RINGS_LABEL;
  }
  if (ringIds.length > MAX_NAMED_RING_COUNT) {
    return formatCount(ringIds.length, 'ring');
  }
  return rings
    .filter(ring => ringIds.includes(ring.id))
    .map(ring => ring.name)
    .join(' and ');
}
