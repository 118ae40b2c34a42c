import type {KeyObject} from 'node:crypto';
import {createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT} from 'jose';
import type {JWTPayload} from 'jose';
import type {
  AppleAccountEvent,
  AppleIdentityClient,
} from '../auth/AppleIdentityClient';
import {hashText} from '../auth/tokens';
import {ApiError} from '../http/ApiError';

export const APPLE_ID_URL = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 10_000;

// jose's codes for a failed download of the key set. Its other errors are about the token.
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

const EVENT_TYPES = new Map<string, AppleAccountEvent['type']>([
  ['consent-revoked', 'consentRevoked'],
  // Apple has used both spellings.
  ['account-delete', 'accountDeleted'],
  ['account-deleted', 'accountDeleted'],
]);

interface AppleIdentityOptions {
  /** Serves `/auth/keys`, `/auth/token` and `/auth/revoke`. */
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

interface TokenResponse {
  id_token: string;
  refresh_token: string;
}

interface EventClaim {
  type: string;
  sub: string;
}

function createClientSecret(options: AppleIdentityOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'ES256', kid: options.keyId})
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
}

/** Resolves to the body of a successful response. */
async function postForm(
  options: AppleIdentityOptions,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(new URL(path, options.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: options.bundleId,
      client_secret: await createClientSecret(options),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (response.status === 400 && JSON.parse(body).error === 'invalid_grant') {
    throw new ApiError('invalidAppleCredential');
  }
  if (!response.ok) {
    throw new Error(`${path} returned status ${response.status}: ${body}`);
  }
  return body;
}

export function createAppleIdentityClient(
  options: AppleIdentityOptions,
): AppleIdentityClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', options.baseUrl));

  async function verifyToken<Claims>(
    token: string,
    requiredClaims: (keyof Claims & string)[],
  ): Promise<Claims & JWTPayload> {
    try {
      const {payload} = await jwtVerify<Claims>(token, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ID_URL,
        audience: options.bundleId,
        requiredClaims,
      });
      return payload;
    } catch (error) {
      if (
        error instanceof errors.JOSEError &&
        !KEY_SET_ERROR_CODES.includes(error.code)
      ) {
        throw new ApiError('invalidAppleCredential');
      }
      throw error;
    }
  }

  return {
    async verifyCredential({identityToken, authorizationCode, nonce}) {
      const claims = await verifyToken<{
        sub: string;
        nonce: string;
        exp: number;
      }>(identityToken, ['sub', 'nonce', 'exp']);
      if (claims.nonce !== hashText(nonce)) {
        throw new ApiError('invalidAppleCredential');
      }
      const tokens: TokenResponse = JSON.parse(
        await postForm(options, '/auth/token', {
          grant_type: 'authorization_code',
          code: authorizationCode,
        }),
      );
      if (decodeJwt(tokens.id_token).sub !== claims.sub) {
        throw new ApiError('invalidAppleCredential');
      }
      return {appleUserId: claims.sub, refreshToken: tokens.refresh_token};
    },

    async verifyNotification(payload) {
      const {events, iat} = await verifyToken<{
        events: string | EventClaim;
        iat: number;
      }>(payload, ['events', 'iat']);
      // Apple documents this claim as an object, and sends it as a JSON string.
      const event: EventClaim =
        typeof events === 'string' ? JSON.parse(events) : events;
      const type = EVENT_TYPES.get(event.type);
      return type
        ? {type, appleUserId: event.sub, occurredAt: new Date(iat * 1000)}
        : null;
    },

    async revokeAuthorization(refreshToken) {
      await postForm(options, '/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
