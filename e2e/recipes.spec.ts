import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { createList, getApiUrl } from './support/api';
import { expect, signInNewUser, test } from './support/test';

const PRINTED_PHOTO_PATH = 'server/dev/standin/recipesite/photos/pancakes.jpg';
const PHOTO_READING = { timeout: 90_000 };

async function importLink(page, name) {
  await page.goto('/recipes');
  await page.getByRole('textbox', { name: 'Recipe link' }).fill(`https://recipes.example/${name}`);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
}

async function openRecipe(page, { api }, source = { url: 'recipes.example/bolognese' }) {
  const { recipe } = await api.post('/recipes/import', source);
  await page.goto(`/recipe/${recipe.id}`);
  return recipe;
}

async function importPhoto(page, buffer) {
  await page.goto('/recipes');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function addToList(page, listName) {
  await page.getByRole('button', { name: /^Add \d+ ingredients?$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: listName }).click();
  await expect(page.getByText(`added to ${listName}`)).toBeVisible();
}

async function getAmountsByName({ api }, listId) {
  const { items } = await api.get(`/lists/${listId}`);
  return Object.fromEntries(items.map(({ name, quantity }) => [name, quantity]));
}

test('imports a link, and adds the Best ingredients to the chosen list', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop');
  await importLink(page, 'bolognese');
  await expect(page.getByRole('radio')).toHaveText([/Original/, /Better/, /Best/]);

  await page.getByRole('radio', { name: /^Best/ }).click();
  await page.getByRole('button', { name: 'Add to list' }).click();
  await addToList(page, 'Weekly shop');

  const amounts = await getAmountsByName(account, list.id);
  expect(amounts).toMatchObject({ 'Dried lentils': 250, Spaghetti: 400 });
  expect(amounts).not.toHaveProperty('Beef mince');
});

test('scales to six servings, with water and salt deselected', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop');
  await openRecipe(page, account, {
    text: 'Beans\nServes 4\nIngredients\n600 g beans\n1 l water\nsalt to taste',
  });
  await page.getByRole('button', { name: 'Add to list' }).click();

  await page
    .getByRole('button', { name: 'Increase Servings' })
    .click({ clickCount: 2, delay: 100 });
  await expect(page.getByRole('checkbox', { checked: true })).toContainText('900');
  await addToList(page, 'Weekly shop');

  expect(await getAmountsByName(account, list.id)).toEqual({ Beans: 900 });
});

test('adds ingredients once when the response is lost', async ({ page }) => {
  const account = await signInNewUser(page);
  const list = await createList(account, 'Weekly shop');
  await openRecipe(page, account);
  await page.route('**/add-to-list', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await page.getByRole('button', { name: 'Add to list' }).click();
  await addToList(page, 'Weekly shop');

  expect(await getAmountsByName(account, list.id)).toMatchObject({ 'Beef mince': 500 });
});

test('offers a screenshot when the page returns 403', async ({ page }) => {
  const { api } = await signInNewUser(page);

  await importLink(page, 'members-only');

  await expect(page.getByRole('alert')).toContainText("Couldn't open that page");
  await expect(page.getByRole('button', { name: 'Use a screenshot' })).toBeVisible();
  expect((await api.get('/recipes')).recipes).toEqual([]);
});

test('opens a printed photo in the editor, then saves it', async ({ page }) => {
  test.slow();
  await signInNewUser(page);

  await importPhoto(page, await readFile(PRINTED_PHOTO_PATH));
  await expect(page.getByRole('textbox', { name: 'Ingredient 1' })).toHaveValue(
    '250 g flour',
    PHOTO_READING,
  );
  await page.getByRole('button', { name: 'Save recipe' }).click();

  await expect(page.getByRole('heading', { name: 'Sunday Pancakes' })).toBeVisible();
});

test('sends a 12 MB photo with EXIF rotation upright and downscaled', async ({ page }) => {
  test.slow();
  const { api, token } = await signInNewUser(page);
  const raw = { width: 4000, height: 3000, channels: 3 };
  const photo = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(12_000_000);

  await importPhoto(page, photo);
  await page.waitForURL(/recipe\/import/, PHOTO_READING);

  const { imports } = await api.get('/recipe-imports');
  const stored = await fetch(getApiUrl() + imports[0].imagePath, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1500,
    height: 2000,
  });
});

