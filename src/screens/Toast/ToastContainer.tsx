import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import Toast from 'react-native-toast-message';
import {TOAST_CONFIG} from '../../components/ToastBanner';
import {selectToast} from '../../core/toast/toastSlice';
import {useAppSelector} from '../../hooks/useAppSelector';
import {HEADER_HEIGHT, SPACING} from '../../theme/metrics';

const VISIBLE_DURATIONS_MS = {success: 2500, info: 4000, error: 6000};

export function ToastContainer(): ReactElement {
  const toast = useAppSelector(selectToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      Toast.show({
        type: toast.kind,
        text1: toast.message,
        visibilityTime: VISIBLE_DURATIONS_MS[toast.kind],
      });
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  // FullWindowOverlay draws above presented modals, which would hide the toast.
  return (
    <View style={styles.host}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <Toast
          config={TOAST_CONFIG}
          topOffset={insets.top + HEADER_HEIGHT + SPACING.sm}
        />
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});
