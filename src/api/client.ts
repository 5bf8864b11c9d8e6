import axios, { type AxiosAdapter } from 'axios';

import { convertRequestError, isApiError } from './errors';
import type { Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken(): string | null;
  getLanguage(): string;
  onUnauthorized(): void;
}

export function configureApiClient(client: Client, options: ApiClientOptions): void {
  const instance = axios.create({ adapter: options.adapter, timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', options.getLanguage());
    return config;
  });

  instance.interceptors.response.use(undefined, (error) => {
    // A late 401 for an earlier session's token must not end the current session.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${options.getToken()}`;
    if (hasCurrentToken && isApiError(convertRequestError(error), 'unauthorized')) {
      options.onUnauthorized();
    }
    throw error;
  });

  client.setConfig({
    axios: instance,
    baseURL: options.baseUrl,
    auth: () => options.getToken() ?? undefined,
  });
}
