import {useState, type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {logAmount} from '../../core/rings/logThunks';
import type {Ring} from '../../domain/ring';
import {useHapticDispatch} from '../../hooks/useHapticDispatch';
import {formatAmount} from '../../utils/formatNumber';
import {ExactAmountSheet} from './ExactAmountSheet';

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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stepText = formatAmount(ring.step);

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
      <ExactAmountSheet
        visible={isSheetVisible}
        ring={ring}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
