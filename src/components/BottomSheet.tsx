import {useEffect, useRef} from 'react';
import type {ComponentRef, ReactElement, ReactNode} from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../hooks/useTheme';
import {CARD_PADDING, HEADER_HEIGHT, RADII, SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {
  MODAL_CLOSE_DURATION_MS,
  ModalStack,
  useModalPresentation,
} from './ModalStack';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called when the user asks to close. The sheet stays open until `visible` is false. */
  onClose: () => void;
  children: ReactNode;
}

const OPEN_DURATION_MS = 400;

/** A sheet as tall as its content, which scrolls if the window or the keyboard limits it. */
export function BottomSheet({
  visible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const isPresented = useModalPresentation(visible);
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const wasPresentedRef = useRef(false);

  useEffect(() => {
    if (isPresented) {
      sheetRef.current?.open();
    } else if (wasPresentedRef.current) {
      sheetRef.current?.close();
    }
    wasPresentedRef.current = isPresented;
  }, [isPresented]);

  // RBSheet needs a fixed height, so its container is transparent and fills
  // the window, and the backdrop takes the height that the panel leaves.
  return (
    <RBSheet
      ref={sheetRef}
      height={windowHeight}
      openDuration={OPEN_DURATION_MS}
      closeDuration={MODAL_CLOSE_DURATION_MS}
      closeOnPressMask={false}
      customModalProps={{onRequestClose: onClose}}
      customStyles={{
        wrapper: {backgroundColor: colors.scrim},
        container: [styles.container, !isPresented && styles.closing],
      }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[
          styles.backdrop,
          {minHeight: insets.top + HEADER_HEIGHT + SPACING.sm},
        ]}
      />
      <View
        testID="modal"
        onAccessibilityEscape={onClose}
        style={[styles.panel, {backgroundColor: colors.card}]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            accessibilityLabel="Close"
            onPress={onClose}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: Math.max(insets.bottom, CARD_PADDING)},
          ]}>
          <ModalStack enabled={isPresented}>{children}</ModalStack>
        </ScrollView>
      </View>
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, backgroundColor: 'transparent'},
  // A second tap during the closing animation must not submit again.
  closing: {pointerEvents: 'none'},
  backdrop: {flexGrow: 1},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  title: {flex: 1},
  content: {gap: SPACING.lg, paddingHorizontal: CARD_PADDING},
});
