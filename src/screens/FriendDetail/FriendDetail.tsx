import {useState} from 'react';
import type {ReactElement} from 'react';
import type {Friend} from '../../../common/api/friends';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {
  selectFriend,
  selectFriendsResponse,
} from '../../core/friends/friendSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetFriendsQuery} from '../../services/friends.api';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {OfflineNotice} from '../CacheStatus/OfflineNotice';
import {ModerationSheet} from '../Friends/ModerationSheet';
import {FriendProgress} from './FriendProgress';

interface FriendDetailProps {
  friendId: string;
  onBack: () => void;
}

export function FriendDetail({
  friendId,
  onBack,
}: FriendDetailProps): ReactElement {
  const query = useGetFriendsQuery();
  useRefetchOnFocus(query.refetch);
  const isLoaded = useAppSelector(selectFriendsResponse) !== undefined;
  // Keeps the content in place while the screen animates out.
  const [removedFriend, setRemovedFriend] = useState<Friend>();
  const friend =
    useAppSelector(state => selectFriend(state, friendId)) ?? removedFriend;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (friend === undefined) {
    return (
      <Screen title="Friend" onBack={onBack}>
        {isLoaded && !query.isFetching ? (
          <Card>
            <EmptyState
              icon="person-remove"
              title="No longer friends"
              message="To reconnect, add their invite code again."
              action={{label: 'Go back', onPress: onBack}}
            />
          </Card>
        ) : (
          <FirstLoadCard subject="your friend" query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Friend"
      onBack={onBack}
      onRefresh={query.refetch}
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="Friend options"
          variant="translucent"
          onPress={() => setIsSheetVisible(true)}
        />
      }>
      <FriendProgress
        friend={friend}
        notice={
          query.error && <OfflineNotice tag="Friends" onRetry={query.refetch} />
        }
      />
      <ModerationSheet
        visible={isSheetVisible}
        user={friend}
        isFriend
        onClose={() => setIsSheetVisible(false)}
        onRemoved={() => {
          setRemovedFriend(friend);
          onBack();
        }}
      />
    </Screen>
  );
}
