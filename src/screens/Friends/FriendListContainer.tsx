import type {ReactElement} from 'react';
import {CardList} from '../../components/CardList';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {
  selectFriends,
  selectFriendsResponse,
} from '../../core/friends/friendSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetFriendsQuery} from '../../services/friends.api';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {OfflineNotice} from '../CacheStatus/OfflineNotice';
import {UpdatedTime} from '../CacheStatus/UpdatedTime';
import {AddFriendCard} from './AddFriendCard';
import {FriendRow} from './FriendRow';
import {IncomingRequestsCard} from './IncomingRequestsCard';
import {OutgoingRequestsCard} from './OutgoingRequestsCard';
import {SharedRingsCard} from './SharedRingsCard';

/** From this many friends on, the sharing settings move above the list. */
const MIN_LONG_LIST_LENGTH = 6;

export function FriendListContainer(): ReactElement {
  const query = useGetFriendsQuery();
  useRefetchOnFocus(query.refetch);
  const response = useAppSelector(selectFriendsResponse);
  const friends = useAppSelector(selectFriends);

  if (response === undefined) {
    return (
      <ScreenScrollView>
        <FirstLoadCard subject="your friends" query={query} />
      </ScreenScrollView>
    );
  }
  const isLongList = friends.length >= MIN_LONG_LIST_LENGTH;

  return (
    <CardList
      title="Today"
      accessory={<UpdatedTime tag="Friends" />}
      items={friends}
      getKey={friend => friend.userId}
      renderRow={friend => <FriendRow friend={friend} />}
      emptyState={
        <ListRow
          title="No friends yet"
          subtitle="Send a friend your code, or enter theirs. You’ll see their rings here."
          leading={<IconBadge icon="people" size={56} />}
        />
      }
      header={
        <>
          {query.error && (
            <OfflineNotice tag="Friends" onRetry={query.refetch} />
          )}
          <IncomingRequestsCard requests={response.incomingRequests} />
          {isLongList && <SharedRingsCard />}
        </>
      }
      footer={
        <>
          <AddFriendCard />
          <OutgoingRequestsCard requests={response.outgoingRequests} />
          {!isLongList && <SharedRingsCard />}
        </>
      }
      onRefresh={query.refetch}
    />
  );
}
