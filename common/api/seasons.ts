import {addDays, countDaysBetween} from '../day';
import type {Day} from '../day';
import type {Challenge, Season} from './challenges';

type SeasonSchedule = Pick<Challenge, 'firstStartDay' | 'days'>;

/** Returns the number of the season that contains `day`; below 1 before `firstStartDay`. */
export function getSeasonNumber(schedule: SeasonSchedule, day: Day): number {
  const dayIndex = countDaysBetween(schedule.firstStartDay, day);
  return Math.floor(dayIndex / schedule.days) + 1;
}

/** Returns the number of the latest season that has begun by `day`; below 1 before `firstStartDay`. */
export function getLatestSeasonNumber(
  schedule: SeasonSchedule & Pick<Challenge, 'lastSeason'>,
  day: Day,
): number {
  return Math.min(
    getSeasonNumber(schedule, day),
    schedule.lastSeason ?? Infinity,
  );
}

export function getSeason(schedule: SeasonSchedule, season: number): Season {
  const startDay = addDays(
    schedule.firstStartDay,
    (season - 1) * schedule.days,
  );
  return {season, startDay, endDay: addDays(startDay, schedule.days - 1)};
}
