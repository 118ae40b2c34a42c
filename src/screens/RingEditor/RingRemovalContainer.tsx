import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {selectEnteredRingIds} from '../../core/challenges/challengeSelectors';
import type {WriteThunk} from '../../core/rings/commitWrite';
import {archiveRing, deleteRing} from '../../core/rings/ringThunks';
import type {Ring} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';

interface RingRemovalContainerProps {
  ring: Ring;
  onRemoved: () => void;
}

export function RingRemovalContainer({
  ring,
  onRemoved,
}: RingRemovalContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const isInChallenge = useAppSelector(state =>
    selectEnteredRingIds(state).includes(ring.id),
  );
  const [visibleDialog, setVisibleDialog] = useState<
    'archive' | 'delete' | null
  >(null);
  const challengeWarning = isInChallenge
    ? ' You’ll also leave the challenges it’s entered in.'
    : '';

  async function removeRing(write: WriteThunk): Promise<void> {
    setVisibleDialog(null);
    if (await dispatch(write)) {
      onRemoved();
    }
  }

  return (
    <>
      <RowCard>
        {!ring.archived && (
          <ListRow
            icon="archive"
            title="Archive"
            subtitle="Put it away and keep its history"
            onPress={() => setVisibleDialog('archive')}
          />
        )}
        <ListRow
          icon="trash"
          title="Delete"
          destructive
          onPress={() => setVisibleDialog('delete')}
        />
      </RowCard>
      <ConfirmDialog
        visible={visibleDialog === 'archive'}
        title={`Archive ${ring.name}?`}
        message={`Nothing is lost, and you can restore it from Manage rings.${challengeWarning}`}
        confirmLabel="Archive"
        onConfirm={() => removeRing(archiveRing(ring.id))}
        onCancel={() => setVisibleDialog(null)}
      />
      <ConfirmDialog
        visible={visibleDialog === 'delete'}
        title={`Delete ${ring.name}?`}
        message={`Its whole history is deleted too. This can’t be undone.${challengeWarning}`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => removeRing(deleteRing(ring.id))}
        onCancel={() => setVisibleDialog(null)}
      />
    </>
  );
}
