import type {ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {Button} from '../../components/Button';
import {InvitationButtons} from '../../components/InvitationButtons';
import {Notice} from '../../components/Notice';
import {selectUserId} from '../../core/account/accountSlice';
import {selectIsEnteredRingMissing} from '../../core/challenges/challengeSelectors';
import {selectToday} from '../../core/rings/ringSelectors';
import {
  hasEnded,
  hasMultipleSeasons,
  isInvitation,
} from '../../domain/challenges/schedule';
import {findHeadToHead} from '../../domain/challenges/standings';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useParticipationModals} from '../ChallengeEntry/useParticipationModals';
import {ChallengeActionsCard} from './ChallengeActionsCard';
import {DailyScoresCard} from './DailyScoresCard';
import {ParticipantsCard} from './ParticipantsCard';
import {SeasonsCard} from './SeasonsCard';
import {StandingsCard} from './StandingsCard';
import {StatusNote} from './StatusNote';
import {SummaryCard} from './SummaryCard';

interface ChallengeCardsProps {
  challenge: Challenge;
  /** Shown under the first card. */
  notice: ReactElement | undefined;
  onLeft: () => void;
}

export function ChallengeCards({
  challenge,
  notice,
  onLeft,
}: ChallengeCardsProps): ReactElement {
  const navigation = useAppNavigation();
  const viewerId = useAppSelector(selectUserId);
  const today = useAppSelector(selectToday);
  const isRingMissing = useAppSelector(state =>
    selectIsEnteredRingMissing(state, challenge),
  );
  const {modals, openEntrySheet, openLeaveDialog} =
    useParticipationModals(onLeft);
  const headToHead = findHeadToHead(challenge, viewerId);

  return (
    <>
      <SummaryCard challenge={challenge} viewerId={viewerId} today={today}>
        {isInvitation(challenge) && (
          <InvitationButtons
            subject={challenge.metric}
            onAccept={() => openEntrySheet(challenge)}
            onDecline={() => openLeaveDialog(challenge)}
          />
        )}
        {isRingMissing && (
          <Notice
            kind="warning"
            title="Your ring isn’t on this iPhone"
            message="Your score so far is safe. Choose a ring to keep adding to it."
            action={{
              label: 'Choose a ring',
              onPress: () => openEntrySheet(challenge),
            }}
          />
        )}
        {hasEnded(challenge) && (
          <Button
            label={challenge.status === 'finished' ? 'Rematch' : 'Start again'}
            icon="refresh"
            onPress={() =>
              navigation.navigate('ChallengeEditor', {
                rematchChallengeId: challenge.id,
              })
            }
          />
        )}
        <StatusNote challenge={challenge} />
      </SummaryCard>
      {notice}
      {challenge.status === 'pending' && (
        <ParticipantsCard challenge={challenge} viewerId={viewerId} />
      )}
      {headToHead && (
        <>
          <DailyScoresCard
            challenge={challenge}
            headToHead={headToHead}
            today={today}
          />
          <StandingsCard challenge={challenge} viewerId={viewerId} />
        </>
      )}
      {hasMultipleSeasons(challenge) && challenge.results.length > 0 && (
        <SeasonsCard challenge={challenge} viewerId={viewerId} />
      )}
      {!isInvitation(challenge) && (
        <ChallengeActionsCard
          challenge={challenge}
          viewerId={viewerId}
          onLeave={() => openLeaveDialog(challenge)}
        />
      )}
      {modals}
    </>
  );
}
