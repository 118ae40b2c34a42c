import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SPACING} from '../theme/metrics';
import {Button} from './Button';

interface InvitationButtonsProps {
  /** Completes the accessibility labels, as in `Accept Pushups`. */
  subject: string;
  onAccept: () => void;
  onDecline: () => void;
  style?: StyleProp<ViewStyle>;
}

export function InvitationButtons({
  subject,
  onAccept,
  onDecline,
  style,
}: InvitationButtonsProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${subject}`}
        variant="neutral"
        size="small"
        onPress={onDecline}
        style={styles.button}
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${subject}`}
        size="small"
        onPress={onAccept}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});
