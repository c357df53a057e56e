import type { Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './environment';
import { tapButton } from './interactions';

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/tests/imports/samples');

/** Starts on Home. */
export async function openLibraries(page: Page): Promise<void> {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Your libraries');
}

/** Starts and ends in the library editor. */
export async function addLibraryRisk(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Add risk');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await tapButton(page, 'Add');
}

export async function chooseImportSample(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles(path.join(SAMPLE_DIRECTORY, fileName));
}
