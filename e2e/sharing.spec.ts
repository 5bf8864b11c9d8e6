import { createAccount, createApi, createEmail, createList } from './support/api';
import { getCheckbox, openSharedList } from './support/sharedList';
import { signInByEmail } from './support/signIn';
import { expect, signInNewUser, storeSession, test } from './support/test';

async function createInvitedList() {
  const owner = await createAccount();
  const list = await createList(owner, 'Weekly shop', ['Rice 1 kg']);
  const { code } = await owner.api.post(`/lists/${list.id}/invites`);
  return { owner, list, code };
}

async function joinWithText(page, text) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Join a list' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(text);
  await page.getByRole('button', { name: 'Join list' }).click();
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 4: a partner joins with the code, and the owner sees their check-off', async ({
  page,
  partnerPage,
}) => {
  const owner = await signInNewUser(page);
  await signInNewUser(partnerPage, { displayName: 'Sam' });
  const list = await createList(owner, 'Weekly shop', ['Rice 1 kg']);
  await page.goto(`/list/${list.id}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  const code = await readClipboard(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await joinWithText(partnerPage, `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
  await getCheckbox(partnerPage, 'Rice').click();

  await expect(getCheckbox(page, 'Rice')).toBeChecked();
  await expect(page.getByText('Sam got it')).toBeVisible();
});

test('acceptance 12: an expired code shows "Invite expired"', async ({ page }) => {
  const { code } = await createInvitedList();
  await createApi().post(`/dev/invites/${code}/expire`);
  await signInNewUser(page);

  await joinWithText(page, code);

  await expect(page.getByRole('alert')).toHaveText('Invite expired');
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code);
});

test('a used code says that it was used', async ({ page }) => {
  const { code } = await createInvitedList();
  await (await createAccount()).api.post(`/invites/${code}/join`);
  await signInNewUser(page);

  await joinWithText(page, code);

  await expect(page.getByRole('alert')).toContainText('already been used');
});

test('an unknown code says that it is not recognised', async ({ page }) => {
  await signInNewUser(page);

  await joinWithText(page, 'ZZZZ2222');

  await expect(page.getByRole('alert')).toContainText('don’t recognise this code');
});

test('a member who enters a code is told that they already are one', async ({ page }) => {
  const { owner, code } = await createInvitedList();
  await storeSession(page, owner);

  await joinWithText(page, code);

  await expect(page.getByRole('alert')).toContainText('already a member');
});

test('a pasted invite message joins the list', async ({ page, partnerPage }) => {
  const owner = await signInNewUser(page);
  await signInNewUser(partnerPage);
  const list = await createList(owner, 'Weekly shop', ['Rice 1 kg']);
  await page.goto(`/list/${list.id}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect.poll(() => readClipboard(page)).toContain('punnet://join/');

  await joinWithText(partnerPage, await readClipboard(page));

  await expect(getCheckbox(partnerPage, 'Rice')).toBeVisible();
});

test('an invite link survives a restart and sign-in, and asks for a name', async ({ page }) => {
  const { owner, list, code } = await createInvitedList();
  await page.goto(`/join/${code}`);
  await expect(page.getByText('Sign in to join the list')).toBeVisible();
  await page.reload();

  await signInByEmail(page, createEmail());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  await page.getByRole('button', { name: 'Join list' }).click();

  await expect(getCheckbox(page, 'Rice')).toBeVisible();
  const { members } = await owner.api.get(`/lists/${list.id}`);
  expect(members.map((member) => member.displayName)).toEqual(['Maya', 'Sam']);
});

test('sharing asks for a display name before it shows a code', async ({ page }) => {
  const owner = await signInNewUser(page, { displayName: undefined });
  const list = await createList(owner, 'Weekly shop', ['Rice 1 kg']);
  await page.goto(`/list/${list.id}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Noor (you)')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Invite code/ })).toBeVisible();
});

test('removing a member closes the list on their device', async ({ page, partnerPage }) => {
  await openSharedList(page, partnerPage);
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await page.getByRole('button', { name: 'Remove Sam' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('1 of 10')).toBeVisible();
  await expect(partnerPage.getByText('This list is no longer here')).toBeVisible();
  await partnerPage.getByRole('button', { name: 'Go to your lists' }).click();
  await expect(partnerPage.getByText('Create your first list')).toBeVisible();
});
