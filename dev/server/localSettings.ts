import type {AppSettings} from '../../server/src/createApp';

export const LOOPBACK_HOST = '127.0.0.1';

// Every local client has the same address, and tests sign in far more often than people.
const HIGH_RATE_LIMIT = {points: 1_000_000, duration: 60};

export const LOCAL_APP_SETTINGS: AppSettings = {
  trustedProxyCount: 0,
  supportEmail: 'support@circlet.example',
  rateLimits: {
    address: HIGH_RATE_LIMIT,
    user: HIGH_RATE_LIMIT,
    signIn: HIGH_RATE_LIMIT,
    inviteCode: HIGH_RATE_LIMIT,
  },
};
