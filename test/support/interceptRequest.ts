/**
 * Keeps the app's next request to `path` in flight. Resolves with functions that
 * send it to the server and settle the app's `fetch` call, in any order.
 */
export function interceptRequest({network}, path) {
  const originalFetch = network.fetch;
  return new Promise(resolveInterception => {
    network.fetch = request => {
      if (new URL(request.url).pathname !== path) {
        return originalFetch(request);
      }
      network.fetch = originalFetch;
      return new Promise((resolve, reject) =>
        resolveInterception({
          // The server also receives a request that the app has aborted.
          sendToServer: () => fetch(request, {signal: null}),
          sendResponse: resolve,
          failConnection: () => reject(new TypeError('Network request failed')),
        }),
      );
    };
  });
}
