import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {Dialog} from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog visible={visible} onClose={onCancel}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="neutral"
          disabled={loading}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Labels that do not fit side by side stack, with the confirmation on top.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
