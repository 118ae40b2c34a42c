import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/RowGroup';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {refreshHealthRings} from '../../core/health/healthThunks';
import {
  selectClusterDaySummaries,
  selectClusterRings,
} from '../../core/rings/ringSelectors';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SPACING} from '../../theme/metrics';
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
        {rings.some(ring => ring.source === 'manual') && (
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.hint}>
            Hold + to add an exact amount.
          </AppText>
        )}
      </ClusterDiscCard>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  hint: {marginBottom: SPACING.sm},
});
