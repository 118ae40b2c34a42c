import type {
  AppleCredential,
  AppleSignInService,
} from '../../src/services/AppleSignInService';
import {buildFakeIdentityToken, type TestAccount} from '../testAccounts';

export class FakeAppleSignIn implements AppleSignInService {
  /** The phone's Apple Account. With `null`, the user cancels the sign-in sheet. */
  account: TestAccount | null = null;

  private readonly authorizedUserIds = new Set<string>();

  async signIn(nonce: string): Promise<AppleCredential | 'cancelled'> {
    if (this.account === null) {
      return 'cancelled';
    }
    const {appleUserId, fullName} = this.account;
    const isFirstAuthorization = !this.authorizedUserIds.has(appleUserId);
    this.authorizedUserIds.add(appleUserId);
    return {
      identityToken: buildFakeIdentityToken(appleUserId, nonce),
      authorizationCode: 'fake-authorization-code',
      fullName: isFirstAuthorization ? fullName : null,
    };
  }
}
