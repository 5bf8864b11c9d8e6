import { createList } from './support/api';
import { addItem, getItemButton, openList } from './support/listScreen';
import { expect, signInNewUser, test } from './support/test';

const SAMPLE_ITEMS = ['beef mince 0.5 kg', 'oat milk 1 L'];

async function getReportTotal(page) {
  return Number(await page.getByTestId('report-total').textContent());
}

async function openAnalysedList(page, itemTexts) {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop', itemTexts);
  const analysedList = await account.api.post(`/lists/${list.id}/analyse`);
  await openList(page, list);
  return { account, list: analysedList };
}

test('acceptance 1: a fresh account shows the empty state on Lists', async ({ page }) => {
  await signInNewUser(page);

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Create your first list' })).toBeVisible();
});

test('acceptance 2: an analysed list shows a grade, a total and beef first', async ({ page }) => {
  await signInNewUser(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Weekly shop');
  await page.getByRole('button', { name: 'Create list' }).click();
  await addItem(page, 'beef mince 0.5 kg');
  await addItem(page, 'oat milk 1 L');

  await page.getByRole('button', { name: 'Analyse' }).click();

  const report = page.getByTestId('report');
  await expect(report.getByRole('img', { name: 'Eco Score E' })).toBeVisible();
  await expect(report).toContainText('18.4kg CO₂e');
  await expect(report.getByTestId('highest-impact-item')).toHaveText([/beef mince/i, /oat milk/i]);
});

test('acceptance 3: swapping beef for lentils lowers the total and counts once bought', async ({
  page,
}) => {
  const { account } = await openAnalysedList(page, SAMPLE_ITEMS);
  await getItemButton(page, 'beef mince').click();

  await page.getByRole('button', { name: /^Swap for .*lentils/i }).click();
  await expect.poll(() => getReportTotal(page)).toBeLessThan(2);
  await page.getByRole('checkbox', { name: /lentils/i }).click();

  await expect
    .poll(async () => (await account.api.get('/progress?scope=me&days=30')).recentSwaps)
    .toMatchObject([{ toName: expect.stringMatching(/lentils/i) }]);
});

test('Undo after a swap puts the item and the total back', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  await getItemButton(page, 'beef mince').click();
  await page.getByRole('button', { name: /^Swap for .*lentils/i }).click();

  await page.getByRole('button', { name: 'Undo', exact: true }).click();

  await expect(getItemButton(page, 'beef mince')).toBeVisible();
  await expect(page.getByTestId('report-total')).toHaveText('18.4');
});

test('the swap plan applies only the ticked swaps', async ({ page }) => {
  await openAnalysedList(page, ['beef mince 0.5 kg', 'butter 250 g']);
  await page.getByRole('button', { name: /^2 swaps save/ }).click();
  await page.getByRole('checkbox', { name: /Instead of butter/i }).click();

  await page.getByRole('button', { name: 'Apply 1 swap' }).click();

  await expect(page.getByText(/^1 swap applied/)).toBeVisible();
  await expect(getItemButton(page, 'beef mince')).toBeHidden();
  await expect(getItemButton(page, 'butter')).toBeVisible();
});

test('"Not for us" removes that suggestion', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  await getItemButton(page, 'beef mince').click();

  await page.getByRole('button', { name: /^Not for us: .*lentils/i }).click();

  await expect(page.getByText('We won’t suggest this swap again.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Swap for Dry lentils/i })).toBeHidden();
});

test('editing a quantity marks the report as stale', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  await getItemButton(page, 'beef mince').click();
  await page.getByRole('button', { name: 'Edit item' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0,25');

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText(/^0\.25 kg × /)).toBeVisible();
  await expect(page.getByText('List changed since this report')).toBeVisible();
});

test('choosing a food estimates an unmatched item', async ({ page }) => {
  await openAnalysedList(page, ['zzyx 1 kg']);
  await getItemButton(page, 'zzyx').click();
  await page.getByRole('button', { name: 'Choose a food' }).click();
  await page.getByRole('textbox', { name: 'Search foods' }).fill('carrot');

  await page.getByRole('button', { name: /^Carrots? [\d.]+ kg/ }).click();

  await expect(page.getByText(/^Matched to Carrots?$/)).toBeVisible();
});

test('Merge adds a repeated item to the earlier one', async ({ page }) => {
  await openAnalysedList(page, ['0.5 kg lentils']);
  await addItem(page, '300 g lentils');

  await page.getByRole('button', { name: 'Merge' }).click();

  await expect(page.getByTestId('item-row')).toHaveText([/0\.8 kg|800 g/]);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  await page.getByRole('button', { name: 'Options for Weekly shop' }).click();
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();

  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('deleting a list returns to Lists without it', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  await page.getByRole('button', { name: 'Options for Weekly shop' }).click();
  await page.getByRole('button', { name: 'Delete list' }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete list' }).click();

  await expect(page.getByRole('heading', { name: 'Create your first list' })).toBeVisible();
});

test('swiping a row to the left deletes its item', async ({ page }) => {
  await openAnalysedList(page, SAMPLE_ITEMS);
  const row = await getItemButton(page, 'oat milk').boundingBox();
  await page.mouse.move(340, row.y + 20);

  await page.mouse.down();
  await page.mouse.move(100, row.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('item-row')).toHaveText([/Beef mince/]);
});
