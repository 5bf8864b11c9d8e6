import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createAccount, createList, getApiUrl, shareList } from './support/api';
import { expect, signInNewUser, test } from './support/test';

/** Adds one item for each of `texts` to a list, and checks it off as `account`. */
async function buyItems({ api }, listId, texts) {
  for (const text of texts) {
    const item = await api.post(`/lists/${listId}/items`, { id: randomUUID(), text });
    await api.patch(`/lists/${listId}/items/${item.id}`, { purchased: true });
  }
}

async function signInWithPurchases(page, texts) {
  const account = await signInNewUser(page);
  await buyItems(account, (await createList(account, 'Weekly shop')).id, texts);
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('acceptance 1: a fresh account has no lists and 0 kg avoided', async ({ page }) => {
  await signInNewUser(page);
  await page.goto('/');
  await expect(page.getByText('Create your first list')).toBeVisible();

  await openTab(page, 'Progress');

  await expect(page.getByTestId('co2-avoided')).toHaveText('0');
  await expect(page.getByRole('heading', { name: 'How to start' })).toBeVisible();
});

test('acceptance 3: a swap counts in Progress once its item is checked off', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop', ['beef mince 0.5 kg', 'oat milk 1 L']);
  await page.goto(`/list/${list.id}`);
  await page.getByRole('button', { name: /^beef mince/i }).click();
  await page.getByRole('button', { name: /^Swap for .*lentils/i }).click();
  await expect(page.getByText(/^Swapped for/)).toBeVisible();
  await page.goto('/progress');
  await expect(page.getByRole('heading', { name: 'Waiting to be bought' })).toBeVisible();
  await expect(page.getByTestId('co2-avoided')).toHaveText('0');

  await page.getByRole('button', { name: /Instead of beef mince/ }).click();
  await page.getByRole('checkbox', { name: /lentils/i }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('co2-avoided')).toHaveText('17.7');
  await expect(page.getByRole('heading', { name: 'Waiting to be bought' })).toBeHidden();
  await expect(page.getByText('Instead of beef mince')).toBeVisible();
  await expect(page.getByText('−17.7 kg')).toBeVisible();
});

test('acceptance 11: Household adds the partner’s purchases to Me', async ({ page }) => {
  const owner = await signInNewUser(page);
  const partner = await createAccount({ displayName: 'Sam' });
  const list = await createList(owner, 'Weekly shop');
  await shareList(owner, list.id, partner);
  await buyItems(owner, list.id, ['rice 1 kg']);
  await buyItems(partner, list.id, ['beef mince 0.5 kg']);
  await page.goto('/progress');
  await expect(page.getByTestId('total-footprint')).toContainText('2.0 kg');

  await page.getByRole('radio', { name: 'Household' }).click();

  await expect(page.getByTestId('total-footprint')).toContainText('19.9 kg');
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
});

test('the last result is readable after a restart without a connection', async ({ page }) => {
  await signInWithPurchases(page, ['rice 1 kg']);
  await page.goto('/progress');
  await expect(page.getByTestId('total-footprint')).toContainText('2.0 kg');
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByTestId('total-footprint')).toContainText('2.0 kg');
});

test('a removed purchase leaves the totals', async ({ page }) => {
  await signInWithPurchases(page, ['rice 1 kg', 'apples 1 kg']);
  await page.goto('/progress');
  await page.getByRole('button', { name: /Purchase history/ }).click();

  await page.getByRole('button', { name: /^rice/i }).click();
  await page.getByRole('button', { name: 'Remove purchase' }).click();
  await expect(page.getByText('Purchase removed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('total-footprint')).toContainText('0.3 kg');
});

test('scrolling the history loads the next page', async ({ page }) => {
  await signInWithPurchases(page, ['rice 1 kg', ...Array(55).fill('apples')]);
  await page.goto('/purchases');
  await page
    .getByRole('button', { name: /^apples/i })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: /^rice/i })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the export is a CSV file of the purchases', async ({ page }) => {
  await signInWithPurchases(page, ['Beef mince 0.5 kg']);
  await page.goto('/purchases');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFFDate,Item,/);
  expect(content).toContain(',Beef mince,0.5,kilogram,0.5,F,17.8568,0,Maya');
});
