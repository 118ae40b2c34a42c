import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import {MIN_TARGET_SIZE} from '../../theme/metrics';

export interface DragState {
  index: number;
  translationY: number;
}

interface SortableRowProps {
  name: string;
  index: number;
  /** Shared by the rows of one list; `null` while no row is dragged. */
  dragState: SharedValue<DragState | null>;
  /** `offset` is in rows, positive downward. */
  onMove: (offset: number) => void;
  children: ReactNode;
}

const ROW_HEIGHT = 60;

const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
];

/** Returns the offset, in rows, by which the dragged row displaces the row at `index`. */
function computeDisplacement(index: number, drag: DragState): number {
  'worklet';
  const targetIndex = drag.index + Math.round(drag.translationY / ROW_HEIGHT);
  if (drag.index < index && index <= targetIndex) {
    return -1;
  }
  return targetIndex <= index && index < drag.index ? 1 : 0;
}

export function SortableRow({
  name,
  index,
  dragState,
  onMove,
  children,
}: SortableRowProps): ReactElement {
  const {colors} = useTheme();

  const panGesture = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 0,
    onUpdate: ({translationY}) => {
      'worklet';
      dragState.set({index, translationY});
    },
    onDeactivate: ({translationY, canceled}) => {
      'worklet';
      scheduleOnRN(
        onMove,
        canceled ? 0 : Math.round(translationY / ROW_HEIGHT),
      );
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (drag?.index === index) {
      return {zIndex: 1, transform: [{translateY: drag.translationY}]};
    }
    const displacement = drag ? computeDisplacement(index, drag) : 0;
    return {
      zIndex: 0,
      transform: [{translateY: withTiming(displacement * ROW_HEIGHT)}],
    };
  });

  return (
    <Animated.View
      style={[styles.row, {backgroundColor: colors.card}, dragStyle]}>
      {children}
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="button"
          accessibilityLabel={`Reorder ${name}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={styles.handle}>
          <Icon name="reorder-three" size={26} color={colors.secondaryText} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT},
  handle: {
    width: MIN_TARGET_SIZE,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
