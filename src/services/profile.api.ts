import type {DeviceTokenRequest} from '../../common/api/deviceTokens';
import type {
  ProTransactionRequest,
  UpdateProfileRequest,
} from '../../common/api/profile';
import type {RequestDefinition} from './queuedRequest';

export const updateNameRequest: RequestDefinition<string> = {
  kind: 'updateName',
  build: displayName => ({
    method: 'PATCH',
    url: '/profile',
    body: {displayName} satisfies UpdateProfileRequest,
    failureMessage: 'Couldn’t change your name.',
    coalescingKey: 'profile',
    invalidatesTags: ['Friends', 'Challenges'],
  }),
};

export const updateTimeZoneRequest: RequestDefinition<string> = {
  kind: 'updateTimeZone',
  build: timeZone => ({
    method: 'PATCH',
    url: '/profile',
    body: {timeZone} satisfies UpdateProfileRequest,
    failureMessage: 'Couldn’t update your time zone.',
    invalidatesTags: ['Friends', 'Challenges'],
  }),
};

export const putProTransactionRequest: RequestDefinition<ProTransactionRequest> =
  {
    kind: 'putProTransaction',
    build: body => ({
      method: 'PUT',
      url: '/profile/pro',
      body,
      failureMessage: 'Couldn’t add Pro to your account.',
      coalescingKey: 'profile',
      invalidatesTags: ['Friends'],
    }),
  };

export const putDeviceTokenRequest: RequestDefinition<DeviceTokenRequest> = {
  kind: 'putDeviceToken',
  build: body => ({
    method: 'PUT',
    url: '/device-tokens',
    body,
    failureMessage: 'Couldn’t turn on notifications from friends.',
    coalescingKey: 'device',
  }),
};
