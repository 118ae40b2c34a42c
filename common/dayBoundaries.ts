import {addDays, getDayInTimeZone, type Day} from './day';

// Every UTC offset in use is a multiple of 15 minutes.
const OFFSET_STEP_MS = 15 * 60 * 1000;
const STEPS_PER_DAY = 96;

/** Returns the first instant of `day`. A binary search also handles a skipped midnight. */
export function getDayStart(day: Day, timeZone: string): Date {
  const utcMidnight = Date.parse(day);
  let lowStep = -STEPS_PER_DAY;
  let highStep = STEPS_PER_DAY;
  while (lowStep < highStep) {
    const step = Math.floor((lowStep + highStep) / 2);
    const instant = new Date(utcMidnight + step * OFFSET_STEP_MS);
    if (getDayInTimeZone(instant, timeZone) < day) {
      lowStep = step + 1;
    } else {
      highStep = step;
    }
  }
  return new Date(utcMidnight + lowStep * OFFSET_STEP_MS);
}

/** Returns the first instant after `day`. */
export function getDayEnd(day: Day, timeZone: string): Date {
  return getDayStart(addDays(day, 1), timeZone);
}
