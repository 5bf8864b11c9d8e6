import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function getApiUrl() {
  return process.env.E2E_API_URL;
}

/** Returns helpers that call the real server with `token`, and throw on any status but 2xx. */
export function createApi(token?: string) {
  async function sendRequest(method, path, body?) {
    const response = await fetch(getApiUrl() + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }
  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function getSignInCode(email) {
  let code;
  await expect(async () => {
    ({ code } = await createApi().get(`/dev/sign-in-code?email=${encodeURIComponent(email)}`));
  }).toPass({ timeout: 10_000 });
  return code;
}

/** Signs in a new user. `settings` is a PATCH /me body; `displayName: undefined` leaves it unset. */
export async function createAccount({ email = createEmail(), ...settings } = {}) {
  await createApi().post('/auth/email', { email });
  const code = await getSignInCode(email);
  const { token } = await createApi().post('/auth/verify', { email, code });
  const api = createApi(token);
  const user = await api.patch('/me', {
    displayName: 'Maya',
    region: 'GB',
    language: 'en',
    units: 'metric',
    timeZone: 'Pacific/Auckland',
    ...settings,
  });
  return { token, user, api };
}

/** Creates a list with one item for each of `itemTexts`, and returns it. */
export async function createList({ api }, name, itemTexts = []) {
  const { id } = await api.post('/lists', { id: randomUUID(), name });
  for (const text of itemTexts) {
    await api.post(`/lists/${id}/items`, { id: randomUUID(), text });
  }
  return api.get(`/lists/${id}`);
}

export async function shareList(owner, listId, partner) {
  const { code } = await owner.api.post(`/lists/${listId}/invites`);
  await partner.api.post(`/invites/${code}/join`);
}
