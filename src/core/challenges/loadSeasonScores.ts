import type {Season} from '../../../common/api/challenges';
import type {DayScore} from '../../../common/api/scores';
import {getEarlierDay} from '../../../common/day';
import {getDayEnd} from '../../../common/dayBoundaries';
import {listDayScores} from '../../database/scoreRepository';
import type {Ring} from '../../domain/ring';
import type {AppThunk} from '../storeTypes';
import {selectEndDayTimeZone} from './challengeSelectors';
import {endDayReached} from './endDayTimeZonesSlice';

/** Reads the ring's scores for the days of `season` that have begun. */
export function loadSeasonScores(
  ring: Ring,
  {startDay, endDay}: Season,
): AppThunk<Promise<DayScore[]>> {
  return (dispatch, getState, {clock, database}) => {
    const {day, timeZone} = clock.getLocalTime();
    if (day === endDay) {
      dispatch(endDayReached({day, timeZone}));
    }
    const endTimeZone = selectEndDayTimeZone(getState(), endDay) ?? timeZone;
    const cutoffAt = getDayEnd(endDay, endTimeZone).toISOString();
    const range = {startDay, endDay: getEarlierDay(endDay, day)};
    return database.runTransaction(transaction =>
      listDayScores(transaction, ring, range, cutoffAt),
    );
  };
}
