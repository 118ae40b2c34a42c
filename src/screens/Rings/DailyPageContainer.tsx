import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {RowGroup} from '../../components/RowGroup';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {refreshHealthRings} from '../../core/health/healthThunks';
import {
  selectClusterDaySummaries,
  selectClusterRings,
} from '../../core/rings/ringSelectors';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {ClusterDiscCard} from './ClusterDiscCard';
import type {ClusterPageProps} from './ClusterPageProps';
import {RingRowContainer} from './RingRowContainer';

export function DailyPageContainer({
  cluster,
  title,
  manageButton,
  emptyState,
}: ClusterPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const rings = useAppSelector(state => selectClusterRings(state, cluster.id));
  const daySummaries = useAppSelector(
    state => selectClusterDaySummaries(state, cluster.id),
    shallowEqual,
  );
  return (
    <ScreenScrollView onRefresh={() => dispatch(refreshHealthRings())}>
      <ClusterDiscCard
        clusterName={cluster.name}
        rings={rings}
        daySummaries={daySummaries}
        action={manageButton}>
        {title}
        {rings.length === 0 && emptyState}
        <RowGroup>
          {rings.map(ring => (
            <RingRowContainer key={ring.id} ring={ring} />
          ))}
        </RowGroup>
      </ClusterDiscCard>
    </ScreenScrollView>
  );
}
