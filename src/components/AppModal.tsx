import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {ModalStack, useModalPresentation} from './ModalStack';

interface AppModalProps {
  visible: boolean;
  /** Called for VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const ENTERING_ANIMATION = FadeIn.duration(180);

/** A transparent full-screen modal that is presented through the `ModalStack`. */
export function AppModal({
  visible,
  onClose,
  children,
}: AppModalProps): ReactElement {
  const isPresented = useModalPresentation(visible);
  return (
    <Modal transparent visible={isPresented} onRequestClose={onClose}>
      <Animated.View
        testID="modal"
        entering={ENTERING_ANIMATION}
        onAccessibilityEscape={onClose}
        style={styles.content}>
        <ModalStack enabled={isPresented}>{children}</ModalStack>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
