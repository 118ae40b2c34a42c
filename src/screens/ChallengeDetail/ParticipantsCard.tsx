import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SPACING} from '../../theme/metrics';
import {formatUserNames} from '../../utils/formatUserNames';
import {RingTag} from '../Rings/RingTag';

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
    <Card title="Who’s in" style={styles.card}>
      <RowGroup>
        {participants.map(participant => (
          <ListRow
            key={participant.userId}
            title={formatUserNames([participant], viewerId)}
            leading={<Avatar name={participant.displayName} size={40} />}
            trailing={<RingTag {...STATUS_TAGS[participant.status]} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.md},
});
