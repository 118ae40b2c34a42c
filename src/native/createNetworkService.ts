import type NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../services/NetworkService';

export function createNetworkService(netInfo: typeof NetInfo): NetworkService {
  // By default, NetInfo polls a third-party URL to test internet reachability.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    fetch,
    onReconnect(handler) {
      let wasOffline = false;
      return netInfo.addEventListener(({isConnected}) => {
        // isConnected is null while the state is unknown.
        if (isConnected === false) {
          wasOffline = true;
        } else if (isConnected && wasOffline) {
          wasOffline = false;
          handler();
        }
      });
    },
  };
}
