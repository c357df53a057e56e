import { createMockServices, type MockServices } from './device';
import { createUser } from './factories';
import { MockApi } from './mockApi';
import type { User } from '../api/types';

export interface TestOptions {
  api?: MockApi;
  /** Defaults to true. */
  isSignedIn?: boolean;
  user?: User;
  /** Pass those of an earlier, unmounted render to restart the app on the same phone. */
  services?: MockServices;
}

export function resolveTestOptions({
  isSignedIn = true,
  user = createUser(),
  api,
  services,
}: TestOptions) {
  return {
    api: api ?? new MockApi(user),
    services: services ?? createMockServices(isSignedIn ? user : undefined),
  };
}
