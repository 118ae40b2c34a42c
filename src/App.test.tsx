import {screen} from '@testing-library/react-native';
import {HISTORY_URL} from '../common/deepLinks';
import {renderApp, runInApp} from '../test/support/renderApp';
import {openTab} from '../test/support/userActions';
import {toastShown} from './core/toast/toastSlice';

function querySelectedTab(name) {
  return screen.queryByRole('tab', {name, selected: true});
}

it('opens on the Rings tab after onboarding', async () => {
  await renderApp();

  expect(querySelectedTab('Rings')).toBeOnTheScreen();
});

it('shows the root screen of a pressed tab', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

it('follows a deep link while running', async () => {
  const {services} = await renderApp();

  await runInApp(() => services.links.emitUrl(HISTORY_URL));

  expect(querySelectedTab('History')).toBeOnTheScreen();
});

it('follows the deep link that launched it', async () => {
  const {services, relaunch} = await renderApp();
  services.links.initialUrl = HISTORY_URL;

  await relaunch();

  expect(querySelectedTab('History')).toBeOnTheScreen();
});

it('shows a toast from the store', async () => {
  const {dispatch} = await renderApp();

  await runInApp(() => dispatch(toastShown({kind: 'info', message: 'Saved'})));

  expect(screen.getByRole('alert', {name: 'Saved'})).toBeOnTheScreen();
});
