import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** Shows a small ring of this color before the label. */
  colorHex?: string;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  selected = false,
  icon,
  colorHex,
}: ChipProps): ReactElement {
  const {colors, getRingColor} = useTheme();
  const color = selected ? colors.selectionText : colors.text;
  const backgroundColor = selected ? colors.selection : colors.inset;
  const borderColor = selected ? colors.selection : colors.separator;
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-selected={role === 'button' ? selected : undefined}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor, borderColor}]}>
      {colorHex !== undefined && (
        <View style={[styles.swatch, {borderColor: getRingColor(colorHex)}]} />
      )}
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  swatch: {width: 16, height: 16, borderWidth: 4, borderRadius: RADII.pill},
  label: {flexShrink: 1},
});
