import { randomUUID } from 'node:crypto';

import { createAccount, createList, getApiUrl, shareList } from './support/api';
import { addItem, getAddItemField, getItemButton, openList } from './support/listScreen';
import { expect, signInNewUser, test } from './support/test';

const PRODUCE =
  'apples apricots asparagus avocados bananas beetroot blueberries broccoli cabbage carrots cauliflower celery cherries courgettes cucumber fennel garlic grapes kale kiwis leeks lemons lettuce limes mangoes melon onions oranges peaches pears'.split(
    ' ',
  );

async function openScrolledSharedList(page) {
  const owner = await signInNewUser(page);
  const partner = await createAccount({ displayName: 'Sam' });
  const list = await createList(owner, 'Weekly shop', ['milk', ...PRODUCE, 'bread']);
  await shareList(owner, list.id, partner);
  await owner.api.patch(`/lists/${list.id}`, { aisleOrder: ['dairy_eggs', 'produce'] });
  await owner.api.post(`/lists/${list.id}/analyse`);
  await openList(page, list);
  await page.getByTestId('item-list').hover();
  await page.mouse.wheel(0, 900);
  await expect(getItemButton(page, 'cucumber')).toBeInViewport();
  return { list, partner };
}

async function getRowTop(page, name) {
  return Math.round((await getItemButton(page, name).boundingBox()).y);
}

test('the field stays in view and focused while three items join thirty on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const account = await signInNewUser(page);
  await openList(page, await createList(account, 'Weekly shop', PRODUCE));

  for (const text of ['rice', 'pasta', 'coffee']) {
    await addItem(page, text);
  }

  await expect(getItemButton(page, 'coffee')).toBeInViewport();
  await expect(getAddItemField(page)).toBeFocused();
  await expect(getAddItemField(page)).toBeInViewport({ ratio: 1 });
});

test('a scrolled list does not jump when the partner adds an item above a check-off', async ({
  page,
}) => {
  const { list, partner } = await openScrolledSharedList(page);
  const initialTop = await getRowTop(page, 'cucumber');

  await page.getByRole('checkbox', { name: 'fennel' }).click();
  await partner.api.post(`/lists/${list.id}/items`, { id: randomUUID(), text: 'butter' });

  await expect(getItemButton(page, 'fennel')).not.toBeInViewport();
  await page.getByRole('button', { name: 'Options for Weekly shop' }).click();
  await expect(page.getByRole('dialog').getByText('33 items')).toBeVisible();
  await expect.poll(() => getRowTop(page, 'cucumber')).toBe(initialTop);
});

test('Undo after a check-off unchecks the item', async ({ page }) => {
  await openScrolledSharedList(page);
  await page.getByRole('checkbox', { name: 'fennel' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('checkbox', { name: 'fennel' })).not.toBeChecked();
});

test('tapping a name opens the Item sheet and leaves the item unchecked', async ({ page }) => {
  await openScrolledSharedList(page);

  await getItemButton(page, 'fennel').click();

  await expect(page.getByRole('dialog', { name: 'fennel' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'fennel' })).not.toBeChecked();
});

test('an offline check-off on 1 March in Auckland keeps that date when sent on 3 March', async ({
  page,
  context,
}) => {
  const account = await signInNewUser(page, { timeZone: 'Pacific/Auckland' });
  const list = await createList(account, 'Weekly shop');
  await account.api.post(`/lists/${list.id}/items`, {
    id: randomUUID(),
    text: 'leeks',
    changedAt: '2026-02-27T00:00:00Z',
  });
  // The server runs on the real clock, to which the app would otherwise correct the device's.
  await page.route(`${getApiUrl()}/lists**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), 'x-server-time': '' } });
  });
  await page.clock.setSystemTime(new Date('2026-03-01T08:00:00+13:00'));
  await openList(page, list);
  await context.setOffline(true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('checkbox', { name: 'leeks' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.clock.setSystemTime(new Date('2026-03-03T09:00:00+13:00'));
  await context.setOffline(false);

  await expect
    .poll(async () => (await account.api.get(`/lists/${list.id}`)).items[0].purchasedAt)
    .toMatch(/^2026-02-28T19:0/);
});
