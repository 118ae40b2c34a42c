import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {AccessibilityProps} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {MIN_TARGET_SIZE, RADII} from '../theme/metrics';
import {getButtonColors} from './buttonColors';
import type {ButtonVariant} from './buttonColors';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends AccessibilityProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: ButtonVariant;
  colorHex?: string;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'neutral',
  colorHex,
  size = MIN_TARGET_SIZE,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const {backgroundColor, color} = getButtonColors(theme, variant, colorHex);
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.circle, {width: size, height: size, backgroundColor}]}
      {...touchableProps}>
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
