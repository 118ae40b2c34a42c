import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {SCREEN_CONTENT_STYLE} from '../theme/metrics';

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A column of cards with the screen's margins. */
export function ScreenScrollView({
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
