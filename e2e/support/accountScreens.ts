import type { Page } from '@playwright/test';

import { readSignInCode } from './inbox';
import { tapButton } from './interactions';

export async function requestSignInCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Send me a code');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  return readSignInCode(email);
}

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  const code = await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}
