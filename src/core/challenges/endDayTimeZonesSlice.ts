import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addDays, type Day} from '../../../common/day';

// Longer than any season accepts late scores.
const RETENTION_DAY_COUNT = 7;

const initialState: Record<Day, string> = {};

/**
 * The phone's time zone on each season's `endDay`. In the zone of a later
 * eastward trip, the entries of that evening would fall after the season.
 */
const endDayTimeZonesSlice = createSlice({
  name: 'endDayTimeZones',
  initialState,
  reducers: {
    endDayReached: (
      timeZonesByDay,
      {payload}: PayloadAction<{day: Day; timeZone: string}>,
    ) => {
      timeZonesByDay[payload.day] = payload.timeZone;
      const earliestDay = addDays(payload.day, -RETENTION_DAY_COUNT);
      for (const day of Object.keys(timeZonesByDay)) {
        if (day < earliestDay) {
          delete timeZonesByDay[day];
        }
      }
    },
  },
});

export const {endDayReached} = endDayTimeZonesSlice.actions;
export const endDayTimeZonesReducer = endDayTimeZonesSlice.reducer;
