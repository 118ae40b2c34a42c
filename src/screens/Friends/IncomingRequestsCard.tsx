import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {FriendRequest} from '../../../common/api/friends';
import type {UserSummary} from '../../../common/api/profile';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {
  acceptFriendRequest,
  declineFriendRequest,
} from '../../core/friends/friendThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {SPACING} from '../../theme/metrics';
import {ModerationSheet} from './ModerationSheet';

interface IncomingRequestsCardProps {
  requests: FriendRequest[];
}

export function IncomingRequestsCard({
  requests,
}: IncomingRequestsCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedUser, setSelectedUser] = useState<UserSummary>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderRequest(request: FriendRequest): ReactElement {
    const {displayName} = request.user;
    return (
      <ListRow
        key={request.id}
        title={displayName}
        accessibilityLabel={`Options for ${displayName}`}
        leading={<Avatar name={displayName} />}
        onPress={() => {
          setSelectedUser(request.user);
          setIsSheetVisible(true);
        }}
        trailing={
          <>
            <Button
              label="Accept"
              accessibilityLabel={`Accept ${displayName}`}
              size="small"
              onPress={() => dispatch(acceptFriendRequest(request))}
            />
            <IconButton
              icon="close"
              accessibilityLabel={`Decline ${displayName}`}
              onPress={() => dispatch(declineFriendRequest(request.id))}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      {requests.length > 0 && (
        <Card title="Friend requests" style={styles.card}>
          <RowGroup>{requests.map(renderRequest)}</RowGroup>
        </Card>
      )}
      {selectedUser && (
        <ModerationSheet
          visible={isSheetVisible}
          user={selectedUser}
          isFriend={false}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.md},
});
