import { readFile } from 'node:fs/promises';

import { createAccount, createList, getApiUrl, shareList } from './support/api';
import { expect, signInNewUser, test } from './support/test';

test('the region is found by search and saved', async ({ page }) => {
  const { api } = await signInNewUser(page, { region: 'US' });
  await page.goto('/settings');

  await page.getByRole('button', { name: /Region/ }).click();
  await page.getByRole('textbox', { name: 'Search for a country' }).fill('new zea');
  await page.getByRole('button', { name: 'New Zealand' }).click();

  await expect(page.getByRole('button', { name: /Region.*New Zealand/ })).toBeVisible();
  expect((await api.get('/me')).region).toBe('NZ');
});

test('choosing French translates the screen', async ({ page }) => {
  await signInNewUser(page);
  await page.goto('/settings');

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Préférences' })).toBeVisible();
});

test('exclusions that are tapped in quick succession are all saved', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await page.goto('/settings/never-suggest');

  for (const name of ['Meat', 'Soy', 'Egg']) await page.getByRole('checkbox', { name }).click();

  await expect.poll(async () => (await api.get('/me')).exclusions).toEqual(['egg', 'meat', 'soy']);
});

test('the export is a JSON file with the account', async ({ page }) => {
  const { user } = await signInNewUser(page);
  await page.goto('/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Export my data/ }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).account.email).toBe(user.email);
});

test('deleting the account names the shared list and signs out', async ({ page }) => {
  const owner = await signInNewUser(page, { displayName: 'Ana' });
  const partner = await createAccount({ displayName: 'Ben' });
  await shareList(owner, (await createList(owner, 'Flat shop')).id, partner);
  await page.goto('/settings');

  await page.getByRole('button', { name: /Delete account/ }).click();
  await expect(page.getByRole('dialog').getByText('Flat shop')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect((await partner.api.get('/lists')).lists).toEqual([]);
});

test('Apple signs in at once', async ({ page }) => {
  await page.goto('/sign-in');

  await page.getByRole('button', { name: 'Apple' }).click();

  await expect(page.getByText('Create your first list')).toBeVisible();
});

test('Google asks for a code when it does not vouch for the address', async ({ page, request }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Google' }).click();
  await expect(page.getByText('google-user@punnet.example')).toBeVisible();

  const mail = await request.get(
    `${getApiUrl()}/dev/sign-in-code?email=google-user@punnet.example`,
  );
  await page.getByRole('textbox', { name: '6-digit code' }).fill((await mail.json()).code);

  await expect(page.getByText('Create your first list')).toBeVisible();
});
