import fc from 'fast-check';
import {seedCounter, seedRing} from '../../test/support/seedRings';
import {startTestStore} from '../../test/support/startTestStore';
import {applyRingEvents} from './applyRingEvents';
import {getCounter} from './counterRepository';
import {listDayValues} from './dayValueRepository';

// Few distinct times and entry ids, so that ties and undos of existing entries are common.
const eventFields = {
  day: fc.constantFrom('2027-01-02', '2027-01-03', '2027-01-04'),
  at: fc
    .integer({min: 0, max: 5})
    .map(minute => `2027-01-04T18:0${minute}:00.000Z`),
  device: fc.constantFrom('phone', 'watch'),
  delta: fc.constantFrom(0.1, 0.25, 1, 10, -0.1, -10),
  entryId: fc.integer({min: 0, max: 9}).map(index => `event-${index}`),
  startValue: fc.constantFrom(-3, 0, 20),
};

const eventsArbitrary = fc
  .array(
    fc.oneof(
      fc.record({
        ...eventFields,
        ringId: fc.constant('pushups'),
        type: fc.constantFrom('log', 'log', 'undo'),
      }),
      fc.record({
        ...eventFields,
        ringId: fc.constant('life'),
        type: fc.constantFrom('log', 'log', 'reset'),
      }),
    ),
    {minLength: 10, maxLength: 25},
  )
  .map(events =>
    events.map((event, index) => ({...event, id: `event-${index}`})),
  );

const deliveryArbitrary = eventsArbitrary.chain(events =>
  fc.record({
    events: fc.constant(events),
    duplicatedEvents: fc.shuffledSubarray([...events, ...events], {
      minLength: events.length * 2,
    }),
    batchSize: fc.integer({min: 1, max: 8}),
  }),
);

async function applyInBatches(events, batchSize) {
  const app = await startTestStore();
  await seedRing(app);
  await seedCounter(app);
  return app.services.database.runTransaction(async transaction => {
    for (let index = 0; index < events.length; index += batchSize) {
      await applyRingEvents(
        transaction,
        events.slice(index, index + batchSize),
      );
    }
    return {
      dayValues: await listDayValues(transaction, 'pushups', {
        startDay: '2027-01-01',
        endDay: '2027-01-04',
      }),
      counterValue: (await getCounter(transaction, 'life')).value,
    };
  });
}

it('gives the same values for any order and duplication of events', async () => {
  await fc.assert(
    fc.asyncProperty(
      deliveryArbitrary,
      async ({events, duplicatedEvents, batchSize}) => {
        const expected = await applyInBatches(events, events.length);

        expect(await applyInBatches(duplicatedEvents, batchSize)).toEqual(
          expected,
        );
      },
    ),
    {numRuns: 50},
  );
});

it('ignores a counter entry that arrives after a later reset', async () => {
  const event = {ringId: 'life', day: '2027-01-04', device: 'watch'};
  const reset = {
    ...event,
    id: 'reset',
    type: 'reset',
    at: '2027-01-04T19:00:00.000Z',
    startValue: 40,
  };
  const entry = {
    ...event,
    id: 'entry',
    type: 'log',
    at: '2027-01-04T18:00:00.000Z',
    delta: -5,
  };

  const {counterValue} = await applyInBatches([reset, entry], 1);

  expect(counterValue).toBe(40);
});
