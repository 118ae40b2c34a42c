import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FriendRequest} from '../../../common/api/friends';
import type {UserSummary} from '../../../common/api/profile';
import {Avatar} from '../../components/Avatar';
import {InvitationButtons} from '../../components/InvitationButtons';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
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
      <View key={request.id}>
        <ListRow
          title={displayName}
          accessibilityLabel={`Options for ${displayName}`}
          leading={<Avatar name={displayName} />}
          onPress={() => {
            setSelectedUser(request.user);
            setIsSheetVisible(true);
          }}
        />
        <InvitationButtons
          subject={displayName}
          onAccept={() => dispatch(acceptFriendRequest(request))}
          onDecline={() => dispatch(declineFriendRequest(request.id))}
          style={styles.buttons}
        />
      </View>
    );
  }

  return (
    <>
      {requests.length > 0 && (
        <RowCard title="Friend requests">{requests.map(renderRequest)}</RowCard>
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
  buttons: {marginBottom: SPACING.md},
});
