import {requireSuccess} from './createApiClient';

/** Uploads a snapshot as `user`: by default Pushups at 30/50 on 2027-01-04. */
export function uploadSnapshot(user, overrides = {}) {
  return requireSuccess(
    user.put('/snapshots', {
      ringId: 'pushups',
      name: 'Pushups',
      colorHex: '#00AEEF',
      unit: 'reps',
      day: '2027-01-04',
      value: 30,
      goal: 50,
      active: true,
      timeZone: user.timeZone,
      recordedAt: '2027-01-04T15:00:00.000Z',
      ...overrides,
    }),
  );
}

export function fetchFriends(user) {
  return requireSuccess(user.get('/friends'));
}

/** Returns the snapshots of all of `user`'s friends. */
export async function fetchVisibleRings(user) {
  const {friends} = await fetchFriends(user);
  return friends.flatMap(friend => friend.rings);
}

export async function fetchFeedPayloads(user, type) {
  const {items} = await requireSuccess(user.get('/feed'));
  return items.filter(item => item.type === type).map(item => item.payload);
}
