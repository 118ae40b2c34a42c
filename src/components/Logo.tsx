import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {BRAND_COLORS, LIGHT_COLORS} from '../theme/colors';

interface LogoProps {
  size: number;
}

/** An open ring with a dot in its gap, around a progress arc. For dark backgrounds. */
export function Logo({size}: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path
        d="M88.99 37.33 A41 41 0 1 0 88.99 62.67"
        stroke={LIGHT_COLORS.inverseText}
        strokeWidth={14}
      />
      <Circle
        cx={50}
        cy={50}
        r={23}
        stroke={LIGHT_COLORS.translucentFill}
        strokeWidth={14}
      />
      <Path
        d="M50 27 A23 23 0 1 1 27 50"
        stroke={BRAND_COLORS.sky}
        strokeWidth={14}
      />
      <Circle cx={91} cy={50} r={7.5} fill={BRAND_COLORS.amber} />
    </Svg>
  );
}
