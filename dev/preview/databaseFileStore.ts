const STORE_NAME = 'files';

interface DatabaseFileStore {
  readBytes: () => Promise<Uint8Array | undefined>;
  storeBytes: (bytes: Uint8Array) => Promise<void>;
  deleteBytes: () => Promise<void>;
}

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('circlet-preview');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps one phone's SQLite file in IndexedDB. Each method resolves after its commit. */
export async function openDatabaseFileStore(
  phoneName: string,
): Promise<DatabaseFileStore> {
  const indexedDb = await openIndexedDb();

  function commitRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = indexedDb.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    readBytes: () => commitRequest(store => store.get(phoneName)),
    storeBytes: async bytes => {
      await commitRequest(store => store.put(bytes, phoneName));
    },
    deleteBytes: () => commitRequest(store => store.delete(phoneName)),
  };
}
