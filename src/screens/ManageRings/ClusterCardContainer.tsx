import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {selectClusterRings} from '../../core/rings/ringSelectors';
import {reorderRings} from '../../core/rings/ringThunks';
import type {Cluster} from '../../domain/ring';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SortableRingList} from './SortableRingList';

interface ClusterCardContainerProps {
  cluster: Cluster;
  menu: ReactElement;
}

export function ClusterCardContainer({
  cluster,
  menu,
}: ClusterCardContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const rings = useAppSelector(state => selectClusterRings(state, cluster.id));
  const addLabel = cluster.kind === 'daily' ? 'Add ring' : 'Add counter';
  return (
    <Card title={cluster.name} accessory={menu}>
      <SortableRingList
        // A new order remounts the list, which clears the drag offsets in the same frame.
        key={rings.map(ring => ring.id).join()}
        rings={rings}
        onOpenRing={ringId => navigation.navigate('RingEditor', {ringId})}
        onReorder={ringIds => dispatch(reorderRings(ringIds))}
      />
      <Button
        label={addLabel}
        accessibilityLabel={`${addLabel} to ${cluster.name}`}
        icon="add"
        size="small"
        variant="secondary"
        onPress={() =>
          navigation.navigate('RingEditor', {clusterId: cluster.id})
        }
      />
    </Card>
  );
}
