import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {BRAND_COLORS, LIGHT_COLORS} from '../theme/colors';

interface LogoProps {
  size: number;
}

/** Two nested arcs that form a C, for dark backgrounds. */
export function Logo({size}: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path
        d="M82.17 23 A42 42 0 1 0 82.17 77"
        stroke={LIGHT_COLORS.inverseText}
        strokeWidth={16}
      />
      <Path
        d="M66.85 35.86 A22 22 0 1 0 66.85 64.14"
        stroke={BRAND_COLORS.amber}
        strokeWidth={16}
      />
    </Svg>
  );
}