test('offers to type the recipe of an unreadable photo', async ({ page }) => {
  test.slow();
  await signInNewUser(page);
  const blankPhoto = await sharp({
    create: { width: 300, height: 400, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();

  await importPhoto(page, blankPhoto);
  await expect(page.getByRole('status').getByText('No recipe found in image')).toBeVisible(
    PHOTO_READING,
  );
  await expect(page.getByRole('img', { name: 'Your photo of the recipe' })).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Recipe', exact: true })
    .fill('Dal\n200 g lentils\n1 onion\nSimmer.');
  await page.getByRole('button', { name: 'Save recipe' }).click();

  await expect(page.getByRole('heading', { name: 'Dal' })).toBeVisible();
});

test('recomputes the variants after an edit', async ({ page }) => {
  await openRecipe(page, await signInNewUser(page));
  await page.getByRole('button', { name: 'Edit recipe' }).click();

  await page.getByRole('textbox', { name: 'Ingredient 1', exact: true }).fill('1 kg beef mince');
  await page.getByRole('button', { name: 'Save recipe' }).click();
  await page.getByRole('radio', { name: /^Better/ }).click();

  await expect(page.getByText(/was 1\skg beef mince/)).toBeVisible();
});

test('asks before discarding an edit', async ({ page }) => {
  await openRecipe(page, await signInNewUser(page));
  await page.getByRole('button', { name: 'Edit recipe' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Ragù');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Bolognese' })).toBeVisible();
});

test('cooks the chosen variant offline, and swipes between steps', async ({ page, context }) => {
  await openRecipe(page, await signInNewUser(page));
  await page.getByRole('radio', { name: /^Best/ }).waitFor();
  await context.setOffline(true);
  await page.getByRole('radio', { name: /^Best/ }).click();
  await page.getByRole('button', { name: 'Cook Mode' }).click();

  await page.getByRole('heading', { name: 'Step 1 of 6' }).waitFor();
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('heading', { name: 'Step 2 of 6' }).waitFor();
  await page.getByRole('button', { name: 'Next step' }).click();

  await expect(page.getByText(/^250\sg dried lentils$/)).toBeVisible();
});

test('rings after 10 minutes, and shows a finished timer after a restart', async ({ page }) => {
  await page.clock.install();
  await openRecipe(page, await signInNewUser(page), {
    text: 'Beans\n600 g beans\n1 onion\nSimmer 10–12 minutes.',
  });
  await page.getByRole('button', { name: 'Cook Mode' }).click();
  await page.getByRole('button', { name: /^Start timer/ }).click();
  await page.getByRole('button', { name: /^Pause timer/ }).waitFor();
  const notification = page.waitForEvent('console', (message) =>
    message.text().startsWith('Notification'),
  );

  await page.clock.fastForward('11:00');
  await page.reload();

  expect((await notification).text()).toBe('Notification: Time’s up. Beans, step 1: 10–12 minutes');
  await expect(page.getByRole('alert')).toContainText('Time’s up');
});

test('searches saved recipes by ingredient', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await api.post('/recipes/import', { url: 'recipes.example/bolognese' });
  await api.post('/recipes/import', { url: 'recipes.example/garden-salad' });
  await page.goto('/recipes');

  await page.getByLabel('Search by name or ingredient').fill('cheddar');

  await expect(page.getByRole('button', { name: /Garden salad/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /Bolognese/ })).toBeVisible();
});

test('deletes a recipe', async ({ page }) => {
  await signInNewUser(page);
  await importLink(page, 'bolognese');

  await page.getByRole('button', { name: 'Delete recipe' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Start your cookbook')).toBeVisible();
});
