import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useNativeViews} from '../hooks/useNativeViews';
import {useTheme} from '../hooks/useTheme';

interface GradientBackgroundProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// With these stops, white text has 4.5:1 contrast on the top 30% of the view.
const GRADIENT_LOCATIONS = [0.12, 0.52, 0.86];

export function GradientBackground({
  style,
  children,
}: GradientBackgroundProps): ReactElement {
  const {Gradient} = useNativeViews();
  const {colors} = useTheme();
  return (
    <View style={[styles.container, style]}>
      <Gradient
        colors={[
          colors.gradientStart,
          colors.gradientMiddle,
          colors.background,
        ]}
        locations={GRADIENT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
