import { createEmail } from './support/api';
import { requestSignInCode, signInByEmail } from './support/signIn';
import { expect, signInNewUser, test } from './support/test';

test('a new account signs in with an e-mailed code and has no lists', async ({ page }) => {
  await page.goto('/');

  await signInByEmail(page, createEmail());

  await expect(page.getByText('Create your first list')).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await page.goto('/');
  await signInByEmail(page, createEmail());
  await expect(page.getByText('Create your first list')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Create your first list')).toBeVisible();
});

test('an invalid address is explained and stays in the field', async ({ page }) => {
  await page.goto('/');
  const emailField = page.getByRole('textbox', { name: 'Your e-mail' });

  await emailField.fill('maya.example.com');
  await emailField.press('Enter');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an e-mail address, like name@example.com.',
  );
  await expect(emailField).toHaveValue('maya.example.com');
});

test('a wrong code is explained and stays in the field', async ({ page }) => {
  await page.goto('/');
  const code = await requestSignInCode(page, createEmail());
  const wrongCode = code === '000000' ? '111111' : '000000';
  const codeField = page.getByRole('textbox', { name: '6-digit code' });

  await codeField.fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');
  await expect(codeField).toHaveValue(wrongCode);
});

test('a signed-out user who opens a list sees Sign in', async ({ page }) => {
  await page.goto('/list/00000000-0000-4000-8000-000000000001');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a revoked session signs the user out', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await api.delete('/auth/session');

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('the test login opens the sample account', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Test login' }).click();

  await expect(page.getByRole('heading', { name: 'Lists' })).toBeVisible();
});

test('an unknown link leads back to the lists', async ({ page }) => {
  await signInNewUser(page);
  await page.goto('/no-such-screen');

  await page.getByRole('button', { name: 'Go to your lists' }).click();

  await expect(page.getByText('Create your first list')).toBeVisible();
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-FR' });

  test('Sign in is in French', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Recevoir un code' })).toBeVisible();
  });
});
