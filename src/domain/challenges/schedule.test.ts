import {
  buildChallenge,
  buildParticipant,
} from '../../../test/support/buildChallenge';
import {advanceToDay, listOpenSeasons} from './schedule';

function listOpenSeasonNumbers(overrides, day) {
  const now = {day, at: `${day}T15:00:00.000Z`};
  return listOpenSeasons(buildChallenge(overrides), now).map(
    ({season}) => season,
  );
}

describe('listOpenSeasons', () => {
  it.each([
    ['2027-01-04', []],
    ['2027-01-05', [1]],
    ['2027-01-09', [1, 2]],
    ['2027-01-10', [2]],
    ['2027-02-04', [10, 11]],
  ])('on %s, opens seasons %j of a recurring challenge', (day, expected) => {
    expect(listOpenSeasonNumbers({recurring: true}, day)).toEqual(expected);
  });

  it('opens no season after the last', () => {
    expect(listOpenSeasonNumbers({}, '2027-01-08')).toEqual([1]);
  });

  it('opens no season of a cancelled challenge', () => {
    expect(listOpenSeasonNumbers({status: 'cancelled'}, '2027-01-05')).toEqual(
      [],
    );
  });

  it.each([
    ['2027-01-10T15:00:00.001Z', [1]],
    ['2027-01-10T15:00:00.000Z', []],
  ])('follows a result that closes at %s', (closesAt, expected) => {
    const results = [{season: 1, closesAt}];

    expect(listOpenSeasonNumbers({results}, '2027-01-10')).toEqual(expected);
  });
});

describe('advanceToDay', () => {
  it.each([
    ['2027-01-04', 'pending'],
    ['2027-01-05', 'active'],
  ])('on %s, makes an accepted challenge %s', (day, expectedStatus) => {
    const challenge = buildChallenge({status: 'pending'});

    expect(advanceToDay(challenge, day).status).toBe(expectedStatus);
  });

  it('keeps a challenge pending while nobody has accepted', () => {
    const challenge = buildChallenge({
      status: 'pending',
      participants: [
        buildParticipant('Maya'),
        buildParticipant('Ben', 0, {status: 'invited'}),
      ],
    });

    expect(advanceToDay(challenge, '2027-01-05').status).toBe('pending');
  });

  it('starts the next season at zero', () => {
    const challenge = buildChallenge({recurring: true});

    expect(advanceToDay(challenge, '2027-01-08')).toMatchObject({
      season: 2,
      endDay: '2027-01-10',
      participants: [{total: 0}, {total: 0}],
    });
  });

  it('keeps the last season after its end day', () => {
    const challenge = buildChallenge();

    expect(advanceToDay(challenge, '2027-01-08')).toEqual(challenge);
  });
});
