import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {adjustCounter, resetCounters} from '../../core/rings/counterThunks';
import {selectCounter} from '../../core/rings/ringSelectors';
import type {Ring} from '../../domain/ring';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {formatAmount} from '../../utils/formatNumber';
import {CounterCard} from './CounterCard';

interface CounterContainerProps {
  ring: Ring;
}

export function CounterContainer({
  ring,
}: CounterContainerProps): ReactElement | null {
  const dispatchWithHaptic = useHapticDispatch();
  const navigation = useAppNavigation();
  const counter = useAppSelector(state => selectCounter(state, ring.id));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  if (!counter) {
    return null;
  }

  function resetCounter(): void {
    setIsConfirmingReset(false);
    dispatchWithHaptic(resetCounters([ring.id]));
  }

  return (
    <>
      <CounterCard
        ring={ring}
        value={counter.value}
        onAdjust={delta => dispatchWithHaptic(adjustCounter(ring.id, delta))}
        onEdit={() => navigation.navigate('RingEditor', {ringId: ring.id})}
        onReset={() => setIsConfirmingReset(true)}
      />
      <ConfirmDialog
        visible={isConfirmingReset}
        title={`Reset ${ring.name}?`}
        message={`It goes back to ${formatAmount(ring.startValue)}.`}
        confirmLabel="Reset"
        onConfirm={resetCounter}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
