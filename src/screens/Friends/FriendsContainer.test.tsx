import {screen} from '@testing-library/react-native';
import {
  fetchFriends,
  uploadSnapshot,
} from '../../../test/support/friendActivity';
import {addNewFriends, waitForSync} from '../../../test/support/friendScreens';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {renderSignedInApp} from '../../../test/support/renderSignedInApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  sendFriendRequest,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {createAccountServices} from '../../../test/support/startSignedInStore';
import {
  enterText,
  openTab,
  pressButton,
} from '../../../test/support/userActions';

const server = setUpTestServer();
let ben;

beforeEach(async () => {
  ben = await signInTestUser(server, 'Ben');
});

async function openFriends(seed?) {
  const maya = await renderSignedInApp(server, 'Maya', {seed});
  await openTab(/^Friends/);
  await screen.findByLabelText('Add by code');
  return maya;
}

async function submitCode(inviteCode) {
  await enterText('Add by code', inviteCode);
  await pressButton('Add');
}

async function fetchFriendNames(user) {
  const {friends} = await fetchFriends(user);
  return friends.map(friend => friend.displayName);
}

describe('sign-in', () => {
  it('leads to the empty friend list', async () => {
    await renderApp({services: await createAccountServices(server, 'Maya')});
    await openTab('Friends');

    await pressButton('Sign in with Apple');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('is shown again when the server refuses the token', async () => {
    const {services} = await openFriends();

    await runInApp(async () => {
      await server.database('auth_sessions').delete();
      services.lifecycle.emitForeground();
    });

    expect(
      await screen.findByRole('heading', {name: 'Sign in again'}),
    ).toBeOnTheScreen();
  });
});

it('shares the invite code', async () => {
  const {services, inviteCode} = await openFriends();

  await pressButton('Share invite code');

  expect(services.files.sharedTexts).toEqual([
    expect.stringContaining(inviteCode),
  ]);
});

describe('Add by code', () => {
  it('ignores case and spaces', async () => {
    await openFriends();

    await submitCode([...ben.inviteCode.toLowerCase()].join(' '));

    expect(
      await screen.findByRole('button', {name: 'Cancel request to Ben'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter your friend’s invite code.'],
    ['ABC', /^A code has 8 letters and digits/],
    ['ZZZZ9999', /^Nobody has that invite code/],
  ])('explains what is wrong with "%s"', async (inviteCode, expectedError) => {
    await openFriends();

    await submitCode(inviteCode);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('sends a request made offline on reconnection', async () => {
    const {services} = await openFriends();
    services.network.setOnline(false);
    await submitCode(ben.inviteCode);
    await screen.findByText('Waiting to send');

    await runInApp(() => services.network.setOnline(true));

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('counts a pushed request on the tab', async () => {
    const maya = await renderSignedInApp(server, 'Maya');

    await runInApp(async () => {
      await sendFriendRequest(ben, maya);
      maya.services.push.emitRemote({url: 'circlet://friends'});
    });

    expect(
      await screen.findByRole('tab', {name: 'Friends, 1 new'}),
    ).toBeOnTheScreen();
  });

  it('declines an incoming request', async () => {
    const maya = await openFriends(user => sendFriendRequest(ben, user));

    await pressButton('Decline Ben');
    await waitForSync(maya);

    expect(await runInApp(() => fetchFriends(ben))).toMatchObject({
      friends: [],
      outgoingRequests: [],
    });
  });

  it('blocks the sender of a request', async () => {
    const maya = await openFriends(user => sendFriendRequest(ben, user));

    await pressButton('Options for Ben');
    await pressButton('Block this person');
    await pressButton('Block');
    await waitForSync(maya);

    await expect(sendFriendRequest(ben, maya)).rejects.toThrow(
      'inviteCodeNotFound',
    );
  });

  it('cancels an outgoing request', async () => {
    const maya = await openFriends(user => sendFriendRequest(user, ben));

    await pressButton('Cancel request to Ben');
    await waitForSync(maya);

    expect((await runInApp(() => fetchFriends(ben))).incomingRequests).toEqual(
      [],
    );
  });

  it('stays pending when the sender has reached the free limit', async () => {
    await addNewFriends(server, ben, ['Ava', 'Ken', 'Sara']);
    await openFriends(user => sendFriendRequest(ben, user));

    await pressButton('Accept Ben');

    await screen.findByText(/^They already have 3 friends/);
    expect(screen.getByRole('button', {name: 'Accept Ben'})).toBeOnTheScreen();
  });
});

describe('a free user’s fourth friend', () => {
  let maya;

  beforeEach(async () => {
    maya = await openFriends(async user => {
      await addNewFriends(server, user, ['Ava', 'Ken', 'Sara']);
      await sendFriendRequest(ben, user);
    });
    await pressButton('Accept Ben');
  });

  it('is accepted after buying Pro', async () => {
    await pressButton(/^Buy Pro/);
    await waitForSync(maya);

    expect(await runInApp(() => fetchFriendNames(ben))).toEqual(['Maya']);
  });

  it('stays pending after closing the Paywall', async () => {
    await pressButton('Close');

    expect(
      await screen.findByRole('button', {name: 'Accept Ben'}),
    ).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function relaunchOffline(day, time) {
    await uploadSnapshot(ben);
    const maya = await openFriends(user => makeFriends(user, ben));
    maya.services.network.setOnline(false);
    await maya.moveToDay(day, time);
    await maya.relaunch();
    await openTab(/^Friends/);
  }

  it('shows the cached friends with their time', async () => {
    await relaunchOffline('2027-01-04', '11:00');

    expect(
      await screen.findByText(/^Last updated 2 hours ago/),
    ).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 ring closed')).toBeOnTheScreen();
  });

  it('does not show yesterday’s cached progress as today’s', async () => {
    await relaunchOffline('2027-01-05', '09:00');

    expect(await screen.findByText('No update today')).toBeOnTheScreen();
  });

  it('retries a failed first load', async () => {
    const {services} = await renderSignedInApp(server, 'Maya', {
      seed: user => user.services.network.setOnline(false),
    });
    await openTab(/^Friends/);
    await screen.findByText('Couldn’t load your friends');
    services.network.isOnline = true;

    await pressButton('Try again');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});
