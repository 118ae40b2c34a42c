import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {NestedRings} from '../../components/NestedRings';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';
import {RADII} from '../../theme/metrics';

const {amber, magenta, rose, sky, teal} = BRAND_COLORS;

const PEOPLE = [
  {size: 84, zIndex: 0, outerColor: amber, innerColor: teal, progress: 0.85},
  {size: 116, zIndex: 1, outerColor: sky, innerColor: magenta, progress: 0.75},
  {size: 84, zIndex: 0, outerColor: rose, innerColor: sky, progress: 0.55},
];

/** Three people, each inside their own rings. */
export function FriendsIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {PEOPLE.map(({size, zIndex, outerColor, innerColor, progress}) => (
        <View
          key={outerColor}
          style={[styles.disc, {zIndex, backgroundColor: colors.card}]}>
          <NestedRings
            size={size}
            maxStrokeWidth={size * 0.1}
            centerColor={colors.header}
            rings={[
              {id: 'outer', colorHex: outerColor, progress},
              {id: 'inner', colorHex: innerColor, progress: progress - 0.2},
            ]}>
            <Icon name="person" size={size * 0.24} color={colors.inverseText} />
          </NestedRings>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  disc: {marginHorizontal: -8, padding: 5, borderRadius: RADII.pill},
});
