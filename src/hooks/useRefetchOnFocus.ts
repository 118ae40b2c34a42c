import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Calls an RTK Query hook's `refetch` each time the screen gains focus. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
}
