import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import type {ColorName} from '../../theme/colors';

interface RingTagProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

export function RingTag({icon, color, label}: RingTagProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={12} color={colors[color]} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
