import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {selectCachedFeedPage} from '../../core/friends/friendSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetFeedInfiniteQuery} from '../../services/feed.api';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {OfflineNotice} from '../CacheStatus/OfflineNotice';
import {UpdatedTime} from '../CacheStatus/UpdatedTime';
import {FeedRow} from './FeedRow';

interface ActivityFeedContainerProps {
  onAddFriend: () => void;
}

export function ActivityFeedContainer({
  onAddFriend,
}: ActivityFeedContainerProps): ReactElement {
  const query = useGetFeedInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  const cachedPage = useAppSelector(selectCachedFeedPage);
  const items =
    query.data?.pages.flatMap(page => page.items) ?? cachedPage?.items;

  if (items === undefined) {
    return (
      <ScreenScrollView>
        <FirstLoadCard subject="activity" query={query} />
      </ScreenScrollView>
    );
  }

  function loadNextPage(): void {
    query.fetchNextPage();
  }

  return (
    <CardList
      title="Latest"
      accessory={<UpdatedTime tag="Feed" />}
      items={items}
      getKey={item => item.id}
      renderRow={item => <FeedRow item={item} />}
      emptyState={
        <EmptyState
          icon="sparkles"
          title="No activity yet"
          message="Add a friend and share a ring to see activity here."
          action={{label: 'Add a friend', onPress: onAddFriend}}
        />
      }
      header={
        query.error && <OfflineNotice tag="Feed" onRetry={query.refetch} />
      }
      footer={
        query.hasNextPage && (
          <Button
            label="Show earlier activity"
            loading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        )
      }
      onRefresh={query.refetch}
      // After a failure only the button retries, so that scrolling cannot loop.
      onEndReached={
        query.hasNextPage && !query.error ? loadNextPage : undefined
      }
    />
  );
}
