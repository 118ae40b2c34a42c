export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple supplies the name at the first authorization only. */
  fullName: string | null;
}

export interface AppleSignInService {
  /** The identity token's `nonce` claim is the lowercase hex SHA-256 of `nonce`. */
  signIn(nonce: string): Promise<AppleCredential | 'cancelled'>;
}
