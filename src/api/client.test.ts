import { createFakeApi } from '@dev/fakes/api';
import { buildUser } from '@dev/fakes/user';
import { AxiosError } from 'axios';

import { configureApiClient } from './client';
import { getCurrentUser } from './generated';
import { createClient } from './generated/client';
import { callApi, retryMalformedOnce } from './request';

function setUpClient(handler) {
  const api = createFakeApi(handler ? { 'GET /me': handler } : {});
  const client = createClient({ throwOnError: true });
  const session = { token: 'first-token' };
  const onUnauthorized = jest.fn();
  configureApiClient(client, {
    ...api,
    getToken: () => session.token,
    getLanguage: () => 'fr',
    onUnauthorized,
  });
  return { api, session, onUnauthorized, fetchUser: () => callApi(getCurrentUser({ client })) };
}

const errorBody = { code: 'some_code', message: 'Some message' };

describe('API client', () => {
  it('sends the bearer token and the language', async () => {
    const { api, fetchUser } = setUpClient({ body: buildUser() });

    await fetchUser();

    expect(api.requests[0].headers).toMatchObject({
      Authorization: 'Bearer first-token',
      'Accept-Language': 'fr',
    });
  });

  it.each([
    ['notFound', { status: 404, body: errorBody }],
    ['rejected', { status: 422, body: errorBody }],
    ['rateLimited', { status: 429, body: errorBody }],
    ['server', { status: 503, body: errorBody }],
    ['server', { status: 404, body: '<html>Proxy error</html>' }],
    ['malformed', { body: { id: 1 } }],
    ['offline', undefined],
    ['timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))],
  ])('throws an error of kind %s for %j', async (kind, handler) => {
    const { fetchUser } = setUpClient(handler);

    await expect(fetchUser()).rejects.toMatchObject({ kind });
  });

  it('signs out on a 401', async () => {
    const { onUnauthorized, fetchUser } = setUpClient({ status: 401, body: errorBody });

    await expect(fetchUser()).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores a 401 for the token of an earlier session', async () => {
    const { session, onUnauthorized, fetchUser } = setUpClient(() => {
      session.token = 'second-token';
      return { status: 401, body: errorBody };
    });

    await expect(fetchUser()).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('retries a malformed response exactly once', async () => {
    const { api, fetchUser } = setUpClient({ body: {} });

    await expect(retryMalformedOnce(fetchUser)).rejects.toMatchObject({ kind: 'malformed' });

    expect(api.requests).toHaveLength(2);
  });
});
