import {fireEvent, screen, within} from '@testing-library/react-native';
import {runInApp} from './renderApp';

/** Waits for an enabled control with `role` and `name`, presses it and renders the result. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name, disabled: false});
  fireEvent.press(control);
  await runInApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(label) {
  const tabBar = within(await screen.findByLabelText('Tab bar'));
  fireEvent.press(tabBar.getByRole('tab', {name: label}));
  await runInApp();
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
