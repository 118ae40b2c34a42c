import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {NestedRings} from './NestedRings';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  colorHex?: string;
  action?: {label: string; onPress: () => void};
}

/** Card content that says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  colorHex,
  action,
}: EmptyStateProps): ReactElement {
  const {colors, getTintedColors} = useTheme();
  const ringColorHex = colorHex ?? colors.decoration;
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <NestedRings
          size={92}
          maxStrokeWidth={9}
          animated={false}
          rings={[{id: icon, colorHex: ringColorHex, progress: 0.7}]}>
          <Icon
            name={icon}
            size={34}
            color={getTintedColors(ringColorHex).color}
          />
        </NestedRings>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingVertical: SPACING.md},
  illustration: {alignSelf: 'center', marginBottom: SPACING.sm},
  action: {alignSelf: 'center', minWidth: 180, marginTop: SPACING.md},
});
