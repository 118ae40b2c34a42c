import {createSelector} from '@reduxjs/toolkit';
import {isDailyRing} from '../../domain/ring';
import {selectAllRings, selectProgressByRingId} from '../rings/ringSelectors';

export interface UnannouncedBadge {
  ringId: string;
  ringName: string;
  milestone: number;
}

/** Every daily ring, with the archived ones last. */
export const selectHistoryRings = createSelector([selectAllRings], rings => {
  const dailyRings = rings.filter(isDailyRing);
  return [
    ...dailyRings.filter(ring => !ring.archived),
    ...dailyRings.filter(ring => ring.archived),
  ];
});

export const selectHighestUnannouncedBadge = createSelector(
  [selectAllRings, selectProgressByRingId],
  (rings, progressByRingId): UnannouncedBadge | undefined =>
    rings
      .flatMap(({id, name}) =>
        (progressByRingId[id]?.badges ?? [])
          .filter(badge => !badge.announced)
          .map(({milestone}) => ({ringId: id, ringName: name, milestone})),
      )
      .sort((first, second) => second.milestone - first.milestone)[0],
);
