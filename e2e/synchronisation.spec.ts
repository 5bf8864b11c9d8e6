import { randomUUID } from 'node:crypto';

import { createApi, createEmail, createList, getApiUrl } from './support/api';
import { getCheckbox, openSharedList } from './support/sharedList';
import { signInByEmail } from './support/signIn';
import { expect, signInNewUser, test } from './support/test';

const TEN_MINUTES_MS = 10 * 60 * 1000;

/** Unlike `setOffline`, this still lets the page reload. */
function blockApi(page) {
  return page.route(`${getApiUrl()}/**`, (route) => route.abort());
}

async function openOwnList(page, itemTexts) {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop', itemTexts);
  await page.goto(`/list/${list.id}`);
  await expect(page.getByRole('checkbox')).toHaveCount(itemTexts.length);
  const getServerItems = async () => (await account.api.get(`/lists/${list.id}`)).items;
  return { ...account, list, getServerItems };
}

async function addItem(page, text) {
  const field = page.getByRole('textbox', { name: 'Add an item' });
  await field.fill(text);
  await field.press('Enter');
}

function openItemSheet(page, name) {
  return page.getByTestId('item-row').getByRole('button').filter({ hasText: name }).click();
}

/** Lets the server commit the first matching POST, drops its response, and counts the attempts. */
async function loseFirstResponse(page, urlPattern) {
  const attempts = { count: 0 };
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const isFirst = route.request().method() === 'POST' && ++attempts.count === 1;
    await (isFirst ? route.abort() : route.fulfill({ response }));
  });
  return attempts;
}

