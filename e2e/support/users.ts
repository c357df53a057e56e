import { randomBytes } from 'node:crypto';

import { type ApiClient, createApiClient, readData, type Schemas } from './api';
import { readSignInCode } from './inbox';

const FIRST_NAMES =
  'Alex Priya Sam Mei Daniel Amara Jonas Elena Omar Grace Hiro Ingrid Tom Noor Felix Lucia'.split(
    ' ',
  );
const LAST_NAMES =
  'Morgan Nair Okafor Chen Reyes Diallo Weber Petrova Haddad Whitfield Tanaka Berg Becker'.split(
    ' ',
  );

export type TestUser = Schemas['User'] & { token: string; api: ApiClient };

/** Alex Morgan, Priya Nair, Sam Okafor, Mei Chen, and so on. The first 208 are distinct. */
export function getDisplayName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

/** The tests of a run share one database, so each needs addresses of its own. */
export function createEmailAddress(name = 'user'): string {
  const prefix = /^[a-z]{1,12}/.exec(name.toLowerCase())?.[0] ?? 'user';
  return `${prefix}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Signs in through the API with the emailed code. */
export async function createUser(
  displayName = getDisplayName(0),
  email = createEmailAddress(displayName),
): Promise<TestUser> {
  const anonymousApi = createApiClient();
  await anonymousApi.POST('/auth/code', { body: { email } });
  const code = await readSignInCode(email);
  const { token } = await readData(anonymousApi.POST('/auth/verify', { body: { email, code } }));

  const api = createApiClient(token);
  const user = await readData(api.PATCH('/me', { body: { displayName } }));
  return { ...user, token, api };
}
