import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {requireRingCapacity} from '../../core/pro/proThunks';
import {selectAllRings} from '../../core/rings/ringSelectors';
import {restoreRing} from '../../core/rings/ringThunks';
import type {Ring} from '../../domain/ring';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SPACING} from '../../theme/metrics';
import {RingLink} from './RingLink';

export function ArchivedRingsContainer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const archivedRings = useAppSelector(selectAllRings).filter(
    ring => ring.archived,
  );
  if (archivedRings.length === 0) {
    return null;
  }

  async function restoreWithinLimit(ring: Ring): Promise<void> {
    if (await dispatch(requireRingCapacity(ring.clusterId))) {
      await dispatch(restoreRing(ring.id));
    }
  }

  return (
    <Card title="Archived">
      {archivedRings.map(ring => (
        <View key={ring.id} style={styles.row}>
          <RingLink
            ring={ring}
            onPress={() => navigation.navigate('RingEditor', {ringId: ring.id})}
          />
          <Button
            label="Restore"
            size="small"
            variant="secondary"
            accessibilityLabel={`Restore ${ring.name}`}
            onPress={() => restoreWithinLimit(ring)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
