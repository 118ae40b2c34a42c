import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Logo} from './Logo';

interface WordmarkProps {
  /** The height of the logo; the name scales with it. */
  size?: number;
}

/** The logo and the app's name, for dark backgrounds. */
export function Wordmark({size = 26}: WordmarkProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Circlet"
      style={[styles.row, {gap: size * 0.2}]}>
      <Logo size={size} />
      <AppText
        variant="title"
        color="inverseText"
        allowFontScaling={false}
        style={{fontSize: size * 0.78, lineHeight: size * 1.15}}>
        circlet
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
