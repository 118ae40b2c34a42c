import {useState, type ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {leaveChallenge} from '../../core/challenges/leaveThunks';
import {isInvitation} from '../../domain/challenges/schedule';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {RingEntrySheet} from './RingEntrySheet';

type ModalName = 'entry' | 'leave';

interface ParticipationModals {
  modals: ReactElement | undefined;
  /** Opens the ring picker, which accepts an invitation or replaces a missing ring. */
  openEntrySheet: (challenge: Challenge) => void;
  /** Asks before declining or leaving. */
  openLeaveDialog: (challenge: Challenge) => void;
}

const DECLINE_TEXTS = {
  title: 'Decline this challenge?',
  message: 'You won’t be able to join it later.',
  confirmLabel: 'Decline it',
};

const LEAVE_TEXTS = {
  title: 'Leave this challenge?',
  message:
    'Your scores and wins are removed from it, and you can’t rejoin. Your ring stays as it is.',
  confirmLabel: 'Leave',
};

/** The modals keep their own copy of the challenge, whose row can unmount while they close. */
export function useParticipationModals(
  onLeft?: () => void,
): ParticipationModals {
  const dispatch = useAppDispatch();
  const [challenge, setChallenge] = useState<Challenge>();
  const [visibleModal, setVisibleModal] = useState<ModalName | null>(null);
  // As the sheet's key, it resets the draft.
  const [openCount, setOpenCount] = useState(0);

  function openModal(name: ModalName, selectedChallenge: Challenge): void {
    setChallenge(selectedChallenge);
    setVisibleModal(name);
    setOpenCount(openCount + 1);
  }

  function closeModal(): void {
    setVisibleModal(null);
  }

  function confirmLeave(challengeId: string): void {
    closeModal();
    onLeft?.();
    dispatch(leaveChallenge(challengeId));
  }

  return {
    openEntrySheet: selected => openModal('entry', selected),
    openLeaveDialog: selected => openModal('leave', selected),
    modals: challenge && (
      <>
        <RingEntrySheet
          key={openCount}
          visible={visibleModal === 'entry'}
          challenge={challenge}
          onClose={closeModal}
        />
        <ConfirmDialog
          visible={visibleModal === 'leave'}
          {...(isInvitation(challenge) ? DECLINE_TEXTS : LEAVE_TEXTS)}
          destructive
          onConfirm={() => confirmLeave(challenge.id)}
          onCancel={closeModal}
        />
      </>
    ),
  };
}
