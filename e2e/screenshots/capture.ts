import sharp from 'sharp';

import { createApi } from '../support/api';
import { getItemButton } from '../support/listScreen';
import { storeSession, test } from '../support/test';

const OUTPUT_PATH = 'docs/screenshots/overview.png';
const ANIMATION_DURATION_MS = 1500;

test('capture the screens that the README shows', async ({ page }) => {
  const screenshots = [];
  async function captureScreen(visibleText) {
    await page.getByText(visibleText).first().waitFor();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    screenshots.push(await page.screenshot());
  }
  await storeSession(page, await createApi().post('/dev/sample-session'));

  await page.goto('/');
  await page.getByText('Weekly shop').click();
  await captureScreen('Like driving');
  await getItemButton(page, 'Ground beef').click();
  await captureScreen('Try instead');
  await page.goto('/products');
  await page.getByText('Salted butter').first().click();
  await captureScreen('What makes up its footprint');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/guide/new?query=coffee');
  await captureScreen('What makes up its footprint');
  await page.goto('/progress');
  await page.getByRole('radio', { name: 'Household' }).click();
  await captureScreen('CO₂e avoided');

  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 24, background: '#DDEAC5' },
  })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
