import {interceptRequest} from '../../../test/support/interceptRequest';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  startSignedInStore,
  waitForEmptyQueue,
} from '../../../test/support/startSignedInStore';
import {friendsApi} from '../../services/friends.api';
import {selectFriendsResponse} from '../friends/friendSelectors';
import {selectProfile} from './accountSelectors';
import {signedOut} from './accountSlice';
import {signIn} from './authThunks';
import {changeDisplayName} from './profileThunks';

const server = setUpTestServer();
let app;

beforeEach(async () => {
  app = await startSignedInStore(server, 'Maya');
});

describe('a response that arrives after another account has signed in', () => {
  async function respondAfterAccountSwitch({sendToServer, sendResponse}) {
    const response = await sendToServer();
    app.dispatch(signedOut());
    app.services.appleSignIn.account = {appleUserId: 'ben', fullName: 'Ben'};
    await app.dispatch(signIn());
    sendResponse(response);
    await waitForEmptyQueue(app);
  }

  it('is not cached', async () => {
    const interception = interceptRequest(app.services, '/friends');
    const query = app.dispatch(
      friendsApi.endpoints.getFriends.initiate(undefined, {subscribe: false}),
    );

    await respondAfterAccountSwitch(await interception);
    await query;

    expect(selectFriendsResponse(app.getState())).toBeUndefined();
  });

  it('does not apply its write to the new account', async () => {
    const interception = interceptRequest(app.services, '/profile');
    app.dispatch(changeDisplayName('Maya Chen'));

    await respondAfterAccountSwitch(await interception);

    expect(selectProfile(app.getState()).displayName).toBe('Ben');
  });
});
