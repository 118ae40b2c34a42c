import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SPACING} from '../../theme/metrics';

interface InvitationButtonsProps {
  metric: string;
  onAccept: () => void;
  onDecline: () => void;
}

export function InvitationButtons({
  metric,
  onAccept,
  onDecline,
}: InvitationButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${metric}`}
        variant="neutral"
        size="small"
        onPress={onDecline}
        style={styles.button}
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${metric}`}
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
