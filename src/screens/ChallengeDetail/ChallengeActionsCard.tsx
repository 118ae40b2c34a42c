import {useState, type ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {stopRecurrence} from '../../core/challenges/challengeThunks';
import {selectDailyRings} from '../../core/rings/ringSelectors';
import {toastShown} from '../../core/toast/toastSlice';
import {hasEnded} from '../../domain/challenges/schedule';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';

interface ChallengeActionsCardProps {
  challenge: Challenge;
  viewerId: string | null;
  onLeave: () => void;
}

export function ChallengeActionsCard({
  challenge,
  viewerId,
  onLeave,
}: ChallengeActionsCardProps): ReactElement {
  const {id, ringId, recurring, creatorId, season} = challenge;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ring = useAppSelector(selectDailyRings).find(
    candidate => candidate.id === ringId,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmStop(): void {
    setIsDialogVisible(false);
    dispatch(stopRecurrence(id));
    dispatch(
      toastShown({kind: 'success', message: 'This challenge won’t repeat.'}),
    );
  }

  return (
    <>
      <RowCard>
        {ring && (
          <ListRow
            icon="disc"
            iconColorHex={ring.colorHex}
            title="Your ring"
            subtitle={ring.name}
            onPress={() => navigation.navigate('RingDetail', {ringId: ring.id})}
          />
        )}
        {recurring && creatorId === viewerId && (
          <ListRow
            icon="repeat"
            title="Stop repeating"
            subtitle={`Make season ${season} the last`}
            onPress={() => setIsDialogVisible(true)}
          />
        )}
        <ListRow
          icon="exit"
          title="Leave challenge"
          subtitle={
            hasEnded(challenge) ? 'Removes it from your list' : undefined
          }
          destructive
          onPress={onLeave}
        />
      </RowCard>
      <ConfirmDialog
        visible={isDialogVisible}
        title="Stop repeating?"
        message="The current season is played to the end, and no new one starts."
        confirmLabel="Stop"
        onConfirm={confirmStop}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
