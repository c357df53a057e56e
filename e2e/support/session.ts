import type { BrowserContextOptions } from '@playwright/test';

import type { Schemas } from './api';
import { getPreviewUrl } from './environment';
import type { TestUser } from './users';

// The key in src/stores/session.ts, which Node cannot import because it needs React Native.
const SESSION_STORAGE_KEY = 'riskdeck.session.v1';

/** The preview's secure storage is `localStorage`. */
export function createSignedInStorageState({
  token,
  id,
  email,
  displayName,
}: TestUser): BrowserContextOptions['storageState'] {
  const session: Schemas['SignInResult'] = { token, user: { id, email, displayName } };
  const localStorage = [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] };
}
