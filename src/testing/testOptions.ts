import { createMockServices, type MockServices } from './device';
import { createUser } from './factories';
import { MockApi } from './mockApi';

export interface TestOptions {
  api?: MockApi;
  /** Defaults to true. */
  isSignedIn?: boolean;
  /** Pass those of an earlier, unmounted render to restart the app on the same phone. */
  services?: MockServices;
}

export function resolveTestOptions({ isSignedIn = true, api, services }: TestOptions) {
  return {
    api: api ?? new MockApi(),
    services: services ?? createMockServices(isSignedIn ? createUser() : undefined),
  };
}
