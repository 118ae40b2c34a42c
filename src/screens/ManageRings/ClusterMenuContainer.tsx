import {useState, type ReactElement} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectEnteredRingIds} from '../../core/challenges/challengeSelectors';
import {deleteCluster} from '../../core/rings/clusterThunks';
import {selectAllRings} from '../../core/rings/ringSelectors';
import type {Cluster, Ring} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {formatCount} from '../../utils/formatNumber';
import {ClusterSheetContainer} from '../ClusterSheet/ClusterSheetContainer';

interface ClusterMenuContainerProps {
  cluster: Cluster;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: 1 | -1) => void;
}

function describeDeletion(
  cluster: Cluster,
  rings: Ring[],
  enteredRingIds: string[],
): string {
  if (rings.length === 0) {
    return 'This cluster is empty.';
  }
  const countText = formatCount(
    rings.length,
    cluster.kind === 'daily' ? 'ring' : 'counter',
  );
  const archivedCount = rings.filter(ring => ring.archived).length;
  const archivedText = archivedCount > 0 ? ` (${archivedCount} archived)` : '';
  const challengeWarning = rings.some(ring => enteredRingIds.includes(ring.id))
    ? ' You’ll also leave the challenges they’re entered in.'
    : '';
  return `This deletes its ${countText}${archivedText} with all history, and can’t be undone.${challengeWarning}`;
}

export function ClusterMenuContainer({
  cluster,
  canMoveUp,
  canMoveDown,
  onMove,
}: ClusterMenuContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const rings = useAppSelector(selectAllRings).filter(
    ring => ring.clusterId === cluster.id,
  );
  const enteredRingIds = useAppSelector(selectEnteredRingIds);
  const [visibleModal, setVisibleModal] = useState<
    'menu' | 'rename' | 'delete' | null
  >(null);

  function closeModal(): void {
    setVisibleModal(null);
  }

  function moveCluster(offset: 1 | -1): void {
    closeModal();
    onMove(offset);
  }

  function confirmDeletion(): void {
    closeModal();
    dispatch(deleteCluster(cluster.id));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={`Options for ${cluster.name}`}
        onPress={() => setVisibleModal('menu')}
      />
      <BottomSheet
        visible={visibleModal === 'menu'}
        title={cluster.name}
        onClose={closeModal}>
        <RowGroup>
          <ListRow
            icon="pencil"
            title="Rename"
            onPress={() => setVisibleModal('rename')}
          />
          {canMoveUp && (
            <ListRow
              icon="arrow-up"
              title="Move up"
              onPress={() => moveCluster(-1)}
            />
          )}
          {canMoveDown && (
            <ListRow
              icon="arrow-down"
              title="Move down"
              onPress={() => moveCluster(1)}
            />
          )}
          <ListRow
            icon="trash"
            title="Delete cluster"
            destructive
            onPress={() => setVisibleModal('delete')}
          />
        </RowGroup>
      </BottomSheet>
      <ClusterSheetContainer
        visible={visibleModal === 'rename'}
        cluster={cluster}
        onClose={closeModal}
      />
      <ConfirmDialog
        visible={visibleModal === 'delete'}
        title={`Delete ${cluster.name}?`}
        message={describeDeletion(cluster, rings, enteredRingIds)}
        confirmLabel="Delete"
        destructive
        onConfirm={confirmDeletion}
        onCancel={closeModal}
      />
    </>
  );
}
