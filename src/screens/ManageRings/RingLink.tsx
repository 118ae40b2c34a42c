import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import type {Ring} from '../../domain/ring';
import {SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';

interface RingLinkProps {
  ring: Ring;
  onPress: () => void;
}

export function RingLink({ring, onPress}: RingLinkProps): ReactElement {
  const {id, name, colorHex} = ring;
  return (
    <Touchable
      accessibilityLabel={`Edit ${name}`}
      onPress={onPress}
      style={styles.link}>
      <NestedRings
        size={26}
        animated={false}
        rings={[{id, colorHex, progress: 1}]}
      />
      <AppText
        variant="bodyLarge"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  name: {flex: 1},
});
