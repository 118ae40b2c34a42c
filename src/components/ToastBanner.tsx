import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ToastConfig} from 'react-native-toast-message';
import {useTheme} from '../hooks/useTheme';
import {FLOATING_SHADOW, RADII, SCREEN_MARGIN, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';
import {NOTICE_STYLES} from './Notice';
import type {NoticeKind} from './Notice';

interface ToastBannerProps {
  kind: NoticeKind;
  message?: string;
}

function ToastBanner({kind, message}: ToastBannerProps): ReactElement | null {
  const {colors} = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View
      style={[
        styles.banner,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}>
      <IconBadge {...NOTICE_STYLES[kind]} />
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

export const TOAST_CONFIG: ToastConfig = {
  info: ({text1}) => <ToastBanner kind="info" message={text1} />,
  success: ({text1}) => <ToastBanner kind="success" message={text1} />,
  error: ({text1}) => <ToastBanner kind="error" message={text1} />,
};

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    padding: 10,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: {flex: 1},
});
