import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../hooks/useTheme';
import {SPACING} from '../theme/metrics';
import {AppModal} from './AppModal';
import {Card} from './Card';

interface DialogProps {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A centered card over a scrim. */
export function Dialog({
  visible,
  onClose,
  children,
}: DialogProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <AppModal visible={visible} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{backgroundColor: colors.scrim}}
        contentContainerStyle={[
          styles.content,
          {paddingVertical: insets.top + SPACING.sm},
        ]}>
        <Card style={styles.card}>{children}</Card>
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  card: {width: '100%', maxWidth: 360, paddingTop: 28},
});
