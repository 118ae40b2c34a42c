import {setUpTestServer} from '../../../test/support/setUpTestServer';

export const TODAY = '2027-03-01';
export const NOW = '2027-03-01T12:00:00.000Z';

/** Gives each test of the calling file an empty server, with its clock at `NOW`. */
export function setUpRouteTests(options = {}) {
  return setUpTestServer({getNow: () => new Date(NOW), ...options});
}
