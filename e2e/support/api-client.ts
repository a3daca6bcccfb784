import axios, { type Method } from 'axios';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves to the response body, and throws on a status outside 200..299. */
export function createApiClient(baseURL: string, token?: string) {
  const http = axios.create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });

  function createMethod(method: Method) {
    return async <Body>(url: string, requestBody?: unknown): Promise<Body> => {
      const { status, data } = await http.request<Body>({ method, url, data: requestBody });
      if (status >= 300) {
        throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(data)}`);
      }
      return data;
    };
  }

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
