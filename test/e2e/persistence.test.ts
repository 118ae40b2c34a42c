import {clickButton, fillField, openPhone} from './support/openPhone';

async function createFirstRing(page) {
  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Create my first cluster');
  await fillField(page, 'Name', 'Pushups');
  await fillField(page, 'Daily goal', '50');
  await fillField(page, 'Step', '10');
  await clickButton(page, 'Save');
}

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
