import {fakePurchaseVerifier} from '../../dev/server/fakeServices';
import {buildFakeSignedTransaction} from '../../dev/testAccounts';
import {signInTestUser} from '../../test/support/signInTestUser';
import {buildRefusal, refundPurchase} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const PURCHASE = {
  originalTransactionId: '1000',
  purchasedAt: new Date('2026-01-01'),
  revokedAt: null,
};

const verifyTransaction = jest.fn(fakePurchaseVerifier.verifyTransaction);
const verifyNotification = jest.fn(fakePurchaseVerifier.verifyNotification);
const server = setUpRouteTests({
  purchaseVerifier: {verifyTransaction, verifyNotification},
});

let alice;

beforeEach(async () => {
  alice = await signInTestUser(server, 'Alice');
});

function claimPurchase(user, transactionId = '1000') {
  return user.put('/profile/pro', {
    signedTransaction: buildFakeSignedTransaction(transactionId),
  });
}

async function hasPro(user) {
  return (await user.get('/profile')).body.pro;
}

function reverseRefund() {
  verifyNotification.mockResolvedValueOnce({
    ...PURCHASE,
    signedAt: new Date('2026-06-01'),
  });
  return alice.post('/apple/purchase-notifications', {
    signedPayload: 'reversal',
  });
}

it('unlocks Pro with a verified transaction', async () => {
  await claimPurchase(alice);

  expect(await hasPro(alice)).toBe(true);
});

it('refuses an unverified transaction', async () => {
  expect(
    await alice.put('/profile/pro', {signedTransaction: 'unsigned'}),
  ).toEqual(buildRefusal(400, 'invalidTransaction'));
});

it('unlocks one account at a time', async () => {
  const bob = await signInTestUser(server, 'Bob');
  await claimPurchase(alice);

  await claimPurchase(bob);

  expect([await hasPro(alice), await hasPro(bob)]).toEqual([false, true]);
});

it('clears Pro on a refund', async () => {
  await claimPurchase(alice);

  await refundPurchase(server, '1000');

  expect(await hasPro(alice)).toBe(false);
});

it('keeps Pro on a refund if another purchase is valid', async () => {
  await claimPurchase(alice);
  await claimPurchase(alice, '2000');

  await refundPurchase(server, '1000');

  expect(await hasPro(alice)).toBe(true);
});

it('refuses a transaction that was signed before its refund', async () => {
  await refundPurchase(server, '1000');

  expect(await claimPurchase(alice)).toEqual(
    buildRefusal(409, 'purchaseRefunded'),
  );
});

it('refuses a transaction that carries a revocation date', async () => {
  verifyTransaction.mockResolvedValueOnce({
    ...PURCHASE,
    revokedAt: new Date('2026-06-01'),
  });

  expect(await claimPurchase(alice)).toEqual(
    buildRefusal(409, 'purchaseRefunded'),
  );
});

it('accepts a new purchase under a refunded original transaction id', async () => {
  await refundPurchase(server, '1000');
  verifyTransaction.mockResolvedValueOnce({
    ...PURCHASE,
    purchasedAt: new Date('2026-06-01'),
  });

  await claimPurchase(alice);

  expect(await hasPro(alice)).toBe(true);
});

it('restores Pro when the refund is reversed', async () => {
  await claimPurchase(alice);
  await refundPurchase(server, '1000');

  await reverseRefund();

  expect(await hasPro(alice)).toBe(true);
});

it('ignores a refund that arrives after its reversal', async () => {
  await claimPurchase(alice);
  await reverseRefund();

  await refundPurchase(server, '1000');

  expect(await hasPro(alice)).toBe(true);
});
