import {fireEvent, screen, within} from '@testing-library/react-native';
import {runInApp, waitForTabTransition} from './renderApp';

/** Waits for an enabled control with `role` and `name`, presses it and renders the result. */
export async function pressControl(role, name, scope = screen) {
  const control = await scope.findByRole(role, {name, disabled: false});
  fireEvent.press(control);
  await runInApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a control of the open sheet or dialog, whose `name` also occurs behind it. */
export async function pressInModal(role, name) {
  await pressControl(role, name, within(await screen.findByTestId('modal')));
}

export async function openTab(label) {
  const tabBar = within(await screen.findByLabelText('Tab bar'));
  fireEvent.press(tabBar.getByRole('tab', {name: label}));
  await waitForTabTransition();
}

/** Replaces the text of an input, or the value of a time or day picker. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await runInApp();
}

export async function swipeToPage(pageIndex) {
  fireEvent(screen.getByTestId('pager'), 'pageChange', pageIndex);
  await runInApp();
}
