import type {ReactElement} from 'react';
import type {FriendRequest} from '../../../common/api/friends';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {selectPendingInviteCodes} from '../../core/friends/friendSelectors';
import {removeFriend} from '../../core/friends/friendThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatInviteCode} from './formatInviteCode';

interface OutgoingRequestsCardProps {
  requests: FriendRequest[];
}

export function OutgoingRequestsCard({
  requests,
}: OutgoingRequestsCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const pendingInviteCodes = useAppSelector(selectPendingInviteCodes);
  if (requests.length === 0 && pendingInviteCodes.length === 0) {
    return null;
  }
  return (
    <RowCard title="Sent requests">
      {pendingInviteCodes.map(inviteCode => (
        <ListRow
          key={inviteCode}
          title={formatInviteCode(inviteCode)}
          subtitle="Waiting to send"
          leading={<IconBadge icon="time" size={44} />}
        />
      ))}
      {requests.map(({id, user}) => (
        <ListRow
          key={id}
          title={user.displayName}
          subtitle="Waiting for an answer"
          leading={<Avatar name={user.displayName} />}
          trailing={
            <Button
              label="Cancel"
              accessibilityLabel={`Cancel request to ${user.displayName}`}
              variant="neutral"
              size="small"
              onPress={() => dispatch(removeFriend(user.userId))}
            />
          }
        />
      ))}
    </RowCard>
  );
}
