import {createNetworkService} from './createNetworkService';

it.each([
  [[true], 0],
  [[null, true], 0],
  [[true, false], 0],
  [[false, true, true], 1],
  [[false, null, true], 1],
  [[false, true, false, true], 2],
])('for isConnected values %j reconnects %i times', (values, expectedCount) => {
  const network = createNetworkService({
    configure: jest.fn(),
    addEventListener: listener =>
      values.forEach(isConnected => listener({isConnected})),
  });
  const handler = jest.fn();

  network.onReconnect(handler);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
