import {seedCounter, seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {createCluster} from '../rings/clusterThunks';
import {buyPro} from './billingThunks';
import {paywallClosed, selectPaywallReason} from './proSlice';
import {
  requireClusterCapacity,
  requirePro,
  requireRingCapacity,
} from './proThunks';

let app;

async function seedCounters(counterCount) {
  for (let index = 0; index < counterCount; index += 1) {
    await seedCounter(app, {name: `Player${index}`});
  }
}

beforeEach(async () => {
  app = await startTestStore();
});

describe('requirePro', () => {
  it('resolves to true at once with Pro', async () => {
    await app.dispatch(buyPro());

    expect(await app.dispatch(requirePro('nudges'))).toBe(true);
  });

  it('opens the Paywall with its reason', () => {
    app.dispatch(requirePro('nudges'));

    expect(selectPaywallReason(app.getState())).toBe('nudges');
  });

  it('resolves to false when the Paywall is closed', async () => {
    const result = app.dispatch(requirePro('nudges'));

    app.dispatch(paywallClosed());

    expect(await result).toBe(false);
  });

  it('resolves only the first of two calls to true after a purchase', async () => {
    const results = [
      app.dispatch(requirePro('nudges')),
      app.dispatch(requirePro('nudges')),
    ];

    await app.dispatch(buyPro());

    expect(await Promise.all(results)).toEqual([true, false]);
  });

  it('resolves to true when a pending purchase is approved', async () => {
    app.services.billing.purchaseResult = 'pending';
    const result = app.dispatch(requirePro('nudges'));
    await app.dispatch(buyPro());

    app.services.billing.setOwned(true);

    expect(await result).toBe(true);
  });
});

describe('requireRingCapacity', () => {
  it('allows the fifth', async () => {
    await seedCounters(4);

    expect(await app.dispatch(requireRingCapacity('session'))).toBe(true);
  });

  it('counts counters as rings', async () => {
    await seedCounters(5);

    app.dispatch(requireRingCapacity('session'));

    expect(selectPaywallReason(app.getState())).toBe('rings');
  });

  it('opens the Paywall for the first ring of a second cluster', async () => {
    await seedCounters(1);
    await app.dispatch(
      createCluster({id: 'imported', name: 'Imported', kind: 'daily'}),
    );

    app.dispatch(requireRingCapacity('imported'));

    expect(selectPaywallReason(app.getState())).toBe('clusters');
  });
});

describe('requireClusterCapacity', () => {
  it('allows the first', async () => {
    expect(await app.dispatch(requireClusterCapacity())).toBe(true);
  });

  it('opens the Paywall for the second', async () => {
    await seedRing(app);

    app.dispatch(requireClusterCapacity());

    expect(selectPaywallReason(app.getState())).toBe('clusters');
  });
});
