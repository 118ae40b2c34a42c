import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {NestedRings} from '../../components/NestedRings';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';

interface ProEmblemProps {
  size: number;
  /** Closes the rings. */
  isOwned: boolean;
}

const OPEN_RINGS = [
  {id: 'outer', colorHex: BRAND_COLORS.sky, progress: 0.88},
  {id: 'middle', colorHex: BRAND_COLORS.magenta, progress: 0.72},
  {id: 'inner', colorHex: BRAND_COLORS.amber, progress: 0.56},
];
const CLOSED_RINGS = OPEN_RINGS.map(ring => ({...ring, progress: 1}));

/** A decorative illustration, hidden from VoiceOver. */
export function ProEmblem({size, isOwned}: ProEmblemProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <NestedRings
        rings={isOwned ? CLOSED_RINGS : OPEN_RINGS}
        size={size}
        maxStrokeWidth={size * 0.075}
        centerColor={colors.header}>
        <AppText
          variant="title"
          color="inverseText"
          allowFontScaling={false}
          style={{fontSize: size * 0.14, lineHeight: size * 0.2}}>
          PRO
        </AppText>
      </NestedRings>
    </View>
  );
}
