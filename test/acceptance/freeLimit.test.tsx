import {screen} from '@testing-library/react-native';
import {selectAllRings} from '../../src/core/rings/ringSelectors';
import {renderApp, runInApp} from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const FIVE_RINGS = ['Pushups', 'Squats', 'Lunges', 'Situps', 'Burpees'].map(
  name => ({name}),
);
const RING_LIMIT_TEXT = 'The free plan includes 5 rings or counters.';

let app;

async function savePlankRing() {
  await pressButton('Add ring');
  await enterText('Name', 'Plank');
  await enterText('Daily goal', '3');
  await pressButton('Save');
}

function countRings() {
  return selectAllRings(app.getState()).length;
}

it('says that a sixth ring needs Pro before the form is filled in', async () => {
  await renderApp({rings: FIVE_RINGS});

  await pressButton('Add ring');

  expect(screen.getByText(/You’ve used your 5 free rings/)).toBeOnTheScreen();
});

describe('a free user who saves a sixth ring', () => {
  beforeEach(async () => {
    app = await renderApp({rings: FIVE_RINGS});
    await savePlankRing();
  });

  it('sees the Paywall, which names the limit', async () => {
    expect(await screen.findByText(RING_LIMIT_TEXT)).toBeOnTheScreen();
  });

  it('gets the ring exactly once after buying', async () => {
    await pressButton(/^Buy Pro/);

    expect(await screen.findAllByRole('button', {name: 'Plank'})).toHaveLength(
      1,
    );
  });

  it.each(['cancelled', 'pending', 'failed'])(
    'gets no ring after a %s purchase',
    async purchaseResult => {
      app.services.billing.purchaseResult = purchaseResult;

      await pressButton(/^Buy Pro/);

      expect(countRings()).toBe(5);
    },
  );

  it('returns to the draft after closing the Paywall', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plank');
  });

  describe('and buys from a slow store', () => {
    let completePurchase;

    beforeEach(async () => {
      app.services.billing.waitForStore = () =>
        new Promise(resolve => {
          completePurchase = resolve;
        });
      await pressButton(/^Buy Pro/);
    });

    it('sees a spinner', () => {
      expect(screen.getByRole('button', {name: /^Buy Pro/})).toBeBusy();
    });

    it('gets the ring when the store answers', async () => {
      await runInApp(completePurchase);

      expect(
        await screen.findByRole('button', {name: 'Plank'}),
      ).toBeOnTheScreen();
    });

    it('keeps the draft unsaved if the Paywall was closed first', async () => {
      await pressButton('Close');

      await runInApp(completePurchase);

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plank');
    });
  });
});

describe('a user with six rings who is refunded', () => {
  beforeEach(async () => {
    app = await renderApp({pro: true, rings: [...FIVE_RINGS, {name: 'Dips'}]});
    await runInApp(() => app.services.billing.setOwned(false));
  });

  it('can still log the sixth ring', async () => {
    await pressButton('Add 10 to Dips');

    expect(screen.getByText('10/50')).toBeOnTheScreen();
  });

  it('sees the Paywall for a seventh', async () => {
    await savePlankRing();

    expect(await screen.findByText(RING_LIMIT_TEXT)).toBeOnTheScreen();
  });
});
