import type {ReactElement} from 'react';
import {Circle, Rect} from 'react-native-svg';
import type {Shade} from '../../domain/heatMap';
import {useTheme} from '../../hooks/useTheme';

interface DayDotProps {
  shade: Shade;
  /** The ring's color for the current theme. */
  ringColor: string;
  columnIndex?: number;
  rowIndex?: number;
}

/** The side of one day's square, in viewBox units. */
export const DOT_CELL_SIZE = 10;

// The radius grows with the progress, so that color is not the only signal.
const PROGRESS_DOTS = {
  zero: {r: 1.3, opacity: 0.7},
  belowHalf: {r: 2.4, opacity: 0.7},
  belowGoal: {r: 3.4, opacity: 0.7},
  complete: {r: 4.4, opacity: 1},
};

/** One day of the year heat map. */
export function DayDot({
  shade,
  ringColor,
  columnIndex = 0,
  rowIndex = 0,
}: DayDotProps): ReactElement {
  const {colors} = useTheme();
  const cx = (columnIndex + 0.5) * DOT_CELL_SIZE;
  const cy = (rowIndex + 0.5) * DOT_CELL_SIZE;
  switch (shade) {
    case 'locked':
    case 'untracked':
      return (
        <Circle
          cx={cx}
          cy={cy}
          r={PROGRESS_DOTS.complete.r}
          fill={colors.track}
          opacity={0.6}
        />
      );
    case 'inactive':
      return (
        <Rect
          x={cx - 3}
          y={cy - 1}
          width={6}
          height={2}
          rx={1}
          fill={colors.border}
        />
      );
    default:
      return (
        <Circle cx={cx} cy={cy} fill={ringColor} {...PROGRESS_DOTS[shade]} />
      );
  }
}
