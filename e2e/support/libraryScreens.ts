import type { Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './environment';

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/tests/imports/samples');

/** Starts on Home. */
export async function openLibraries(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Your libraries' }).tap();
}

/** Starts and ends in the library editor. */
export async function addLibraryRisk(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Add risk' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
}

export async function chooseImportSample(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).tap();
  await (await fileChooser).setFiles(path.join(SAMPLE_DIRECTORY, fileName));
}
