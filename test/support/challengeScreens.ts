import {completeOnboarding} from '../../src/core/onboarding/onboardingThunks';
import {waitForSync} from './friendScreens';
import {launchApp} from './renderApp';
import {openTab, pressButton, pressControl} from './userActions';

/** Stops `store`, launches the whole app on its services, and opens the challenge list. */
export async function launchChallengeList(store) {
  store.dispatch(completeOnboarding());
  await store.stop();
  const app = await launchApp(store.services);
  await openTab(/^Friends/);
  await pressControl('tab', /^Challenges/);
  await waitForSync(app);
  return app;
}

export async function launchChallengeDetail(store) {
  const app = await launchChallengeList(store);
  await pressButton('Pushups challenge');
  await waitForSync(app);
  return app;
}
