import {getYear} from '../../domain/historyPeriod';
import type {HistoryPeriod} from '../../domain/historyPeriod';
import {formatDay} from '../../utils/formatDate';

/** Returns, for example, `January 2027` or `2027`. */
export function formatPeriod({kind, startDay}: HistoryPeriod): string {
  return kind === 'month'
    ? formatDay(startDay, 'monthYear')
    : getYear(startDay);
}
