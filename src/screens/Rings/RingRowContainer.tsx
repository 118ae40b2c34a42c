import {memo, type ReactElement} from 'react';
import {selectRingProgress} from '../../core/rings/ringSelectors';
import type {Ring} from '../../domain/ring';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {HealthAccessNotice} from '../HealthAccess/HealthAccessNotice';
import {LogButtonsContainer} from './LogButtonsContainer';
import {RingRow} from './RingRow';

interface RingRowContainerProps {
  ring: Ring;
}

// Memoized, so that a log renders only its own row.
export const RingRowContainer = memo(function ConnectedRingRow({
  ring,
}: RingRowContainerProps): ReactElement | null {
  const navigation = useAppNavigation();
  const progress = useAppSelector(state => selectRingProgress(state, ring.id));
  if (!progress) {
    return null;
  }
  return (
    <RingRow
      ring={ring}
      today={progress.today}
      streakLength={progress.streak.current}
      onPress={() => navigation.navigate('RingDetail', {ringId: ring.id})}
      logButtons={
        ring.source === 'manual' && (
          <LogButtonsContainer
            ring={ring}
            canSubtract={progress.today.value > 0}
          />
        )
      }
      notice={<HealthAccessNotice ringId={ring.id} />}
    />
  );
});
