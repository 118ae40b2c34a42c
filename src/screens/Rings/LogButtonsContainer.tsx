import {useState, type ReactElement} from 'react';
import {AmountSheet} from '../../components/AmountSheet';
import {IconButton} from '../../components/IconButton';
import {logAmount} from '../../core/rings/logThunks';
import type {Ring} from '../../domain/ring';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {useServices} from '../../hooks/useServices';
import {formatAmount} from '../../utils/formatNumber';

interface LogButtonsContainerProps {
  ring: Ring;
  canSubtract: boolean;
  /** Shown between the two buttons. */
  children?: ReactElement;
}

/** A manual ring's − and +, for a row that the parent lays out. Long-pressing + asks for an exact amount. */
export function LogButtonsContainer({
  ring,
  canSubtract,
  children,
}: LogButtonsContainerProps): ReactElement {
  const dispatchWithHaptic = useHapticDispatch();
  const {decimalSeparator} = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stepText = formatAmount(ring.step);

  async function logExactAmount(amount: number): Promise<void> {
    if (await dispatchWithHaptic(logAmount(ring.id, amount))) {
      setIsSheetVisible(false);
    }
  }

  return (
    <>
      <IconButton
        icon="remove"
        accessibilityLabel={`Subtract ${stepText} from ${ring.name}`}
        disabled={!canSubtract}
        onPress={() => dispatchWithHaptic(logAmount(ring.id, -ring.step))}
      />
      {children}
      <IconButton
        icon="add"
        variant="primary"
        colorHex={ring.colorHex}
        accessibilityLabel={`Add ${stepText} to ${ring.name}`}
        accessibilityActions={[
          {name: 'exactAmount', label: 'Add an exact amount'},
        ]}
        onAccessibilityAction={() => setIsSheetVisible(true)}
        onLongPress={() => setIsSheetVisible(true)}
        onPress={() => dispatchWithHaptic(logAmount(ring.id, ring.step))}
      />
      <AmountSheet
        visible={isSheetVisible}
        title={`Add to ${ring.name}`}
        submitLabel="Add"
        unit={ring.unit}
        decimalSeparator={decimalSeparator}
        onSubmit={logExactAmount}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
