import {createHealthService} from './createHealthService';

it.each([
  [{value: 6000}, 6000],
  [{value: 0}, 0],
  [{value: 0, unavailability: 'denied'}, 'denied'],
  [{value: 0, unavailability: 'noData'}, 'noData'],
])('converts the native result %j to %j', async (nativeResult, expected) => {
  const health = createHealthService({readDailySum: async () => nativeResult});

  expect(await health.dailySum('steps', '2027-01-04')).toBe(expected);
});

it('receives a change that Swift buffered before the subscription', () => {
  const listeners = [];
  const health = createHealthService({
    onSamplesChange: listener => listeners.push(listener),
    startEvents: () => listeners.forEach(listener => listener()),
  });
  const handler = jest.fn();

  health.onChange(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});
