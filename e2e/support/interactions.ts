import { expect, type Locator, type Page } from '@playwright/test';

/** The screens below the top one stay in the page, hidden, and may hold the same text. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

export async function chooseMenuItem(
  page: Page,
  menuLabel: string,
  itemLabel: string,
): Promise<void> {
  await tapButton(page, menuLabel);
  await page.getByRole('menuitem', { name: itemLabel }).tap();
}

export async function answerDialog(page: Page, buttonLabel: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonLabel }).tap();
}

/** Taps the backdrop above the sheet. */
export async function closeSheet(sheet: Locator): Promise<void> {
  await sheet
    .getByRole('button', { name: 'Close', exact: true })
    .tap({ position: { x: 20, y: 20 } });
  await expect(sheet).toBeHidden();
}
