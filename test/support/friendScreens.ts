import {fireEvent, screen} from '@testing-library/react-native';
import {runInApp} from './renderApp';
import {makeFriends, signInTestUser} from './signInTestUser';
import {waitForEmptyQueue, waitForState} from './startSignedInStore';

export async function addNewFriends(server, user, names) {
  for (const name of names) {
    await makeFriends(user, await signInTestUser(server, name));
  }
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', {name}), 'valueChange', value);
  await runInApp();
}

/** Pulls down the scroll view that contains `element`, and waits for the refresh. */
export function pullToRefresh(element) {
  const {refreshControl} = element.props;
  return refreshControl
    ? runInApp(refreshControl.props.onRefresh)
    : pullToRefresh(element.parent);
}

/** Waits for the queued writes, and for the refetches that they cause. */
export function waitForSync(app) {
  return runInApp(async () => {
    await waitForEmptyQueue(app);
    await waitForState(app, state =>
      Object.values(state.api.queries).every(
        query => query.status !== 'pending',
      ),
    );
  });
}
