import {listDays, type Day, type DayRange} from '../../../common/day';
import {roundAmount} from '../../../common/roundAmount';
import {applyRingEvents} from '../../database/applyRingEvents';
import {markBadgesAnnounced} from '../../database/badgeRepository';
import {getDaySum} from '../../database/dayValueRepository';
import {deleteRestDays, insertRestDays} from '../../database/restDayRepository';
import {commitValueWrite, commitWrite, type WriteThunk} from './commitWrite';
import {createPhoneEvent} from './createPhoneEvent';

/** Sets a manual ring's `value` on `day` with an entry for the difference. */
export function setDayValue(
  ringId: string,
  day: Day,
  value: number,
): WriteThunk {
  return commitValueWrite(ringId, async (transaction, now) => {
    if (day > now.day) {
      throw new RangeError(`day must not be after ${now.day}, received ${day}`);
    }
    if (value < 0) {
      throw new RangeError(`value must not be negative, received ${value}`);
    }
    const delta = roundAmount(
      value - (await getDaySum(transaction, ringId, day)),
    );
    if (delta !== 0) {
      await applyRingEvents(transaction, [
        {...createPhoneEvent(ringId, now), type: 'log', day, delta},
      ]);
    }
  });
}

export function markRestDays(ringIds: string[], range: DayRange): WriteThunk {
  return commitWrite(async transaction => {
    const days = listDays(range.startDay, range.endDay);
    for (const ringId of ringIds) {
      await insertRestDays(transaction, ringId, days);
    }
  });
}

export function unmarkRestDays(ringIds: string[], range: DayRange): WriteThunk {
  return commitWrite(async transaction => {
    for (const ringId of ringIds) {
      await deleteRestDays(transaction, ringId, range);
    }
  });
}

/** Records that the user has seen all of the ring's badges. */
export function acknowledgeBadges(ringId: string): WriteThunk {
  return commitValueWrite(ringId, transaction =>
    markBadgesAnnounced(transaction, ringId),
  );
}
