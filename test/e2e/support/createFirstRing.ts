import {clickButton, fillField} from './openPhone';

/** Finishes onboarding with a Pushups ring: goal 50, step 10. */
export async function createFirstRing(page) {
  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Create my first cluster');
  await fillField(page, 'Name', 'Pushups');
  await fillField(page, 'Daily goal', '50');
  await fillField(page, 'Step', '10');
  await clickButton(page, 'Save');
}
