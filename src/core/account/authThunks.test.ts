import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {signInTestUser} from '../../../test/support/signInTestUser';
import {
  createAccountServices,
  signInStore,
  startSharingStore,
  waitForState,
} from '../../../test/support/startSignedInStore';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {friendsApi} from '../../services/friends.api';
import {selectFriendsResponse} from '../friends/friendSelectors';
import {selectRing} from '../rings/ringSelectors';
import {selectIsPro} from '../settings/settingsSlice';
import {selectToast} from '../toast/toastSlice';
import {selectAccountStatus, signedOut} from './accountSlice';
import {deleteAccount, signIn} from './authThunks';
import {changeDisplayName} from './profileThunks';

const server = setUpTestServer();

function listUserNames() {
  return server.database('users').orderBy('display_name').pluck('display_name');
}

/** Resolves when the app next deletes its token. */
function waitForTokenDeletion({tokenStore}) {
  return new Promise(resolve => tokenStore.onDelete(resolve));
}

describe('signIn', () => {
  let app;

  beforeEach(async () => {
    app = await startTestStore(await createAccountServices(server, 'Maya'));
  });

  it('keeps the token out of the Redux state', async () => {
    const {token} = await signInStore(app);

    expect(JSON.stringify(app.getState())).not.toContain(token);
  });

  it('shows no error when the user cancels', async () => {
    app.services.appleSignIn.account = null;

    expect(await app.dispatch(signIn())).toBe(false);
    expect(selectToast(app.getState())).toBeNull();
  });

  it('explains that the server is unreachable', async () => {
    app.services.network.setOnline(false);

    await app.dispatch(signIn());

    expect(selectToast(app.getState()).message).toBe(
      'Couldn’t sign in. Can’t reach Circlet. Check your connection and try again.',
    );
  });

  it('sends the name from a failed first attempt after a relaunch', async () => {
    const {network} = app.services;
    network.fetch = request =>
      request.url.endsWith('/auth/apple')
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(request);
    await app.dispatch(signIn());
    await app.stop();
    network.fetch = fetch;

    await signInStore(await startTestStore(app.services));

    expect(await listUserNames()).toEqual(['Maya']);
  });
});

it('asks for sign-in when restored app data has no keychain token', async () => {
  const maya = await startSharingStore(server, 'Maya');
  await maya.stop();
  maya.services.tokenStore.token = null;

  const restoredApp = await startTestStore(maya.services);
  await waitForState(restoredApp, state => selectToast(state) !== null);

  expect(selectAccountStatus(restoredApp.getState())).toBe('expired');
});

describe('after a refused token', () => {
  let maya;

  beforeEach(async () => {
    maya = await startSharingStore(server, 'Maya');
    await maya.dispatch(
      friendsApi.endpoints.getFriends.initiate(undefined, {subscribe: false}),
    );
    await server.database('auth_sessions').delete();
    maya.dispatch(changeDisplayName('Maya Chen'));
    await waitForState(maya, state => selectAccountStatus(state) === 'expired');
  });

  it('sends the queue when the same account signs in', async () => {
    await signInStore(maya);

    expect(await listUserNames()).toEqual(['Maya Chen']);
  });

  describe('a different account', () => {
    beforeEach(async () => {
      maya.services.appleSignIn.account = {appleUserId: 'ben', fullName: 'Ben'};
      await signInStore(maya);
    });

    it('does not send the previous queue', async () => {
      expect(await listUserNames()).toEqual(['Ben', 'Maya']);
    });

    it('does not see the previous cache', () => {
      expect(selectFriendsResponse(maya.getState())).toBeUndefined();
    });

    it('shares no ring', () => {
      expect(selectRing(maya.getState(), 'pushups').shareWithFriends).toBe(
        false,
      );
    });
  });
});

describe('token revocation', () => {
  it('deletes the snapshots on sign-out', async () => {
    const maya = await startSharingStore(server, 'Maya');

    maya.dispatch(signedOut());
    await waitForTokenDeletion(maya.services);

    expect(await server.database('snapshots')).toEqual([]);
  });

  it('completes an offline sign-out on reconnection', async () => {
    const maya = await startSharingStore(server, 'Maya');
    maya.services.network.setOnline(false);
    maya.dispatch(signedOut());
    await waitForListeners();

    maya.services.network.setOnline(true);
    await waitForTokenDeletion(maya.services);

    expect((await maya.get('/profile')).status).toBe(401);
  });

  it('revokes a token that a previous installation left in the keychain', async () => {
    const maya = await signInTestUser(server, 'Maya');
    const services = await createAccountServices(server, 'Maya');
    services.tokenStore.token = maya.token;

    await Promise.all([
      waitForTokenDeletion(services),
      startTestStore(services),
    ]);

    expect((await maya.get('/profile')).status).toBe(401);
  });
});

describe('deleteAccount', () => {
  it('keeps the rings, unshared, and Pro', async () => {
    const {dispatch, getState} = await startSharingStore(server, 'Maya', {
      pro: true,
    });

    await dispatch(deleteAccount());

    expect(selectRing(getState(), 'pushups').shareWithFriends).toBe(false);
    expect(selectIsPro(getState())).toBe(true);
  });

  it('stays signed in without a connection', async () => {
    const {dispatch, getState, services} = await startSharingStore(
      server,
      'Maya',
    );
    services.network.setOnline(false);

    await dispatch(deleteAccount());

    expect(selectAccountStatus(getState())).toBe('signedIn');
    expect(selectToast(getState()).message).toMatch(
      'Couldn’t delete your account.',
    );
  });
});
