import {
  makeFriends,
  sendFriendRequest,
  signInTestUser,
} from '../../test/support/signInTestUser';
import {
  addFriends,
  buildRefusal,
  getFriends,
  listFeedItems,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  alice = await signInTestUser(server, 'Alice');
  bob = await signInTestUser(server, 'Bob');
});

function addByCode(user, inviteCode, id = 'request') {
  return user.post('/friends/request', {id, inviteCode});
}

function respondToRequest(user, accept, requestId = 'request') {
  return user.post('/friends/respond', {requestId, accept});
}

describe('POST /friends/request', () => {
  it('lists the request for both users', async () => {
    await addByCode(alice, bob.inviteCode);

    expect((await getFriends(bob)).incomingRequests).toEqual([
      {
        id: 'request',
        user: {userId: alice.userId, displayName: 'Alice'},
        createdAt: NOW,
      },
    ]);
    expect((await getFriends(alice)).outgoingRequests).toMatchObject([
      {user: {displayName: 'Bob'}},
    ]);
  });

  it('ignores case and spaces in the code', async () => {
    const response = await addByCode(
      alice,
      [...bob.inviteCode.toLowerCase()].join(' '),
    );

    expect(response.body).toEqual({
      status: 'pending',
      user: {userId: bob.userId, displayName: 'Bob'},
    });
  });

  it('refuses the user’s own code', async () => {
    expect(await addByCode(alice, alice.inviteCode)).toEqual(
      buildRefusal(422, 'ownInviteCode'),
    );
  });

  it('refuses an unknown code', async () => {
    expect(await addByCode(alice, 'AAAAAAAA')).toEqual(
      buildRefusal(404, 'inviteCodeNotFound'),
    );
  });

  it('refuses the id of another pair’s request', async () => {
    const carol = await signInTestUser(server, 'Carol');
    await addByCode(alice, bob.inviteCode);

    expect(await addByCode(carol, bob.inviteCode)).toEqual(
      buildRefusal(409, 'idConflict'),
    );
  });

  it('makes a friendship from requests in both directions', async () => {
    await Promise.all([
      sendFriendRequest(alice, bob),
      sendFriendRequest(bob, alice),
    ]);

    expect(await getFriends(alice)).toMatchObject({
      friends: [{displayName: 'Bob'}],
      incomingRequests: [],
      outgoingRequests: [],
    });
  });

  it('does not reopen a declined request on a retry', async () => {
    await addByCode(alice, bob.inviteCode);
    await respondToRequest(bob, false);

    await addByCode(alice, bob.inviteCode);

    expect((await getFriends(bob)).incomingRequests).toEqual([]);
  });

  it('allows a new request after a declined one', async () => {
    await addByCode(alice, bob.inviteCode);
    await respondToRequest(bob, false);

    await addByCode(alice, bob.inviteCode, 'second-request');

    expect((await getFriends(bob)).incomingRequests).toMatchObject([
      {id: 'second-request'},
    ]);
  });
});

describe('POST /friends/respond', () => {
  beforeEach(() => addByCode(alice, bob.inviteCode));

  it('adds one feed item for each user, also when repeated', async () => {
    await respondToRequest(bob, true);
    const retry = await respondToRequest(bob, true);

    expect(retry.status).toBe(204);
    expect(await listFeedItems(alice, 'friendAccepted')).toMatchObject([
      {payload: {user: {displayName: 'Bob'}}},
    ]);
    expect(await listFeedItems(bob, 'friendAccepted')).toMatchObject([
      {payload: {user: {displayName: 'Alice'}}},
    ]);
  });

  it('does not let the requester accept', async () => {
    expect(await respondToRequest(alice, true)).toEqual(
      buildRefusal(404, 'friendRequestNotFound'),
    );
  });

  it('refuses a withdrawn request', async () => {
    await alice.delete(`/friends/${bob.userId}`);

    expect(await respondToRequest(bob, true)).toEqual(
      buildRefusal(404, 'friendRequestNotFound'),
    );
  });

  it('refuses a free addressee’s fourth friend', async () => {
    await addFriends(server, bob, 3);

    expect(await respondToRequest(bob, true)).toEqual(
      buildRefusal(403, 'friendLimitReached'),
    );
  });

  it('refuses a free requester’s fourth friend', async () => {
    await addFriends(server, alice, 3);

    expect(await respondToRequest(bob, true)).toEqual(
      buildRefusal(409, 'otherFriendLimitReached'),
    );
  });

  it('keeps a refused request pending until the addressee has Pro', async () => {
    await addFriends(server, bob, 3);
    await respondToRequest(bob, true);
    await signInTestUser(server, 'Bob', {pro: true});

    await respondToRequest(bob, true);

    expect((await getFriends(bob)).friends).toHaveLength(4);
  });
});

describe('GET /friends', () => {
  it('reports each friend’s own current day', async () => {
    const kiri = await signInTestUser(server, 'Kiri', {
      timeZone: 'Pacific/Auckland',
    });
    await makeFriends(alice, kiri);
    await makeFriends(alice, bob);

    expect((await getFriends(alice)).friends).toMatchObject([
      {
        displayName: 'Bob',
        today: '2027-03-01',
        todayEndsAt: '2027-03-02T00:00:00.000Z',
      },
      {
        displayName: 'Kiri',
        today: '2027-03-02',
        todayEndsAt: '2027-03-02T11:00:00.000Z',
      },
    ]);
  });
});
