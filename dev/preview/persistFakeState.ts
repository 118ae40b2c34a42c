import type {FakeServices} from '../fakes/createFakeServices';

/** The state that iOS, not the app, keeps between launches. */
const PERSISTED_FIELDS = {
  appleSignIn: ['account'],
  billing: ['isOwned', 'signedTransaction'],
  clock: ['offsetMilliseconds'],
  deviceSync: ['inboxFiles'],
  health: ['sumsByMetric', 'unavailabilityByMetric'],
  network: ['isOnline'],
  push: ['permission', 'deviceToken'],
  tokenStore: ['token'],
} satisfies {[Name in keyof FakeServices]?: (keyof FakeServices[Name])[]};

type ServiceName = keyof typeof PERSISTED_FIELDS;

const SERVICE_NAMES = Object.keys(PERSISTED_FIELDS) as ServiceName[];

/** Restores the fakes' state, and stores it when the page unloads. Returns the function that erases it. */
export function persistFakeState(
  services: FakeServices,
  phoneName: string,
): () => void {
  const getStorageKey = (name: ServiceName): string =>
    `circlet-preview/${phoneName}/${name}`;

  function storeState(): void {
    for (const name of SERVICE_NAMES) {
      const fieldNames: string[] = PERSISTED_FIELDS[name];
      const fields = Object.entries(services[name]).filter(([fieldName]) =>
        fieldNames.includes(fieldName),
      );
      localStorage.setItem(
        getStorageKey(name),
        JSON.stringify(Object.fromEntries(fields)),
      );
    }
  }

  for (const name of SERVICE_NAMES) {
    const json = localStorage.getItem(getStorageKey(name)) ?? '{}';
    Object.assign(services[name], JSON.parse(json));
  }
  window.addEventListener('pagehide', storeState);

  return () => {
    window.removeEventListener('pagehide', storeState);
    SERVICE_NAMES.forEach(name => localStorage.removeItem(getStorageKey(name)));
  };
}
