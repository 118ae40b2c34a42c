import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {getButtonColors} from './buttonColors';
import type {ButtonVariant} from './buttonColors';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  colorHex?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  colorHex,
  disabled = false,
  loading = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const {backgroundColor, color} = getButtonColors(theme, variant, colorHex);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.pill,
        styles[size],
        loading && styles.loading,
        {backgroundColor},
        style,
      ]}>
      {loading && <ActivityIndicator color={color} />}
      {!loading && icon && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'heading'}
        align="center"
        style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  regular: {minHeight: 50, paddingHorizontal: SPACING.xl},
  small: {paddingHorizontal: SPACING.lg},
  loading: {opacity: 0.8},
  label: {flexShrink: 1},
});
