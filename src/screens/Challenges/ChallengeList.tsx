import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import {InvitationButtons} from '../../components/InvitationButtons';
import {RowCard} from '../../components/RowCard';
import {hasEnded, isInvitation} from '../../domain/challenges/schedule';
import {SPACING} from '../../theme/metrics';
import {UpdatedTime} from '../CacheStatus/UpdatedTime';
import {ChallengeRow} from './ChallengeRow';

interface ChallengeListProps {
  challenges: Challenge[];
  onAccept: (challenge: Challenge) => void;
  onDecline: (challenge: Challenge) => void;
}

const SECTION_TITLES = [
  'Invitations',
  'Active',
  'Pending',
  'Finished',
] as const;

function getSectionTitle(
  challenge: Challenge,
): (typeof SECTION_TITLES)[number] {
  if (hasEnded(challenge)) {
    return 'Finished';
  }
  if (isInvitation(challenge)) {
    return 'Invitations';
  }
  return challenge.status === 'active' ? 'Active' : 'Pending';
}

export function ChallengeList({
  challenges,
  onAccept,
  onDecline,
}: ChallengeListProps): ReactElement {
  const sections = SECTION_TITLES.map(title => ({
    title,
    items: challenges.filter(challenge => getSectionTitle(challenge) === title),
  })).filter(({items}) => items.length > 0);

  function renderChallenge(challenge: Challenge): ReactElement {
    return isInvitation(challenge) ? (
      <View key={challenge.id}>
        <ChallengeRow challenge={challenge} />
        <InvitationButtons
          subject={challenge.metric}
          onAccept={() => onAccept(challenge)}
          onDecline={() => onDecline(challenge)}
          style={styles.buttons}
        />
      </View>
    ) : (
      <ChallengeRow key={challenge.id} challenge={challenge} />
    );
  }

  return (
    <>
      {sections.map(({title, items}, index) => (
        <RowCard
          key={title}
          title={title}
          accessory={index === 0 && <UpdatedTime tag="Challenges" />}>
          {items.map(renderChallenge)}
        </RowCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {marginBottom: SPACING.md},
});
