import { expect } from '@playwright/test';

import { getSignInCode } from './api';

export async function requestSignInCode(page, email) {
  await page.getByRole('textbox', { name: 'Your e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  return getSignInCode(email);
}

/** Signs in through the screens, starting on Sign in. */
export async function signInByEmail(page, email) {
  const code = await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}
