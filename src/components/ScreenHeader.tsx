import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../hooks/useTheme';
import {HEADER_HEIGHT, RADII, SPACING} from '../theme/metrics';
import {MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {Wordmark} from './Wordmark';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

const EDGE_WIDTH = 3;

export function ScreenHeader({
  title,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.edge, {backgroundColor: colors.headerEdge}]}>
      <View
        style={[
          styles.bar,
          {backgroundColor: colors.header, paddingTop: insets.top},
        ]}>
        <View style={styles.row}>
          {onBack ? (
            <Touchable
              accessibilityLabel="Back"
              onPress={() => onBack()}
              style={styles.backButton}>
              <Icon name="chevron-back" size={24} color={colors.inverseText} />
              <AppText
                variant="bodyLarge"
                color="inverseText"
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                Back
              </AppText>
            </Touchable>
          ) : (
            <Wordmark />
          )}
          <AppText
            role="heading"
            variant="heading"
            color="inverseText"
            align="right"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    zIndex: 1,
    paddingBottom: EDGE_WIDTH,
    borderBottomLeftRadius: RADII.header + EDGE_WIDTH,
    borderBottomRightRadius: RADII.header + EDGE_WIDTH,
  },
  bar: {
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEADER_HEIGHT,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  backButton: {flexDirection: 'row', alignItems: 'center', marginLeft: -6},
  title: {flex: 1},
});
