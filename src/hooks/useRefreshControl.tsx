import {useState} from 'react';
import type {ReactElement} from 'react';
import {RefreshControl} from 'react-native';
import type {RefreshControlProps} from 'react-native';
import {HEADER_OVERLAP} from '../theme/metrics';
import {useTheme} from './useTheme';

/** Returns a `refreshControl` element that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.inverseText}
      progressViewOffset={HEADER_OVERLAP}
      onRefresh={async () => {
        setIsRefreshing(true);
        await onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
