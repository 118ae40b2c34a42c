import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {AppModal} from './AppModal';
import {ModalStack} from './ModalStack';

function Modals({visibleNames}) {
  return (
    <ModalStack>
      {['first', 'second'].map(name => (
        <AppModal key={name} visible={visibleNames.includes(name)}>
          <Text>{name}</Text>
        </AppModal>
      ))}
    </ModalStack>
  );
}

function listPresentedNames() {
  return screen.queryAllByText(/first|second/).map(text => text.props.children);
}

function finishDismissal() {
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Modals visibleNames={['first']} />);
});

afterEach(() => jest.useRealTimers());

it('presents a single modal immediately', () => {
  expect(listPresentedNames()).toEqual(['first']);
});

it('presents nothing while the previous modal is being dismissed', () => {
  screen.rerender(<Modals visibleNames={['second']} />);

  expect(listPresentedNames()).toEqual([]);
});

it('presents only the latest of two visible modals', () => {
  screen.rerender(<Modals visibleNames={['first', 'second']} />);
  finishDismissal();

  expect(listPresentedNames()).toEqual(['second']);
});

it('presents a covered modal again after the later one closes', () => {
  screen.rerender(<Modals visibleNames={['first', 'second']} />);
  finishDismissal();

  screen.rerender(<Modals visibleNames={['first']} />);
  finishDismissal();

  expect(listPresentedNames()).toEqual(['first']);
});
