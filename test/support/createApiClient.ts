type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the server over HTTP. Each method resolves to `{status, body}`, also for an error. */
export function createApiClient(server: {url: string}, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(`${server.url}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : null};
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** Returns the body of a setup request, and fails the test if the server refused it. */
export async function requireSuccess(
  request: ReturnType<ApiClient['sendRequest']>,
) {
  const {status, body} = await request;
  if (status >= 300) {
    throw new Error(
      `expected a 2xx status, received ${status} ${JSON.stringify(body)}`,
    );
  }
  return body;
}
