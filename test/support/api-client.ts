import { assertOnlyContractFields } from './contract-fields';

/** A plain HTTP client. A Buffer body is sent as is; any other is sent as JSON. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    const responseBody = hasJsonBody ? JSON.parse(bytes.toString()) : bytes;
    if (response.ok) assertOnlyContractFields(method, path, responseBody);
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
  };
}
