import {ApnsError} from 'apns2';
import {createApnsSender} from './createApnsSender';

const PUSH = {
  deviceToken: 'aa',
  environment: 'production',
  title: 'Alice nudged you',
  body: 'Time to close your rings!',
  url: 'circlet://friends?section=activity',
  interruptionLevel: 'active',
};

const production = {send: jest.fn()};
const sandbox = {send: jest.fn()};
const sender = createApnsSender({production, sandbox});

function rejectNextSend(statusCode, reason) {
  production.send.mockRejectedValueOnce(
    new ApnsError({statusCode, response: {reason, timestamp: 1000}}),
  );
}

function getSentPayload() {
  return production.send.mock.calls[0][0].buildApnsOptions();
}

beforeEach(() => jest.resetAllMocks());

it('puts the deep link at the top level of the payload', async () => {
  await sender.sendPush(PUSH);

  expect(getSentPayload()).toEqual({
    aps: {
      alert: {title: 'Alice nudged you', body: 'Time to close your rings!'},
      sound: 'default',
      'interruption-level': 'active',
    },
    url: 'circlet://friends?section=activity',
  });
});

it('sends a passive push without a sound', async () => {
  await sender.sendPush({...PUSH, interruptionLevel: 'passive'});

  expect(getSentPayload().aps).toEqual({
    alert: expect.any(Object),
    'interruption-level': 'passive',
  });
});

it('uses the client of the device token’s environment', async () => {
  await sender.sendPush({...PUSH, environment: 'sandbox'});

  expect(sandbox.send).toHaveBeenCalledWith(
    expect.objectContaining({deviceToken: 'aa'}),
  );
  expect(production.send).not.toHaveBeenCalled();
});

it('reports when a device token was unregistered', async () => {
  rejectNextSend(410, 'Unregistered');

  expect(await sender.sendPush(PUSH)).toEqual({
    status: 'unregistered',
    unregisteredAt: new Date(1000),
  });
});

it.each([
  [400, 'BadDeviceToken'],
  [403, 'Forbidden'],
  [413, 'PayloadTooLarge'],
])('treats %i %s as permanent', async (statusCode, reason) => {
  rejectNextSend(statusCode, reason);

  expect(await sender.sendPush(PUSH)).toEqual({status: 'refused', reason});
});

it.each([
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the job retries', async (statusCode, reason) => {
  rejectNextSend(statusCode, reason);

  await expect(sender.sendPush(PUSH)).rejects.toThrow(reason);
});
