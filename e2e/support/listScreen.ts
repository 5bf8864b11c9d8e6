import { expect } from '@playwright/test';

export function getAddItemField(page) {
  return page.getByRole('textbox', { name: 'Add an item' });
}

/** Returns the part of a row that opens the Item sheet. */
export function getItemButton(page, name) {
  return page.getByTestId('item-row').getByRole('button', { name: new RegExp(`^${name}`, 'i') });
}

export async function openList(page, list) {
  await page.goto(`/list/${list.id}`);
  await expect(getAddItemField(page)).toBeVisible();
}

export async function addItem(page, text) {
  await getAddItemField(page).fill(text);
  await getAddItemField(page).press('Enter');
}
