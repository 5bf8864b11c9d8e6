import { createList } from './support/api';
import { expect, signInNewUser, test } from './support/test';

test('acceptance 10: Instacart is absent in France and shows matches in the US', async ({
  page,
}) => {
  const account = await signInNewUser(page, { region: 'FR' });
  const list = await createList(account, 'Weekly shop', ['salted butter', 'birthday candles']);
  const instacartButton = page.getByRole('button', { name: 'Shop with Instacart' });
  await page.goto(`/list/${list.id}`);
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await expect(instacartButton).toBeHidden();

  await account.api.patch('/me', { region: 'US' });
  await page.reload();
  await instacartButton.click();

  await expect(page.getByText('1 of 2 matched')).toBeVisible();
  await expect(page.getByText(/\$\d+\.\d\d · Madeup Meadows/)).toBeVisible();
  await expect(page.getByText('No match')).toBeVisible();
});

test('what was sent to Instacart can be checked off on return', async ({ page, context }) => {
  const account = await signInNewUser(page, { region: 'CA' });
  const list = await createList(account, 'Weekly shop', ['salted butter', 'spaghetti']);
  await page.goto(`/instacart/${list.id}`);
  await page.getByRole('button', { name: /Skip spaghetti/i }).click();
  const instacartPage = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open in Instacart' }).click();
  await expect((await instacartPage).getByRole('listitem')).toHaveText([/butter/i]);

  await page.bringToFront();
  await page.getByRole('button', { name: 'Check off 1 item' }).click();

  await expect
    .poll(async () =>
      (await account.api.get(`/lists/${list.id}`)).items.map((item) => item.purchased),
    )
    .toEqual([true, false]);
});
