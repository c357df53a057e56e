import { render, type RenderOptions } from '@testing-library/react-native';

import { AppShell } from '../AppShell';
import { waitForStartUp } from './device';
import { resolveTestOptions, type TestOptions } from './testOptions';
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
