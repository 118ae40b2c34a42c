import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useTheme} from '../hooks/useTheme';
import {CARD_PADDING, RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';

interface CardProps {
  title?: string;
  /** Shown at the trailing edge of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  style,
  children,
}: CardProps): ReactElement {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, {backgroundColor: colors.card}, style]}>
      {title !== undefined && (
        <View style={[styles.titleRow, isLargeText && styles.wrapped]}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, gap: SPACING.md, borderRadius: RADII.card},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  wrapped: {flexWrap: 'wrap', rowGap: 0},
  title: {flexGrow: 1, flexShrink: 1},
});
