import { createList } from './support/api';
import { expect, signInNewUser, test } from './support/test';

async function generateGuide(page, query) {
  await page.goto('/guides');
  await page.getByRole('textbox', { name: 'Any food or product' }).fill(query);
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
}

test('acceptance 8: each brand in the coffee guide has a source that opens', async ({ page }) => {
  await signInNewUser(page, { region: 'US' });
  await page.addInitScript(() => {
    window.open = (url) => void (globalThis.openedUrl = String(url));
  });
  await generateGuide(page, 'coffee');
  await expect(page.getByRole('heading', { name: 'Reported concerns' })).toBeVisible();

  const reports = await page.getByTestId('brand-report').all();

  expect(reports.length).toBeGreaterThan(3);
  for (const report of reports) {
    await page.evaluate(() => (globalThis.openedUrl = ''));
    await report.getByRole('link').first().click();
    await expect.poll(() => page.evaluate(() => globalThis.openedUrl)).toMatch(/^https?:\/\//);
  }
});

test('a saved guide opens offline', async ({ page, context }) => {
  const { api } = await signInNewUser(page);
  await api.post('/guides', { query: 'rice' });
  const guideStored = page.waitForResponse(/\/guides\/[0-9a-f-]{36}$/);
  await page.goto('/guides');
  await guideStored;
  await context.setOffline(true);

  await page.getByRole('button', { name: /Rice.*kg CO₂e/ }).click();

  await expect(page.getByRole('heading', { name: 'What you can do' })).toBeVisible();
});

test('an alternative in a guide is added to a list', async ({ page }) => {
  const { api } = await signInNewUser(page, { region: 'GB' });
  const { id } = await createList({ api }, 'Weekly shop');
  await generateGuide(page, 'beef');

  await page.getByRole('button', { name: /^Add Tofu/i }).click();
  await page.getByRole('button', { name: /Weekly shop/ }).click();

  await expect.poll(async () => (await api.get(`/lists/${id}`)).items[0]?.foodId).toBe('tofu');
});

test('deleting a guide returns to the empty tab', async ({ page }) => {
  await signInNewUser(page);
  await generateGuide(page, 'tea');

  await page.getByRole('button', { name: 'Delete guide' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Know what to pick')).toBeVisible();
});
