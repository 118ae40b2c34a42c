import type {
  AppleCredential,
  AppleSignInService,
} from '../../src/services/AppleSignInService';

export class FakeAppleSignIn implements AppleSignInService {
  async signIn(_nonce: string): Promise<AppleCredential | 'cancelled'> {
    return 'cancelled';
  }
}
