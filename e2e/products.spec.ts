import { createList, getApiUrl } from './support/api';
import { expect, signInNewUser, storeSession, test } from './support/test';

// Barcodes of server/dev/sample/products.tsv.
const BUTTER = '2002000000019';
const BEEF = '2002000000170';
const OAT_DRINK = '5000000000017';
const SURPRISE_BOX = '2004000000013';
const UNKNOWN = '2009999999997';

async function setCameraPermission(page, permission) {
  await page.evaluate((value) => localStorage.setItem('dev.cameraPermission', value), permission);
}

async function openScanner(page, permission = 'granted') {
  await page.goto('/products');
  await setCameraPermission(page, permission);
  await page.getByRole('button', { name: 'Scan a barcode' }).click();
}

async function emitBarcode(page, barcode, count = 1) {
  await expect(page.getByTestId('scanner-stand-in')).toBeVisible();
  await page.evaluate(
    ([detail, repeatCount]) => {
      for (let index = 0; index < repeatCount; index++) {
        window.dispatchEvent(new CustomEvent('punnet:barcode', { detail }));
      }
    },
    [{ barcode, symbology: 'ean13' }, count],
  );
}

async function createScans({ api }, barcodes) {
  const scans = [];
  for (const barcode of barcodes) {
    scans.push(await api.post('/scans', { id: crypto.randomUUID(), source: 'barcode', barcode }));
  }
  return scans;
}

/** Polls the rows in screen order, which differs from DOM order in a recycling list. */
function expectHistory(page, expectedNames) {
  const readRows = () =>
    page
      .getByTestId('scan-row')
      .filter({ visible: true })
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent),
      );
  return expect.poll(readRows).toEqual(expectedNames.map((name) => expect.stringContaining(name)));
}

function getButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true });
}

