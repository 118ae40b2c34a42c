import {seedCounter} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {adjustCounter, resetCounters} from './counterThunks';
import {selectCounter} from './ringSelectors';
import {updateRing} from './ringThunks';

let app;

function getValue() {
  return selectCounter(app.getState(), 'life').value;
}

beforeEach(async () => {
  app = await startTestStore();
  await seedCounter(app, {startValue: 20});
});

it('keeps its value overnight', async () => {
  await app.dispatch(adjustCounter('life', -25));

  await app.moveToDay('2027-01-05');

  expect(getValue()).toBe(-5);
});

it('counts an adjustment in the same millisecond as a reset', async () => {
  await Promise.all([
    app.dispatch(resetCounters(['life'])),
    app.dispatch(adjustCounter('life', 1)),
  ]);

  expect(getValue()).toBe(21);
});

it('counts an adjustment after the clock moved back past the reset', async () => {
  await app.moveToDay('2027-01-03');

  await app.dispatch(adjustCounter('life', 1));

  expect(getValue()).toBe(21);
});

it('keeps its value when the start value is edited', async () => {
  await app.dispatch(updateRing('life', {startValue: 40}));

  expect(getValue()).toBe(20);
});

it('resets to the edited start value', async () => {
  await app.dispatch(updateRing('life', {startValue: 40}));

  await app.dispatch(resetCounters(['life']));

  expect(getValue()).toBe(40);
});
