import type {ReactElement} from 'react';
import Svg, {Line, Rect} from 'react-native-svg';
import type {UnlockedDay} from '../../domain/heatMap';
import {useTheme} from '../../hooks/useTheme';
import {getShadeColors} from '../../theme/shadeColors';
import {computeAxisMaximum, listGoalSegments} from './barChartLayout';

interface BarChartProps {
  days: UnlockedDay[];
  colorHex: string;
}

export const GOAL_LINE_PROPS = {strokeWidth: 1.5, strokeDasharray: '4 3'};

const CHART_HEIGHT = 132;
const MAX_BAR_HEIGHT = CHART_HEIGHT - 2;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 4;
/** The part of its column that a bar fills. */
const BAR_WIDTH_FRACTION = 0.64;

export function BarChart({days, colorHex}: BarChartProps): ReactElement {
  const theme = useTheme();
  const {colors} = theme;
  const axisMaximum = computeAxisMaximum(days);

  function scaleAmount(amount: number): number {
    return Math.max((amount / axisMaximum) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  }

  function scaleColumns(columnCount: number): string {
    return `${(columnCount / days.length) * 100}%`;
  }

  function getBarColor({value, active, completed}: UnlockedDay): string {
    if (value === 0) {
      return colors.track;
    }
    if (!active) {
      return colors.border;
    }
    const shade = completed ? 'complete' : 'belowGoal';
    return getShadeColors(theme, shade, colorHex).backgroundColor;
  }

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Rect y={1} width="100%" height={1} fill={colors.separator} />
      {days.map((day, index) => (
        <Rect
          key={day.day}
          x={scaleColumns(index + (1 - BAR_WIDTH_FRACTION) / 2)}
          y={CHART_HEIGHT - scaleAmount(day.value)}
          width={scaleColumns(BAR_WIDTH_FRACTION)}
          height={scaleAmount(day.value)}
          rx={BAR_RADIUS}
          fill={getBarColor(day)}
        />
      ))}
      {listGoalSegments(days).map(({goal, startIndex, endIndex}) => (
        <Line
          key={startIndex}
          x1={scaleColumns(startIndex)}
          x2={scaleColumns(endIndex + 1)}
          y1={CHART_HEIGHT - scaleAmount(goal)}
          y2={CHART_HEIGHT - scaleAmount(goal)}
          stroke={colors.text}
          {...GOAL_LINE_PROPS}
        />
      ))}
    </Svg>
  );
}
