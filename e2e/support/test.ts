import { test as baseTest } from '@playwright/test';

import { createAccount, getApiUrl } from './api';

export { expect } from '@playwright/test';

async function connectToApi(context) {
  await context.addInitScript((apiUrl) => (globalThis.PUNNET_API_URL = apiUrl), getApiUrl());
}

/** Stores the session of `account` on first load, as signing in does. Call it before `page.goto`. */
export async function storeSession(page, { token, user }) {
  await page.addInitScript(
    (session) => {
      if (location.protocol === 'http:' && !localStorage.getItem('e2e.isSessionStored')) {
        localStorage.setItem('e2e.isSessionStored', 'true');
        localStorage.setItem('session.token', session.token);
        localStorage.setItem('session.user.v1', JSON.stringify(session.user));
      }
    },
    { token, user },
  );
}

/** Creates an account with `settings` and signs `page` in to it. Returns `{ token, user, api }`. */
export async function signInNewUser(page, settings = {}) {
  const account = await createAccount(settings);
  await storeSession(page, account);
  return account;
}

export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),

  context: async ({ context }, use) => {
    await connectToApi(context);
    await use(context);
  },

  /** A page on a second device. */
  partnerPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await connectToApi(context);
    await use(await context.newPage());
    await context.close();
  },
});
