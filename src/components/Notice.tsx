import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {BRAND_COLORS, LIGHT_COLORS} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

export type NoticeKind = 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  message: string;
  title?: string;
  kind?: NoticeKind;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export const NOTICE_STYLES: Record<
  NoticeKind,
  {icon: IconName; colorHex: string}
> = {
  info: {icon: 'information-circle', colorHex: LIGHT_COLORS.accent},
  success: {icon: 'checkmark-circle', colorHex: BRAND_COLORS.teal},
  warning: {icon: 'warning', colorHex: BRAND_COLORS.amber},
  error: {icon: 'alert-circle', colorHex: LIGHT_COLORS.destructive},
};

/** An inline message on an opaque panel, for a card or the gradient. */
export function Notice({
  message,
  title,
  kind = 'info',
  icon = NOTICE_STYLES[kind].icon,
  action,
}: NoticeProps): ReactElement {
  const {getTintedColors} = useTheme();
  const {backgroundColor, color} = getTintedColors(
    NOTICE_STYLES[kind].colorHex,
  );
  return (
    <View style={[styles.panel, {backgroundColor}]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText role={kind === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <AppText variant="label" style={{color}}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.panel,
  },
  content: {flex: 1},
  action: {justifyContent: 'center', marginTop: -4, marginBottom: -10},
});
