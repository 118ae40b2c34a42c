import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {HEADER_OVERLAP, SCREEN_CONTENT_STYLE} from '../theme/metrics';
import {GradientBackground} from './GradientBackground';
import {ScreenHeader} from './ScreenHeader';
import {ScreenScrollView} from './ScreenScrollView';

interface ScreenProps {
  title: string;
  /** Replaces the wordmark with a Back button. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /**
   * `form` keeps the focused input above the keyboard. `fixed` has no padding,
   * for a pager or a list that scrolls by itself.
   */
  body?: 'scroll' | 'form' | 'fixed';
  /** Enables pull-to-refresh on a `scroll` body. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

// Leaves the error message under the focused input visible.
const KEYBOARD_OFFSET = 56;

export function Screen({
  title,
  onBack,
  headerAction,
  body = 'scroll',
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  return (
    <GradientBackground>
      <ScreenHeader title={title} onBack={onBack} action={headerAction} />
      <View style={styles.body}>
        {body === 'scroll' && (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        )}
        {body === 'form' && (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCREEN_CONTENT_STYLE}>
            {children}
          </KeyboardAwareScrollView>
        )}
        {body === 'fixed' && children}
      </View>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, marginTop: -HEADER_OVERLAP},
});
