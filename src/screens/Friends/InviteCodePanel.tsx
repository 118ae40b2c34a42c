import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {toastShown} from '../../core/toast/toastSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {formatInviteCode} from './formatInviteCode';

interface InviteCodePanelProps {
  inviteCode: string;
}

export function InviteCodePanel({
  inviteCode,
}: InviteCodePanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const {colors} = useTheme();

  async function shareInviteCode(): Promise<void> {
    try {
      await files.shareText(
        `Let’s close our rings together! Add me on Circlet with the code ${inviteCode}`,
      );
    } catch {
      const message = 'Couldn’t share your code. Please try again.';
      dispatch(toastShown({kind: 'error', message}));
    }
  }

  return (
    <View style={[styles.panel, {backgroundColor: colors.inset}]}>
      <View
        accessible
        accessibilityLabel={`Your invite code, ${[...inviteCode].join(' ')}`}
        style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          Your invite code
        </AppText>
        <AppText selectable variant="value" style={styles.code}>
          {formatInviteCode(inviteCode)}
        </AppText>
      </View>
      <IconButton
        icon="share-outline"
        accessibilityLabel="Share invite code"
        variant="primary"
        onPress={shareInviteCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.panel,
  },
  texts: {flex: 1},
  code: {letterSpacing: 2},
});
