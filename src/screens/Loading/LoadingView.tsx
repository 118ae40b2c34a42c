import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {LIGHT_COLORS} from '../../theme/colors';

/** Matches LaunchScreen.storyboard, so that the transition from it is invisible. */
export function LoadingView(): ReactElement {
  return (
    <View
      accessible
      aria-busy
      accessibilityLabel="Loading Circlet"
      style={styles.container}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.gradientStart,
  },
});
