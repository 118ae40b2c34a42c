import {createPushService} from './createPushService';

it('lists a pending notification exactly as it was scheduled', async () => {
  const pendingJsons = [];
  const push = createPushService({
    scheduleLocal: async json => pendingJsons.push(json),
    listPending: async () => pendingJsons,
  });
  const notification = {
    id: 'reminder:ring1:2027-01-04',
    day: '2027-01-04',
    time: '18:00',
    title: 'Бег, "5/10"',
    body: 'Time to move.',
    url: 'circlet://rings/ring1',
    logRingId: null,
  };

  await push.scheduleLocal(notification);

  expect(await push.listPending()).toEqual([notification]);
});

it('resolves the device token to null when the registration fails', async () => {
  const push = createPushService({
    getDeviceToken: () => Promise.reject(new Error('The request timed out.')),
  });

  expect(await push.getDeviceToken()).toBeNull();
});
