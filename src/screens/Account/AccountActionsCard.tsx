import {useState} from 'react';
import type {ReactElement} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {signedOut} from '../../core/account/accountSlice';
import {deleteAccount} from '../../core/account/authThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';

export function AccountActionsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const [prompt, setPrompt] = useState<'signOut' | 'delete' | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    await dispatch(deleteAccount());
    setIsDeleting(false);
    setPrompt(null);
  }

  return (
    <>
      <RowCard>
        <ListRow
          title="Sign out"
          icon="log-out"
          onPress={() => setPrompt('signOut')}
        />
        <ListRow
          title="Delete account"
          icon="trash"
          destructive
          onPress={() => setPrompt('delete')}
        />
      </RowCard>
      <ConfirmDialog
        visible={prompt === 'signOut'}
        title="Sign out?"
        message="Friends won’t see your rings until you sign in again. Your rings and history stay on this iPhone."
        confirmLabel="Sign out"
        onConfirm={() => dispatch(signedOut())}
        onCancel={() => setPrompt(null)}
      />
      <ConfirmDialog
        visible={prompt === 'delete'}
        title="Delete your account?"
        message="This permanently removes your profile, friends, shared progress and challenges. Your rings, history and Pro stay on this iPhone."
        confirmLabel="Delete"
        destructive
        loading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setPrompt(null)}
      />
    </>
  );
}
