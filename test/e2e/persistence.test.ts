import {createFirstRing} from './support/createFirstRing';
import {clickButton, openPhone} from './support/openPhone';

it('keeps a new user’s logged value across a reload', async () => {
  const page = await openPhone();
  await createFirstRing(page);
  await clickButton(page, 'Add 10 to Pushups');
  await clickButton(page, 'Add 10 to Pushups');
  await page.getByText('20/50').waitFor();

  await page.reload();

  const ringRow = page.getByRole('button', {name: 'Pushups', exact: true});
  expect(await ringRow.textContent()).toContain('20/50');
});
