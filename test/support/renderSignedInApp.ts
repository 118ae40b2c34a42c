import {renderApp} from './renderApp';
import {
  createAccountServices,
  signInStore,
  waitForEmptyQueue,
} from './startSignedInStore';

/**
 * Launches the whole app, signed in to `server` as `name`. The result is both a
 * `renderApp` result and a `TestUser`. `seed` receives a `startSignedInStore` result.
 */
export async function renderSignedInApp(
  server,
  name,
  {rings = [], seed = async _signedInStore => {}, ...options} = {},
) {
  let user;
  const app = await renderApp({
    services: await createAccountServices(server, name, options),
    rings,
    seed: async testStore => {
      user = await signInStore(testStore);
      await seed({...testStore, ...user});
      await waitForEmptyQueue(testStore);
    },
  });
  return {...app, ...user};
}
