import initSqlJs from 'sql.js';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {SqlJsDatabase} from '../../dev/fakes/SqlJsDatabase';

/** Returns fakes and an empty database, on Monday 2027-01-04 by default. Without `apiUrl` the network is offline. */
export async function createTestServices({
  day = '2027-01-04',
  time = '09:00',
  timeZone = 'America/Chicago',
  apiUrl = '',
} = {}) {
  const clock = new FakeClock(() => Date.parse(day), timeZone);
  clock.setLocalTime(day, time);
  const services = createFakeServices({
    apiUrl: apiUrl || 'http://127.0.0.1:3000',
    clock,
    database: new SqlJsDatabase(await initSqlJs()),
  });
  services.network.isOnline = apiUrl !== '';
  return services;
}
