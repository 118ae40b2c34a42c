import type {ReactElement} from 'react';
import {AmountSheet} from '../../components/AmountSheet';
import {logAmount} from '../../core/rings/logThunks';
import type {Ring} from '../../domain/ring';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {useServices} from '../../hooks/useServices';

interface ExactAmountSheetProps {
  visible: boolean;
  ring: Ring;
  onClose: () => void;
}

export function ExactAmountSheet({
  visible,
  ring,
  onClose,
}: ExactAmountSheetProps): ReactElement {
  const dispatchWithHaptic = useHapticDispatch();
  const {decimalSeparator} = useServices();

  async function logExactAmount(amount: number): Promise<void> {
    if (await dispatchWithHaptic(logAmount(ring.id, amount))) {
      onClose();
    }
  }

  return (
    <AmountSheet
      visible={visible}
      title={`Add to ${ring.name}`}
      submitLabel="Add"
      unit={ring.unit}
      decimalSeparator={decimalSeparator}
      onSubmit={logExactAmount}
      onClose={onClose}
    />
  );
}
