import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {resetCounters} from '../../core/rings/counterThunks';
import {selectClusterRings} from '../../core/rings/ringSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import type {ClusterPageProps} from './ClusterPageProps';
import {CounterContainer} from './CounterContainer';

export function SessionPageContainer({
  cluster,
  title,
  manageButton,
  emptyState,
}: ClusterPageProps): ReactElement {
  const dispatchWithHaptic = useHapticDispatch();
  const isLargeText = useIsLargeText();
  const rings = useAppSelector(state => selectClusterRings(state, cluster.id));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resetAllCounters(): void {
    setIsConfirmingReset(false);
    dispatchWithHaptic(resetCounters(rings.map(ring => ring.id)));
  }

  return (
    <ScreenScrollView>
      <Card style={styles.header}>
        <View style={[styles.title, !isLargeText && styles.centered]}>
          {title}
        </View>
        {manageButton}
      </Card>
      {rings.length === 0 && <Card>{emptyState}</Card>}
      {rings.map(ring => (
        <CounterContainer key={ring.id} ring={ring} />
      ))}
      {rings.length > 1 && (
        <Button
          label="Reset all"
          icon="refresh"
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingReset}
        title="Reset all counters?"
        message={`Every counter in ${cluster.name} goes back to its start value.`}
        confirmLabel="Reset"
        onConfirm={resetAllCounters}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md},
  title: {flex: 1},
  // Balances the button on the right.
  centered: {marginLeft: MIN_TARGET_SIZE + SPACING.md},
});
