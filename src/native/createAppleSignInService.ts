import type {
  appleAuth,
  AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import type {
  AppleCredential,
  AppleSignInService,
} from '../services/AppleSignInService';
import {hasErrorCode} from './hasErrorCode';

function buildCredential({
  identityToken,
  authorizationCode,
  fullName,
}: AppleRequestResponse): AppleCredential {
  if (identityToken === null || authorizationCode === null) {
    throw new Error(
      'Sign in with Apple returned no identityToken or authorizationCode',
    );
  }
  const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return {
    identityToken,
    authorizationCode,
    fullName: nameParts.length > 0 ? nameParts.join(' ') : null,
  };
}

export function createAppleSignInService(
  authModule: typeof appleAuth,
): AppleSignInService {
  return {
    async signIn(nonce) {
      try {
        const response = await authModule.performRequest({
          requestedOperation: authModule.Operation.LOGIN,
          requestedScopes: [authModule.Scope.FULL_NAME],
          // The library sends Apple the lowercase hex SHA-256 of this value.
          nonce,
        });
        return buildCredential(response);
      } catch (error) {
        if (hasErrorCode(error, authModule.Error.CANCELED)) {
          return 'cancelled';
        }
        throw error;
      }
    },
  };
}
