// An HTTP client for the API, used by the demo data, the tests and the benchmarks.

/** `request` resolves to `{ status, headers, body }`. The other methods resolve to the body, and throw unless it is a 2xx. */
export const createApiClient = (serverUrl, token) => {
  const request = async (method, path, body, headers = {}) => {
    const isJson =
      body !== undefined &&
      !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(`${serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  };

  const createMethod = method => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    request,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
};
