import {useState} from 'react';
import type {ReactElement} from 'react';
import {REPORT_REASONS, type ReportReason} from '../../../common/api/friends';
import type {UserSummary} from '../../../common/api/profile';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {
  blockUser,
  removeFriend,
  reportUser,
} from '../../core/friends/friendThunks';
import type {AppThunk} from '../../core/storeTypes';
import {useAppDispatch} from '../../hooks/useAppDispatch';

interface ModerationSheetProps {
  visible: boolean;
  user: UserSummary;
  /** False for the sender of a friend request, who cannot be removed. */
  isFriend: boolean;
  onClose: () => void;
  /** Called after removing or blocking `user`. */
  onRemoved?: () => void;
}

type Prompt = 'remove' | 'block' | 'report';

const REASON_LABELS: Record<ReportReason, string> = {
  offensiveContent: 'Offensive name or ring',
  harassment: 'Harassment',
  spam: 'Spam',
  other: 'Something else',
};

export function ModerationSheet({
  visible,
  user,
  isFriend,
  onClose,
  onRemoved,
}: ModerationSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const {userId, displayName} = user;

  function openPrompt(nextPrompt: Prompt): void {
    onClose();
    setPrompt(nextPrompt);
  }

  function closePrompt(): void {
    setPrompt(null);
  }

  function confirmRemoval(removal: AppThunk): void {
    closePrompt();
    dispatch(removal);
    onRemoved?.();
  }

  function confirmReport(reason: ReportReason): void {
    closePrompt();
    dispatch(reportUser(userId, reason));
  }

  return (
    <>
      <BottomSheet visible={visible} title={displayName} onClose={onClose}>
        <RowGroup>
          <ListRow
            title="Report"
            icon="flag"
            onPress={() => openPrompt('report')}
          />
          {isFriend && (
            <ListRow
              title="Remove friend"
              icon="person-remove"
              destructive
              onPress={() => openPrompt('remove')}
            />
          )}
          <ListRow
            title="Block this person"
            icon="ban"
            destructive
            onPress={() => openPrompt('block')}
          />
        </RowGroup>
      </BottomSheet>
      <BottomSheet
        visible={prompt === 'report'}
        title={`Report ${displayName}`}
        onClose={closePrompt}>
        <AppText color="secondaryText">
          What’s the problem? They won’t be told about your report.
        </AppText>
        <RowGroup>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={REASON_LABELS[reason]}
              onPress={() => confirmReport(reason)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
      <ConfirmDialog
        visible={prompt === 'remove'}
        title={`Remove ${displayName}?`}
        message="You’ll stop seeing each other’s rings, and you’ll leave the challenges you have in common."
        confirmLabel="Remove"
        destructive
        onConfirm={() => confirmRemoval(removeFriend(userId))}
        onCancel={closePrompt}
      />
      <ConfirmDialog
        visible={prompt === 'block'}
        title={`Block ${displayName}?`}
        message="They won’t be able to see your rings, nudge you or add you, and you’ll leave the challenges you have in common. To unblock them, add their invite code."
        confirmLabel="Block"
        destructive
        onConfirm={() => confirmRemoval(blockUser(user))}
        onCancel={closePrompt}
      />
    </>
  );
}
