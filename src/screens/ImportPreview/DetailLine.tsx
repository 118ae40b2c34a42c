import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import type {ColorName} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function DetailLine({
  icon,
  text,
  color = 'text',
}: DetailLineProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={colors[color]} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  text: {flex: 1},
});
