import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconCaptionProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

export function IconCaption({
  icon,
  color,
  label,
}: IconCaptionProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={12} color={colors[color]} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
  label: {flexShrink: 1},
});
