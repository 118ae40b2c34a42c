import {createAppleSignInService} from './createAppleSignInService';

const RESPONSE = {
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  fullName: null,
};

function signIn(performRequest) {
  const service = createAppleSignInService({
    performRequest,
    Operation: {LOGIN: 1},
    Scope: {FULL_NAME: 1},
    Error: {CANCELED: '1001'},
  });
  return service.signIn('raw-nonce');
}

it('passes the nonce unhashed, because the library hashes it', async () => {
  const performRequest = jest.fn(async () => RESPONSE);

  await signIn(performRequest);

  expect(performRequest).toHaveBeenCalledWith(
    expect.objectContaining({nonce: 'raw-nonce'}),
  );
});

it.each([
  [{givenName: 'Ana', familyName: 'Silva'}, 'Ana Silva'],
  [{givenName: 'Ana', familyName: ''}, 'Ana'],
  [{givenName: null, familyName: null}, null],
  [null, null],
])('converts the name %j to %j', async (fullName, expectedName) => {
  const credential = await signIn(async () => ({...RESPONSE, fullName}));

  expect(credential).toEqual({...RESPONSE, fullName: expectedName});
});

it('resolves to cancelled when the user dismisses the sheet', async () => {
  expect(await signIn(() => Promise.reject({code: '1001'}))).toBe('cancelled');
});

it('rejects for any other authorization error', async () => {
  const result = signIn(() => Promise.reject({code: '1004'}));

  await expect(result).rejects.toEqual({code: '1004'});
});

it('rejects a response without an identity token', async () => {
  const result = signIn(async () => ({...RESPONSE, identityToken: null}));

  await expect(result).rejects.toThrow('no identityToken');
});
