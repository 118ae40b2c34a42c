import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import type {Shade} from '../../domain/heatMap';

interface ShadeSymbolProps {
  shade: Shade;
  color: string;
}

const OUTLINE = (
  <Circle cx={6} cy={6} r={4.5} fill="none" stroke="currentColor" />
);

const SYMBOLS: Record<Shade, ReactElement | null> = {
  untracked: null,
  zero: OUTLINE,
  belowHalf: (
    <>
      {OUTLINE}
      <Path d="M6 6V1.5A4.5 4.5 0 0 1 10.5 6Z" />
    </>
  ),
  belowGoal: (
    <>
      {OUTLINE}
      <Path d="M6 6V1.5A4.5 4.5 0 1 1 2.1 8.25Z" />
    </>
  ),
  complete: (
    <Path
      d="M2 6.2 4.8 9 10 3"
      fill="none"
      stroke="currentColor"
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ),
  inactive: <Path d="M5.2 1.4A4.7 4.7 0 1 0 10.6 7 4 4 0 0 1 5.2 1.4Z" />,
  locked: (
    <>
      <Path
        d="M4 5.5V3.5a2 2 0 0 1 4 0v2"
        fill="none"
        stroke="currentColor"
        strokeWidth={1.2}
      />
      <Rect x={2.2} y={5} width={7.6} height={5.8} rx={1.3} />
    </>
  ),
};

/** Tells the shades apart without color. */
export function ShadeSymbol({shade, color}: ShadeSymbolProps): ReactElement {
  return (
    <Svg width={12} height={12} color={color} fill={color}>
      {SYMBOLS[shade]}
    </Svg>
  );
}
