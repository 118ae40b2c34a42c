import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {openTab, pressButton} from '../../../test/support/userActions';
import {FriendsContainer} from '../Friends/FriendsContainer';
import {HistoryContainer} from '../History/HistoryContainer';
import {SettingsContainer} from '../Settings/SettingsContainer';

/** Presses + and counts the elements under `root` that rendered: a render creates new props objects. */
async function countRendersForLog(root) {
  const listProps = () =>
    root.findAll(() => true).map(element => element.props);
  const earlierProps = new Set(listProps());
  await pressButton('Add 10 to Pushups');
  return listProps().filter(props => !earlierProps.has(props)).length;
}

beforeEach(async () => {
  await renderApp({rings: [{name: 'Pushups'}, {name: 'Squats'}]});
});

it('renders the row of the logged ring', async () => {
  const row = screen.getByRole('button', {name: 'Pushups'});

  expect(await countRendersForLog(row)).toBeGreaterThan(0);
});

it('does not render the row of another ring', async () => {
  const row = screen.getByRole('button', {name: 'Squats'});

  expect(await countRendersForLog(row)).toBe(0);
});

it.each([
  ['History', HistoryContainer],
  ['Friends', FriendsContainer],
  ['Settings', SettingsContainer],
])('does not render the mounted %s tab', async (tabLabel, Container) => {
  await openTab(tabLabel);
  await openTab('Rings');

  expect(await countRendersForLog(screen.UNSAFE_getByType(Container))).toBe(0);
});
