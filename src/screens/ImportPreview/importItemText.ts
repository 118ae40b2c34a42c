import {ALL_WEEKDAYS} from '../../../common/day';
import {getYear} from '../../domain/historyPeriod';
import type {ImportedRing} from '../../domain/import/importTypes';
import {formatDay, formatWeekday} from '../../utils/formatDate';
import {formatAmountWithUnit, formatCount} from '../../utils/formatNumber';
import type {ImportItem} from './useImportSelection';

export function formatHistoryRange({dayRange}: ImportedRing): string {
  if (dayRange === null) {
    return 'No history';
  }
  const days = [...new Set([dayRange.startDay, dayRange.endDay])];
  return days.map(day => `${formatDay(day)}, ${getYear(day)}`).join(' – ');
}

/** Returns, for example, `Goal: 2 pages a day`, or `null` if `ring` has no goal. */
export function formatGoal({revisions, unit}: ImportedRing): string | null {
  const revision = revisions.at(-1);
  if (revision === undefined) {
    return null;
  }
  const {goal, activeDays} = revision;
  const schedule =
    activeDays.length === ALL_WEEKDAYS.length
      ? 'a day'
      : `on ${activeDays.map(weekday => formatWeekday(weekday)).join(', ')}`;
  return `Goal: ${formatAmountWithUnit(goal, unit)} ${schedule}`;
}

/** Says what importing the selected `item` does. */
export function formatOutcome(
  {ring, match, assignment}: ImportItem,
  changedDayCount: number,
): string {
  if (match) {
    const target = `${match.ring.archived ? 'archived ring' : 'ring'} of this name`;
    return changedDayCount === 0
      ? `Your ${target} is already up to date`
      : `Updates ${formatCount(changedDayCount, 'day')} in your ${target}`;
  }
  if (ring.archived) {
    return 'Arrives archived, as it is in the file';
  }
  return assignment?.exceedsFreeLimit
    ? 'Arrives archived: over the free limit'
    : `New ring in “${assignment?.clusterName}”`;
}
