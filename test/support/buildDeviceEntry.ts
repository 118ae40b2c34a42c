import {randomUUID} from 'node:crypto';

/** Returns a widget's entry of 10 for the default test ring, on the default test day. */
export function buildDeviceEntry({day = '2027-01-04', ...overrides} = {}) {
  return {
    type: 'log',
    id: randomUUID(),
    ringId: 'pushups',
    day,
    at: `${day}T15:00:00.000Z`,
    device: 'widget',
    delta: 10,
    ...overrides,
  };
}
