import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../services/TokenStore';

const KEYCHAIN_SERVICE = 'app.circlet.ios.authSession';
const KEYCHAIN_ACCOUNT = 'token';

export function createTokenStore(): TokenStore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        // A background launch uploads while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteToken() {
      await resetGenericPassword({service: KEYCHAIN_SERVICE});
    },
  };
}