test('acceptance 5: a check-off in airplane mode reaches the partner after reconnecting', async ({
  page,
  partnerPage,
}) => {
  await openSharedList(page, partnerPage);
  await page.context().setOffline(true);

  await getCheckbox(page, 'Eggs').click();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(getCheckbox(page, 'Eggs')).toBeChecked();
  await expect(getCheckbox(partnerPage, 'Eggs')).not.toBeChecked();
  await page.context().setOffline(false);

  await expect(getCheckbox(partnerPage, 'Eggs')).toBeChecked();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test("an offline delete survives a restart and wins over the partner's edit", async ({
  page,
  partnerPage,
}) => {
  const { partner, list } = await openSharedList(page, partnerPage);
  await blockApi(page);
  await openItemSheet(page, 'Rice');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await getCheckbox(page, 'Eggs').click();
  await page.reload();
  await expect(getCheckbox(page, 'Eggs')).toBeChecked();
  await partner.api.patch(`/lists/${list.id}/items/${list.items[0].id}`, {
    quantity: 2,
    unit: 'kilogram',
  });

  await page.unrouteAll();

  for (const devicePage of [partnerPage, page]) {
    await expect(getCheckbox(devicePage, 'Eggs')).toBeChecked({ timeout: 20_000 });
    await expect(getCheckbox(devicePage, 'Rice')).toBeHidden();
  }
});

test('items checked during a delayed poll stay checked in every render', async ({ page }) => {
  const { list } = await openOwnList(page, ['Rice', 'Eggs', 'Apples']);
  const stalePoll = await new Promise((resolve) => {
    void page.route(
      `**/lists/${list.id}`,
      async (route) => {
        // Without its ETag, the poll returns the unchecked items in full.
        const { 'if-none-match': etag, ...headers } = route.request().headers();
        resolve({ route, response: await route.fetch({ headers }) });
      },
      { times: 1 },
    );
  });
  for (const name of ['Rice', 'Eggs', 'Apples']) {
    await getCheckbox(page, name).click();
  }
  await expect(page.getByText('Purchased · 3')).toBeVisible();
  await page.evaluate(() => {
    new MutationObserver(() => {
      window.hasShownUnchecked ||=
        document.querySelector('[role=checkbox][aria-checked=false]') !== null;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });

  await stalePoll.route.fulfill({ response: stalePoll.response });
  await page.waitForResponse((response) => response.status() === 304);

  expect(await page.evaluate(() => Boolean(window.hasShownUnchecked))).toBe(false);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('the cached list is editable after a cold start while the server never answers', async ({
  page,
}) => {
  await openOwnList(page, ['Rice']);
  await page.route(`${getApiUrl()}/**`, () => {});

  await page.reload();
  await addItem(page, 'Leeks');

  await expect(getCheckbox(page, 'Rice')).toBeVisible();
  await expect(getCheckbox(page, 'Leeks')).toBeVisible();
});

test('a list that is created, filled, edited and checked offline arrives once', async ({
  page,
}) => {
  const { api } = await signInNewUser(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'New list' }).click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'List name' }).fill('Market');
  await page.getByRole('button', { name: 'Create list' }).click();
  await addItem(page, '3 leeks');
  await openItemSheet(page, '3 leeks');
  await page.getByRole('button', { name: 'Edit item' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('4');
  await page.getByRole('button', { name: 'Save' }).click();
  await page
    .getByRole('dialog', { name: '3 leeks' })
    .getByRole('button', { name: 'Close' })
    .click();
  await getCheckbox(page, '3 leeks').click();

  await page.context().setOffline(false);

  await expect.poll(() => api.get('/lists')).toMatchObject({ lists: [{ purchasedItemCount: 1 }] });
  const { lists } = await api.get('/lists');
  const { items } = await api.get(`/lists/${lists[0].id}`);
  expect(items).toMatchObject([
    { name: expect.stringMatching(/^leeks$/i), quantity: 4, purchased: true },
  ]);
});

test('a later tap wins on a device whose clock is 10 minutes slow', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() - TEN_MINUTES_MS);
  const { api, list, getServerItems } = await openOwnList(page, ['Rice']);
  await api.patch(`/lists/${list.id}/items/${list.items[0].id}`, { purchased: true });
  await expect(page.getByText('Purchased · 1')).toBeVisible();

  await getCheckbox(page, 'Rice').click();

  await expect.poll(getServerItems).toMatchObject([{ purchased: false }]);
});

test('an earlier tap loses on a device whose clock is 10 minutes fast', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + TEN_MINUTES_MS);
  const { api, list, getServerItems } = await openOwnList(page, ['Rice', 'Eggs']);
  await page.context().setOffline(true);
  await getCheckbox(page, 'Rice').click();
  await getCheckbox(page, 'Eggs').click();
  await expect(page.getByText('Purchased · 2')).toBeVisible();
  await api.patch(`/lists/${list.id}/items/${list.items[0].id}`, { purchased: false });

  await page.context().setOffline(false);

  await expect.poll(getServerItems).toMatchObject([{ purchased: false }, { purchased: true }]);
  await expect(getCheckbox(page, 'Rice')).not.toBeChecked();
});

test('a rejected write is shown, and later writes go through', async ({ page }) => {
  const { api, list, getServerItems } = await openOwnList(page, ['Rice']);
  await page.context().setOffline(true);
  await addItem(page, 'Leeks');
  await getCheckbox(page, 'Rice').click();
  for (let itemCount = 1; itemCount < 300; itemCount++) {
    await api.post(`/lists/${list.id}/items`, { id: randomUUID(), text: `Candle ${itemCount}` });
  }

  await page.context().setOffline(false);

  await expect(page.getByText(/“Leeks” wasn’t saved\..*300/)).toBeVisible();
  await expect.poll(async () => (await getServerItems())[0].purchased).toBe(true);
});

test('an add whose response is lost gives one item', async ({ page }) => {
  const { getServerItems } = await openOwnList(page, ['Rice']);
  const attempts = await loseFirstResponse(page, '**/items');

  await addItem(page, 'Leeks');

  await expect.poll(() => attempts.count).toBe(2);
  expect(await getServerItems()).toMatchObject([{ name: 'Rice' }, { name: 'Leeks' }]);
  await expect(getCheckbox(page, 'Leeks')).toHaveCount(1);
});

test('a swap whose response is lost is applied once', async ({ page }) => {
  const { getServerItems } = await openOwnList(page, ['Beef mince 0.5 kg']);
  const attempts = await loseFirstResponse(page, '**/swaps');
  await openItemSheet(page, 'Beef mince');

  await page
    .getByRole('button', { name: /^Swap for/ })
    .first()
    .click();

  await expect(page.getByText(/^Swapped for/)).toBeVisible();
  expect(attempts.count).toBe(2);
  expect(await getServerItems()).toMatchObject([{ swap: { fromName: 'Beef mince' } }]);
});

test('writes queued before a 401 replay only for the same user', async ({ page }) => {
  const { api, user } = await openOwnList(page, ['Rice']);
  await page.context().setOffline(true);
  for (const name of ['Leeks', 'Eggs', 'Apples', 'Butter', 'Lentils']) {
    await addItem(page, name);
  }
  await expect(page.getByRole('checkbox')).toHaveCount(6);
  await api.delete('/auth/session');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  const itemRequests = [];
  page.on('request', (request) => request.url().endsWith('/items') && itemRequests.push(request));

  await signInByEmail(page, createEmail());
  await expect(page.getByText('Create your first list')).toBeVisible();
  expect(itemRequests).toEqual([]);

  await createApi(await page.evaluate(() => localStorage.getItem('session.token'))).delete(
    '/auth/session',
  );
  await page.reload();
  await signInByEmail(page, user.email);
  await expect(page.getByText('6 items')).toBeVisible();
  const newApi = createApi(await page.evaluate(() => localStorage.getItem('session.token')));
  await expect.poll(() => newApi.get('/lists')).toMatchObject({ lists: [{ itemCount: 6 }] });
});

test('changes arrive in both directions by polling when the WebSocket drops', async ({
  page,
  partnerPage,
}) => {
  for (const devicePage of [page, partnerPage]) {
    await devicePage.routeWebSocket('**/live', (socket) => socket.close());
  }
  await openSharedList(page, partnerPage);

  await getCheckbox(page, 'Rice').click();
  await getCheckbox(partnerPage, 'Eggs').click();

  await expect(getCheckbox(partnerPage, 'Rice')).toBeChecked();
  await expect(getCheckbox(page, 'Eggs')).toBeChecked();
});

test('the WebSocket announces a change, with no token in its URL', async ({ page }) => {
  const messages = [];
  page.on('websocket', (socket) => {
    socket.on('framereceived', () => socket.url().includes('/live') && messages.push(socket.url()));
  });
  const { api, list } = await openOwnList(page, ['Rice']);
  await expect.poll(() => messages.length).toBe(1);

  await api.patch(`/lists/${list.id}`, { name: 'Picnic' });

  await expect.poll(() => messages.length).toBe(2);
  expect(messages[1]).toBe(`${getApiUrl().replace('http', 'ws')}/lists/${list.id}/live`);
});
