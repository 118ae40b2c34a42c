import {createClockService} from './createClockService';

let emitClockChange;
let handler;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-01-04T23:59:40.000Z')});
  handler = jest.fn();
  const clock = createClockService({
    getLocalTime: () => ({at: new Date().toISOString()}),
    onClockChange(listener) {
      emitClockChange = listener;
      return {remove: jest.fn()};
    },
    startEvents: jest.fn(),
  });
  unsubscribe = clock.onChange(handler);
});

afterEach(() => {
  jest.useRealTimers();
});

it('does not fire before the minute boundary', () => {
  jest.advanceTimersByTime(19_999);

  expect(handler).not.toHaveBeenCalled();
});

it('fires at each minute boundary', () => {
  jest.advanceTimersByTime(20_000 + 2 * 60_000);

  expect(handler).toHaveBeenCalledTimes(3);
});

it('fires when the system clock changes', () => {
  emitClockChange();

  expect(handler).toHaveBeenCalledTimes(1);
});

it('follows the new minute boundary after the system clock changes', () => {
  jest.setSystemTime(Date.parse('2027-01-05T08:00:55.000Z'));
  emitClockChange();
  handler.mockClear();

  jest.advanceTimersByTime(5_000);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('leaves no timer after unsubscribing', () => {
  emitClockChange();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
