import {computeClusterCapacity, computeRingCapacity} from './freeLimits';

function buildRings(ringCount, archived = false) {
  return Array.from({length: ringCount}, () => ({archived}));
}

describe('computeRingCapacity', () => {
  it.each([
    [0, 5],
    [4, 1],
    [5, 0],
    [8, 0],
  ])('with %i rings on the free plan returns %i', (ringCount, expected) => {
    expect(computeRingCapacity(buildRings(ringCount), false)).toBe(expected);
  });

  it('does not count archived rings', () => {
    expect(computeRingCapacity(buildRings(5, true), false)).toBe(5);
  });

  it('is unlimited with Pro', () => {
    expect(computeRingCapacity(buildRings(8), true)).toBe(Infinity);
  });
});

describe('computeClusterCapacity', () => {
  it.each([
    [0, 1],
    [1, 0],
    [3, 0],
  ])(
    'with %i clusters on the free plan returns %i',
    (clusterCount, expected) => {
      expect(computeClusterCapacity(clusterCount, false)).toBe(expected);
    },
  );

  it('is unlimited with Pro', () => {
    expect(computeClusterCapacity(3, true)).toBe(Infinity);
  });
});
