import { render, type RenderOptions } from '@testing-library/react-native';

import { AppShell } from '../AppShell';
import { advanceTime, waitForStartUp } from './device';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { resolveTestOptions, type TestOptions } from './testOptions';
import type { Round } from '../api/types';
import type { RootStackParamList } from '../navigation/types';
import { DataProvider } from '../providers/DataProvider';

interface RenderAppOptions<RouteName extends keyof RootStackParamList> extends TestOptions {
  /** Opens above Home, or above Sign-in when signed out, so that Back works. */
  initialRoute?: RouteName;
  params?: RootStackParamList[RouteName];
  wrapper?: RenderOptions['wrapper'];
}

/** Renders the whole app against a mock API, and waits for the first screen's requests. */
export async function renderApp<RouteName extends keyof RootStackParamList>({
  initialRoute,
  params,
  wrapper,
  ...options
}: RenderAppOptions<RouteName> = {}) {
  const { api, services } = resolveTestOptions(options);
  const rootRoute = options.isSignedIn === false ? 'SignIn' : 'Home';
  const navigationState =
    initialRoute && initialRoute !== rootRoute
      ? { routes: [{ name: rootRoute }, { name: initialRoute, params }] }
      : undefined;

  const { unmount } = render(
    <DataProvider services={services} {...api.serverOptions}>
      <AppShell initialNavigationState={navigationState} />
    </DataProvider>,
    { wrapper },
  );
  await waitForStartUp();
  return { api, services, unmount };
}

export interface ReviewScreenOptions extends MockReviewOptions {
  /** Changes the mock API before the app starts. */
  configureApi?: (api: MockApi) => void;
}

/** Opens a screen of the account's only review, on its current round. `server` is its state. */
export async function renderReviewScreen(
  initialRoute: keyof RootStackParamList,
  options: ReviewScreenOptions = {},
) {
  const api = new MockApi();
  const server = mockReview(api, options);
  options.configureApi?.(api);
  const params = { reviewId: server.review.id, roundId: server.round.id };
  const { services } = await renderApp({ api, initialRoute, params });

  /** Changes the round on the server, and announces that on its stream. */
  async function updateRound(changes: Partial<Round>) {
    server.round = { ...server.round, ...changes };
    api.streams.sendProgress(server.round);
    await advanceTime(100);
  }

  return { api, server, services, updateRound };
}
