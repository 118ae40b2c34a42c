import fc from 'fast-check';
import {addDays, ALL_WEEKDAYS, getWeekday, listDays} from '../../../common/day';
import {seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {markRestDays, setDayValue, unmarkRestDays} from './historyThunks';
import {logAmount} from './logThunks';
import {selectRingProgress} from './ringSelectors';
import {updateRing} from './ringThunks';

const CREATION_DAY = '2027-01-04';
const MODEL_DAYS = listDays('2026-12-01', '2027-06-30');

/** The reference model: one mutable record per day, with no revisions and no cache. */
function createModel() {
  const days = MODEL_DAYS.map(day => ({
    day,
    value: 0,
    goal: 50,
    activeDays: ALL_WEEKDAYS,
    isRestDay: false,
  }));
  return {today: CREATION_DAY, days};
}

function getModelDay(model, dayOffset) {
  const expectedDay = addDays(model.today, dayOffset);
  return model.days.find(({day}) => day === expectedDay);
}

function countStreakNaively({today, days}) {
  let current = 0;
  let best = 0;
  for (const {day, value, goal, activeDays, isRestDay} of days) {
    if (day > today || isRestDay || !activeDays.includes(getWeekday(day))) {
      continue;
    }
    if (value >= goal) {
      current += 1;
    } else if (day !== today) {
      current = 0;
    }
    best = Math.max(best, current);
  }
  return {current, best};
}

const OPERATIONS = {
  async logAndAdvance(app, model, {amount}) {
    getModelDay(model, 0).value += amount;
    await app.dispatch(logAmount('pushups', amount));
    model.today = addDays(model.today, 1);
    await app.moveToDay(model.today);
  },
  async skipDays(app, model) {
    model.today = addDays(model.today, 3);
    await app.moveToDay(model.today);
  },
  async editDay(app, model, {amount, dayOffset}) {
    const modelDay = getModelDay(model, Math.min(dayOffset, 0));
    modelDay.value = amount;
    await app.dispatch(setDayValue('pushups', modelDay.day, amount));
  },
  async toggleRestDay(app, model, {dayOffset}) {
    const modelDay = getModelDay(model, dayOffset);
    modelDay.isRestDay = !modelDay.isRestDay;
    const changeRestDays = modelDay.isRestDay ? markRestDays : unmarkRestDays;
    await app.dispatch(
      changeRestDays(['pushups'], {
        startDay: modelDay.day,
        endDay: modelDay.day,
      }),
    );
  },
  async reviseRing(app, model, {revision}) {
    // Until the ring has an earlier day, an edit replaces its first revision.
    const hasEarlierDay =
      model.today > CREATION_DAY ||
      model.days.some(({day, value}) => day < model.today && value > 0);
    if (hasEarlierDay) {
      model.days
        .filter(({day}) => day >= model.today)
        .forEach(day => Object.assign(day, revision));
      await app.dispatch(updateRing('pushups', revision));
    }
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'logAndAdvance',
    'logAndAdvance',
    ...Object.keys(OPERATIONS),
  ),
  amount: fc.constantFrom(0, 30, 50, 100, 100),
  dayOffset: fc.integer({min: -9, max: 2}),
  revision: fc.record({
    goal: fc.constantFrom(30, 50, 100),
    activeDays: fc.subarray(ALL_WEEKDAYS, {minLength: 1}),
  }),
});

it('selects the same streak as a naive day-by-day count', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {minLength: 15, maxLength: 40}),
      async operations => {
        const app = await startTestStore();
        const model = createModel();
        await seedRing(app);

        for (const operation of operations) {
          await OPERATIONS[operation.name](app, model, operation);

          expect(selectRingProgress(app.getState(), 'pushups').streak).toEqual(
            countStreakNaively(model),
          );
        }
      },
    ),
    {numRuns: 50},
  );
});
