/** Returns an accepted participant whose id is the lowercase `displayName`. */
export function buildParticipant(displayName, total = 0, overrides = {}) {
  return {
    userId: displayName.toLowerCase(),
    displayName,
    status: 'accepted',
    dailyAmounts: [total, 0, 0],
    total,
    seasonWinCount: 0,
    lastUpdatedAt: null,
    ...overrides,
  };
}

/** Returns Maya's view of an active challenge against Ben, from 2027-01-05 through 2027-01-07. */
export function buildChallenge(overrides = {}) {
  return {
    id: 'challenge',
    creatorId: 'maya',
    metric: 'Pushups',
    source: 'manual',
    unit: 'reps',
    colorHex: '#00AEEF',
    days: 3,
    firstStartDay: '2027-01-05',
    season: 1,
    startDay: '2027-01-05',
    endDay: '2027-01-07',
    recurring: false,
    lastSeason: overrides.recurring ? null : 1,
    status: 'active',
    winnerIds: [],
    participants: [buildParticipant('Maya', 30), buildParticipant('Ben', 20)],
    results: [],
    ringId: 'pushups',
    ...overrides,
  };
}
