import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {selectIsPro} from '../settings/settingsSlice';
import {buyPro, refreshProStatus, restorePurchases} from './billingThunks';

let app;
let billing;

beforeEach(async () => {
  app = await startTestStore();
  billing = app.services.billing;
});

describe('without Pro', () => {
  it.each([
    ['owned', true],
    ['cancelled', false],
    ['pending', false],
    ['failed', false],
  ])(
    'after the purchase result %s, proCached is %s',
    async (purchaseResult, expected) => {
      billing.purchaseResult = purchaseResult;

      await app.dispatch(buyPro());

      expect(selectIsPro(app.getState())).toBe(expected);
    },
  );

  it('starts one purchase for a double tap', async () => {
    jest.spyOn(billing, 'buyPro');

    await Promise.all([app.dispatch(buyPro()), app.dispatch(buyPro())]);

    expect(billing.buyPro).toHaveBeenCalledTimes(1);
  });

  it('detects a purchase from another device at launch', async () => {
    await app.stop();
    billing.isOwned = true;

    app = await startTestStore(app.services);

    expect(selectIsPro(app.getState())).toBe(true);
  });

  it('ignores a status that was read before the purchase finished', async () => {
    jest.spyOn(billing, 'getProStatus').mockImplementationOnce(async () => {
      await waitForListeners();
      return 'notOwned';
    });

    await Promise.all([
      app.dispatch(refreshProStatus()),
      app.dispatch(buyPro()),
    ]);

    expect(selectIsPro(app.getState())).toBe(true);
  });
});

describe('with Pro', () => {
  beforeEach(() => app.dispatch(buyPro()));

  it('turns Pro off on a refund event', async () => {
    billing.setOwned(false);
    await waitForListeners();

    expect(selectIsPro(app.getState())).toBe(false);
  });

  it('detects a refund without an event on foreground', async () => {
    billing.isOwned = false;

    app.services.lifecycle.emitForeground();
    await waitForListeners();

    expect(selectIsPro(app.getState())).toBe(false);
  });

  it('keeps Pro when the store is unreachable at launch', async () => {
    await app.stop();
    billing.isReachable = false;

    app = await startTestStore(app.services);

    expect(selectIsPro(app.getState())).toBe(true);
  });

  it.each(['failed', 'cancelled'])(
    'keeps Pro after a %s restore',
    async result => {
      jest.spyOn(billing, 'restore').mockResolvedValue(result);

      await app.dispatch(restorePurchases());

      expect(selectIsPro(app.getState())).toBe(true);
    },
  );
});
