import {createSelector} from '@reduxjs/toolkit';
import {isHealthRing} from '../../domain/healthMetrics';
import {selectUnarchivedRings} from '../rings/ringSelectors';

/** The unarchived rings that fill from the health store. */
export const selectHealthRings = createSelector(
  [selectUnarchivedRings],
  rings => rings.filter(isHealthRing),
);
