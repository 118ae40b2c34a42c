import {buildFakeSignedTransaction} from '../../../dev/testAccounts';
import {createAppStoreSigner} from '../../test/support/createAppStoreSigner';
import {createPurchaseVerifier} from './createPurchaseVerifier';

const PURCHASED_AT = new Date('2027-01-01');
const REVOKED_AT = new Date('2027-01-02');
const SIGNED_AT = new Date('2027-01-03');
const APP = {bundleId: 'app.circlet.ios', appAppleId: 1234};
const INVALID_TRANSACTION = {code: 'invalidTransaction'};

const appStore = createAppStoreSigner();
const verifier = createPurchaseVerifier({
  ...APP,
  productId: 'app.circlet.ios.pro',
  rootCertificate: appStore.rootCertificate,
  enableOnlineChecks: false,
});

function signTransaction(overrides = {}, signer = appStore) {
  return signer.signPayload({
    bundleId: APP.bundleId,
    productId: 'app.circlet.ios.pro',
    environment: 'Production',
    originalTransactionId: '1000',
    purchaseDate: PURCHASED_AT.getTime(),
    signedDate: SIGNED_AT.getTime(),
    ...overrides,
  });
}

async function signNotification(
  notificationType,
  data = {},
  signer = appStore,
) {
  const signedTransactionInfo = await signTransaction({
    revocationDate: REVOKED_AT.getTime(),
  });
  return signer.signPayload({
    notificationType,
    signedDate: SIGNED_AT.getTime(),
    data: {...APP, environment: 'Production', signedTransactionInfo, ...data},
  });
}

describe('verifyTransaction', () => {
  it.each(['Production', 'Sandbox'])(
    'accepts a %s purchase',
    async environment => {
      const purchase = await verifier.verifyTransaction(
        await signTransaction({environment}),
      );

      expect(purchase).toEqual({
        originalTransactionId: '1000',
        purchasedAt: PURCHASED_AT,
        revokedAt: null,
      });
    },
  );

  it.each([
    ['another app', () => signTransaction({bundleId: 'com.example.other'})],
    ['another product', () => signTransaction({productId: 'tip'})],
    ['the Xcode environment', () => signTransaction({environment: 'Xcode'})],
    [
      'another root certificate',
      () => signTransaction({}, createAppStoreSigner()),
    ],
    ['the dev server', () => buildFakeSignedTransaction('1000')],
  ])('refuses a transaction of %s', async (_source, buildTransaction) => {
    const result = verifier.verifyTransaction(await buildTransaction());

    await expect(result).rejects.toMatchObject(INVALID_TRANSACTION);
  });

  it('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = (
      await signTransaction({productId: 'tip'})
    ).split('.');
    const [, payload] = (await signTransaction()).split('.');

    const result = verifier.verifyTransaction(
      `${header}.${payload}.${signature}`,
    );

    await expect(result).rejects.toMatchObject(INVALID_TRANSACTION);
  });
});

describe('verifyNotification', () => {
  it.each([
    ['REFUND', REVOKED_AT],
    ['REVOKE', REVOKED_AT],
    ['REFUND_REVERSED', null],
  ])('decodes %s', async (type, revokedAt) => {
    const notification = await verifier.verifyNotification(
      await signNotification(type),
    );

    expect(notification).toEqual({
      originalTransactionId: '1000',
      purchasedAt: PURCHASED_AT,
      signedAt: SIGNED_AT,
      revokedAt,
    });
  });

  it('accepts a sandbox notification, which has no app id', async () => {
    const payload = await signNotification('REFUND', {
      environment: 'Sandbox',
      appAppleId: undefined,
    });

    expect(await verifier.verifyNotification(payload)).toMatchObject({
      revokedAt: REVOKED_AT,
    });
  });

  it('ignores other notification types', async () => {
    const payload = await signNotification('CONSUMPTION_REQUEST');

    expect(await verifier.verifyNotification(payload)).toBeNull();
  });

  it('refuses a notification under another root certificate', async () => {
    const payload = await signNotification(
      'REFUND',
      {},
      createAppStoreSigner(),
    );

    await expect(verifier.verifyNotification(payload)).rejects.toMatchObject(
      INVALID_TRANSACTION,
    );
  });
});
