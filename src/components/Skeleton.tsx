import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Circle, Rect} from 'react-native-svg';
import {useNativeViews} from '../hooks/useNativeViews';
import {useTheme} from '../hooks/useTheme';
import {RADII} from '../theme/metrics';

interface SkeletonProps {
  accessibilityLabel?: string;
  rowCount?: number;
  /** Draws one block of this height, for a chart or a calendar, in place of rows. */
  blockHeight?: number;
}

const ROW_HEIGHT = 60;

function renderRowShapes(rowIndex: number): ReactElement[] {
  const top = rowIndex * ROW_HEIGHT;
  return [
    <Circle key={`avatar${rowIndex}`} cx={22} cy={top + 30} r={22} />,
    <Rect
      key={`title${rowIndex}`}
      x={56}
      y={top + 14}
      rx={7}
      width="55%"
      height={14}
    />,
    <Rect
      key={`subtitle${rowIndex}`}
      x={56}
      y={top + 36}
      rx={5}
      width="35%"
      height={10}
    />,
  ];
}

/** Card content for a first load. */
export function Skeleton({
  accessibilityLabel = 'Loading',
  rowCount = 3,
  blockHeight,
}: SkeletonProps): ReactElement {
  const {ContentLoader} = useNativeViews();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible aria-busy accessibilityLabel={accessibilityLabel}>
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={blockHeight ?? rowCount * ROW_HEIGHT}
        backgroundColor={colors.track}
        foregroundColor={colors.inset}>
        {blockHeight === undefined ? (
          Array.from({length: rowCount}, (_, index) => renderRowShapes(index))
        ) : (
          <Rect rx={RADII.panel} width="100%" height={blockHeight} />
        )}
      </ContentLoader>
    </View>
  );
}
