import fc from 'fast-check';
import {addDays} from '../../../common/day';
import {addMilliseconds, HOUR_MS} from '../time';
import {computeLastSeason, computeTransition, isSeasonOpen} from './lifeCycle';

const ALICE = {userId: 'alice', status: 'accepted', timeZone: 'UTC'};
const BOB = {userId: 'bob', status: 'accepted', timeZone: 'UTC'};
const TOKYO_AND_LOS_ANGELES = [
  {...ALICE, timeZone: 'Asia/Tokyo'},
  {...BOB, timeZone: 'America/Los_Angeles'},
];

/** By default, the challenge runs from 2 to 4 March 2027. */
function buildState(overrides = {}) {
  return {
    creatorId: 'alice',
    firstStartDay: '2027-03-02',
    days: 3,
    lastSeason: 1,
    status: 'pending',
    participants: [ALICE, BOB],
    results: [],
    scores: [],
    ...overrides,
  };
}

function applyTransition(state, now) {
  const {status, lastSeason, newResults} = computeTransition(state, now);
  return {
    ...state,
    status,
    lastSeason,
    results: [...newResults.toReversed(), ...state.results],
  };
}

function listWinnerIds({results}) {
  return results.map(result => result.winnerIds);
}

function computeWinnersAfterEnd(scores) {
  const {newResults} = computeTransition(
    buildState({scores}),
    new Date('2027-03-05'),
  );
  return newResults[0].winnerIds;
}

describe('computeTransition', () => {
  it.each([
    ['2027-03-01T14:59:59Z', 'pending', new Date('2027-03-01T15:00:00Z')],
    ['2027-03-01T15:00:00Z', 'active', new Date('2027-03-05T08:00:00Z')],
    ['2027-03-05T07:59:59Z', 'active', new Date('2027-03-05T08:00:00Z')],
    ['2027-03-05T08:00:00Z', 'finished', null],
  ])(
    'starts in Tokyo and ends in Los Angeles: at %s it is %s',
    (now, status, nextTransitionAt) => {
      const state = buildState({participants: TOKYO_AND_LOS_ANGELES});

      expect(computeTransition(state, new Date(now))).toMatchObject({
        status,
        nextTransitionAt,
      });
    },
  );

  it('cancels at the start if nobody accepted', () => {
    const state = buildState({
      participants: [ALICE, {...BOB, status: 'invited'}],
    });

    expect(computeTransition(state, new Date('2027-03-02')).status).toBe(
      'cancelled',
    );
  });

  it('cancels before the start once nobody else is invited', () => {
    const state = buildState({participants: [ALICE]});

    expect(computeTransition(state, new Date('2027-03-01')).status).toBe(
      'cancelled',
    );
  });

  it('awards the highest total, not the most days', () => {
    const winnerIds = computeWinnersAfterEnd([
      {userId: 'alice', day: '2027-03-02', amount: 10},
      {userId: 'alice', day: '2027-03-03', amount: 10},
      {userId: 'bob', day: '2027-03-04', amount: 21},
    ]);

    expect(winnerIds).toEqual(['bob']);
  });

  it('ties 0.1 + 0.2 with 0.3', () => {
    const winnerIds = computeWinnersAfterEnd([
      {userId: 'alice', day: '2027-03-02', amount: 0.1},
      {userId: 'alice', day: '2027-03-03', amount: 0.2},
      {userId: 'bob', day: '2027-03-04', amount: 0.3},
    ]);

    expect(winnerIds).toEqual(['alice', 'bob']);
  });

  it('ignores a score of the next season', () => {
    const winnerIds = computeWinnersAfterEnd([
      {userId: 'alice', day: '2027-03-04', amount: 1},
      {userId: 'bob', day: '2027-03-05', amount: 100},
    ]);

    expect(winnerIds).toEqual(['alice']);
  });

  it('finds the same winners in one step as in any number of steps', () => {
    const scoreArbitrary = fc.record({
      userId: fc.constantFrom('alice', 'bob'),
      day: fc.nat(20).map(dayOffset => addDays('2027-03-02', dayOffset)),
      amount: fc.nat(5),
    });
    const hourOffsetsArbitrary = fc.array(fc.nat(500), {minLength: 1});
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 7}),
        fc.array(scoreArbitrary),
        hourOffsetsArbitrary,
        (days, scores, hourOffsets) => {
          const state = buildState({
            days,
            scores,
            lastSeason: null,
            participants: TOKYO_AND_LOS_ANGELES,
          });
          const instants = hourOffsets
            .toSorted((first, second) => first - second)
            .map(hours =>
              addMilliseconds(new Date('2027-03-01'), hours * HOUR_MS),
            );

          expect(
            listWinnerIds(instants.reduce(applyTransition, state)),
          ).toEqual(listWinnerIds(applyTransition(state, instants.at(-1))));
        },
      ),
    );
  });
});

describe('computeLastSeason', () => {
  it.each([
    ['before the start', '2027-02-20T00:00:00Z', 1],
    ['before season 2 begins in Tokyo', '2027-03-04T14:59:59Z', 1],
    ['once season 2 has begun in Tokyo', '2027-03-04T15:00:00Z', 2],
  ])('lets the running season finish %s', (_moment, now, expected) => {
    const state = buildState({
      lastSeason: null,
      participants: TOKYO_AND_LOS_ANGELES,
    });

    expect(computeLastSeason(state, new Date(now))).toBe(expected);
  });
});

describe('isSeasonOpen', () => {
  it.each([
    ['2027-03-06T23:59:59Z', true],
    ['2027-03-07T00:00:00Z', false],
  ])(
    'closes 48 hours after the result is published: at %s it returns %s',
    (now, expected) => {
      const state = applyTransition(buildState(), new Date('2027-03-05'));

      expect(isSeasonOpen(state, 1, new Date(now))).toBe(expected);
    },
  );
});
