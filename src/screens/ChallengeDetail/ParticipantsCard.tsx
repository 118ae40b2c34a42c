import type {ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {Avatar} from '../../components/Avatar';
import {IconCaption} from '../../components/IconCaption';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {formatUserNames} from '../../utils/formatUserNames';

interface ParticipantsCardProps {
  challenge: Challenge;
  viewerId: string | null;
}

const STATUS_TAGS = {
  accepted: {icon: 'checkmark-circle', color: 'success', label: 'Joined'},
  invited: {icon: 'time', color: 'secondaryText', label: 'Invited'},
} as const;

/** Shows who has answered, before the challenge starts. */
export function ParticipantsCard({
  challenge,
  viewerId,
}: ParticipantsCardProps): ReactElement {
  const participants = [
    ...challenge.participants.filter(({status}) => status === 'accepted'),
    ...challenge.participants.filter(({status}) => status === 'invited'),
  ];
  return (
    <RowCard title="Who’s in">
      {participants.map(participant => (
        <ListRow
          key={participant.userId}
          title={formatUserNames([participant], viewerId)}
          leading={<Avatar name={participant.displayName} size={40} />}
          trailing={<IconCaption {...STATUS_TAGS[participant.status]} />}
        />
      ))}
    </RowCard>
  );
}
