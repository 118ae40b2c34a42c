import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import type {TabParamList} from '../hooks/routes';
import {useServices} from '../hooks/useServices';
import {getDeepLinkAction} from './getDeepLinkAction';

/** Once the navigator `isReady`, opens the launch URL and each later deep link. */
export function useDeepLinks(
  navigation: NavigationContainerRef<TabParamList>,
  isReady: boolean,
): void {
  const {links} = useServices();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    function openUrl(url: string | null): void {
      const action = url && getDeepLinkAction(url);
      if (action) {
        navigation.dispatch(action);
      }
    }
    links.getInitialUrl().then(openUrl);
    return links.onUrl(openUrl);
  }, [isReady, links, navigation]);
}