test('acceptance 6: a known barcode shows its score and tops the history', async ({ page }) => {
  await createScans(await signInNewUser(page), [OAT_DRINK]);
  await openScanner(page);

  await emitBarcode(page, BUTTER);

  await expect(page.getByRole('heading', { name: 'Salted butter' })).toBeVisible();
  await expect(page.getByLabel('Eco Score D').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('impact-bar')).toHaveCount(4);
  await expect(getButton(page, /Sunflower margarine/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expectHistory(page, ['Salted butter', 'Oat drink']);
});

test('acceptance 7: a denied camera offers Settings, and search works', async ({ page }) => {
  await signInNewUser(page);
  await openScanner(page, 'blocked');
  await expect(page.getByText(/let Punnet use your camera/)).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await page.getByRole('textbox', { name: 'Search by name' }).last().fill('chedar');
  await getButton(page, /Mature cheddar/).click();

  await expect(page.getByRole('heading', { name: 'Mature cheddar' })).toBeVisible();
});

test('five reports of one barcode make one history entry', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await openScanner(page);

  await emitBarcode(page, BUTTER, 5);

  await expect(page.getByRole('heading', { name: 'Salted butter' })).toBeVisible();
  expect((await api.get('/scans')).scans).toHaveLength(1);
});

test('the history keeps its order after a revisit and a reinstall', async ({
  page,
  partnerPage,
}) => {
  const account = await signInNewUser(page);
  await createScans(account, [BUTTER, BEEF, OAT_DRINK]);
  await page.goto('/products');
  await getButton(page, /Salted butter/).click();
  await expect(page.getByRole('heading', { name: 'Lighter options' })).toBeVisible();

  await storeSession(partnerPage, account);
  await partnerPage.goto('/products');

  await expectHistory(partnerPage, ['Oat drink', 'Lean beef mince', 'Salted butter']);
});

test('an unknown barcode offers a search and a guide for the typed name', async ({ page }) => {
  await signInNewUser(page);
  await openScanner(page);

  await emitBarcode(page, UNKNOWN);

  await expect(page.getByRole('heading', { name: 'Product not found' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Search by name' }).last().fill('coffee');
  await expect(getButton(page, 'Generate guide for “coffee”')).toBeAttached();
});

test('a typed barcode opens its product', async ({ page }) => {
  await signInNewUser(page);
  await openScanner(page, 'blocked');

  await getButton(page, 'Enter barcode').click();
  await page.getByRole('textbox', { name: 'Barcode' }).fill('5 000000 000017');
  await getButton(page, 'Look it up').click();

  await expect(page.getByRole('heading', { name: 'Oat drink' })).toBeVisible();
});

test('a barcode scanned offline resolves on reconnect', async ({ page, context }) => {
  await signInNewUser(page);
  await openScanner(page);
  await context.setOffline(true);
  await emitBarcode(page, BUTTER);
  await expect(page.getByText(/We’ve kept this barcode/)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText(BUTTER)).toBeVisible();

  await context.setOffline(false);

  await expectHistory(page, ['Salted butter']);
  await expect(page.getByText(BUTTER)).toBeHidden();
});

test('the history and its products open without the server', async ({ page }) => {
  await createScans(await signInNewUser(page), [BUTTER]);
  await page.goto('/products');
  await expectHistory(page, ['Salted butter']);
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());

  await page.reload();
  await getButton(page, /Salted butter/).click();

  await expect(page.getByTestId('impact-bar')).toHaveCount(4);
});

test('a removed scan returns to its position with Undo', async ({ page }) => {
  await createScans(await signInNewUser(page), [BUTTER, BEEF, OAT_DRINK]);
  await page.goto('/scan-history');
  await getButton(page, 'Actions for Lean beef mince').click();
  await getButton(page, 'Remove from history').click();
  await expectHistory(page, ['Oat drink', 'Salted butter']);

  await getButton(page, 'Undo').click();

  await expectHistory(page, ['Oat drink', 'Lean beef mince', 'Salted butter']);
});

test('swiping a row reveals its delete action', async ({ page }) => {
  await createScans(await signInNewUser(page), [BUTTER]);
  await page.goto('/scan-history');
  const row = await page.getByTestId('scan-row').boundingBox();

  await page.mouse.move(row.x + 250, row.y + 25);
  await page.mouse.down();
  await page.mouse.move(row.x + 50, row.y + 25, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();

  await expect(page.getByText('Salted butter removed')).toBeVisible();
});

test('the history filters by grade', async ({ page }) => {
  await createScans(await signInNewUser(page), [BUTTER, BEEF, OAT_DRINK]);
  await page.goto('/scan-history');

  await page.getByRole('checkbox', { name: 'Grade D, 1 product' }).click();
  await page.getByRole('checkbox', { name: 'Grade F, 1 product' }).click();

  await expectHistory(page, ['Lean beef mince', 'Salted butter']);
});

test('clearing the history empties it on the server', async ({ page }) => {
  const account = await signInNewUser(page);
  await createScans(account, [BUTTER]);
  await page.goto('/scan-history');

  await getButton(page, 'Clear history').click();
  await getButton(page, 'Clear history').last().click();

  await expect(page.getByText('Your scans will land here')).toBeVisible();
  expect((await account.api.get('/scans')).scans).toEqual([]);
});

test('two products compare side by side', async ({ page }) => {
  const [{ product }] = await createScans(await signInNewUser(page), [BEEF, BUTTER]);
  await page.goto(`/compare?productId=${product.id}`);

  await getButton(page, /Choose a product/).click();
  await getButton(page, /Salted butter/).click();

  await expect(page.getByRole('heading', { name: /Salted butter: \d+% lighter/ })).toBeVisible();
});

test('scanning from a list adds the product to it', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop');
  await page.goto(`/scan?listId=${list.id}`);
  await getButton(page, 'Use the camera').click();

  await emitBarcode(page, BUTTER, 5);

  await expect(page.getByText('Added to your list')).toBeVisible();
  await expect
    .poll(async () => (await account.api.get(`/lists/${list.id}`)).items)
    .toMatchObject([{ name: 'Salted butter', massKg: 0.25 }]);
});

test('a product swaps into a list item', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop', ['whole milk 1 L']);
  const [{ product }] = await createScans(account, [OAT_DRINK]);
  await page.goto(`/product/${product.id}`);

  await getButton(page, 'Swap into list item').click();
  await getButton(page, /Weekly shop/).click();
  await getButton(page, /whole milk/i).click();

  await expect(page.getByText(/swapped for Oat drink/)).toBeVisible();
  const { items } = await account.api.get(`/lists/${list.id}`);
  expect(items).toMatchObject([{ productId: product.id }]);
});

test('choosing a food estimates a product that had no figure', async ({ page }) => {
  const [{ product }] = await createScans(await signInNewUser(page), [SURPRISE_BOX]);
  await page.goto(`/product/${product.id}`);
  await expect(page.getByRole('heading', { name: 'Not estimated' })).toBeVisible();

  await getButton(page, 'Choose a food').click();
  await page.getByRole('textbox').fill('dark chocolate');
  await getButton(page, /^Dark chocolate/)
    .first()
    .click();

  await expect(page.getByText('Estimate for dark chocolate in general')).toBeVisible();
});
