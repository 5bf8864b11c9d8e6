import { expect } from '@playwright/test';

import { createList, shareList } from './api';
import { signInNewUser } from './test';

export function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Opens a list of Rice, Eggs and Apples for its owner Maya on `page` and Sam on `partnerPage`. */
export async function openSharedList(page, partnerPage) {
  const owner = await signInNewUser(page);
  const partner = await signInNewUser(partnerPage, { displayName: 'Sam' });
  const list = await createList(owner, 'Weekly shop', ['Rice 1 kg', '6 Eggs', '4 Apples']);
  await shareList(owner, list.id, partner);
  for (const devicePage of [page, partnerPage]) {
    await devicePage.goto(`/list/${list.id}`);
    await expect(getCheckbox(devicePage, 'Rice')).toBeVisible();
  }
  return { owner, partner, list };
}
