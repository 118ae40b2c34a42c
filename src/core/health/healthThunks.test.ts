import {seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {refreshHealthRings, requestHealthAccess} from './healthThunks';

let app;

beforeEach(async () => {
  app = await startTestStore();
});

it('reports a failed pull-to-refresh', async () => {
  await seedRing(app, {name: 'Steps', source: 'steps', goal: 5000});
  app.services.health.isLocked = true;

  await app.dispatch(refreshHealthRings());

  expect(app.getState().toast.message).toContain('Couldn’t read from Health');
});

it('resolves requestHealthAccess to false when the prompt fails', async () => {
  jest
    .spyOn(app.services.health, 'requestAuthorization')
    .mockRejectedValue(new Error('restricted'));

  expect(await app.dispatch(requestHealthAccess(['steps']))).toBe(false);
});
