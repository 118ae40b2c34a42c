import {selectLocalTime} from '../../core/clock/clockSlice';
import {selectFetchedAt} from '../../core/friendCache/friendCacheSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {ApiTag} from '../../services/api';
import {formatRelativeTime} from '../../utils/formatDate';

/** Returns the age of the cached response of `tag`, such as `5 min ago`. */
export function useCacheAge(tag: ApiTag): string | undefined {
  return useAppSelector(state => {
    const fetchedAt = selectFetchedAt(state, tag);
    return (
      fetchedAt && formatRelativeTime(fetchedAt, selectLocalTime(state).at)
    );
  });
}
