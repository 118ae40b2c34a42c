import {addDays, type Day, type DayRange} from '../../common/day';

/** Consecutive rest days that one or more rings have in common. */
export interface Break extends DayRange {
  ringIds: string[];
}

export const MAX_BREAK_PAST_DAY_COUNT = 90;
export const MAX_BREAK_FUTURE_DAY_COUNT = 365;

/** Returns the range that a new break must lie within. */
export function getBreakBounds(today: Day): DayRange {
  return {
    startDay: addDays(today, -MAX_BREAK_PAST_DAY_COUNT),
    endDay: addDays(today, MAX_BREAK_FUTURE_DAY_COUNT),
  };
}

/** Returns a message for each invalid field of `range`. */
export function validateBreakRange(
  {startDay, endDay}: DayRange,
  today: Day,
): Partial<Record<keyof DayRange, string>> {
  const bounds = getBreakBounds(today);
  if (startDay < bounds.startDay) {
    return {
      startDay: `Choose a first day within the last ${MAX_BREAK_PAST_DAY_COUNT} days.`,
    };
  }
  if (endDay > bounds.endDay) {
    return {
      endDay: `Choose a last day within the next ${MAX_BREAK_FUTURE_DAY_COUNT} days.`,
    };
  }
  if (endDay < startDay) {
    return {endDay: 'Choose a last day on or after the first day.'};
  }
  return {};
}

export function groupConsecutiveDays(ascendingDays: Day[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of ascendingDays) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDay === addDays(day, -1)) {
      lastRange.endDay = day;
    } else {
      ranges.push({startDay: day, endDay: day});
    }
  }
  return ranges;
}

/** Groups each ring's ascending rest days into breaks, earliest first. Equal ranges merge. */
export function groupBreaks(
  restDaysByRingId: ReadonlyMap<string, Day[]>,
): Break[] {
  const breaksByRange = new Map<string, Break>();
  for (const [ringId, restDays] of restDaysByRingId) {
    for (const range of groupConsecutiveDays(restDays)) {
      const key = `${range.startDay}/${range.endDay}`;
      const ringIds = breaksByRange.get(key)?.ringIds ?? [];
      breaksByRange.set(key, {...range, ringIds: [...ringIds, ringId]});
    }
  }
  return [...breaksByRange.values()].sort((first, second) =>
    first.startDay.localeCompare(second.startDay),
  );
}
