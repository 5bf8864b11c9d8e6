import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConnection } from '@/services/types';

const BASE_URL = 'http://api.test';

interface FakeRequest {
  /** The method and path, such as `GET /lists`. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

interface FakeResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;
export type FakeRoutes = Record<string, FakeResponse | FakeHandler>;

export interface FakeApi extends ApiConnection {
  routes: FakeRoutes;
  requests: FakeRequest[];
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '', BASE_URL);
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Answers the real API client from `routes`. Any other request fails as a network error. */
export function createFakeApi(routes: FakeRoutes = {}): FakeApi {
  const requests: FakeRequest[] = [];
  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const handler = routes[request.route];
    if (!handler) {
      throw new AxiosError(`No fake route for ${request.route}`, AxiosError.ERR_NETWORK, config);
    }
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const { status = 200, headers = {}, body } = result;
    const response = { status, statusText: '', headers, data: body, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return { baseUrl: BASE_URL, adapter, routes, requests };
}
