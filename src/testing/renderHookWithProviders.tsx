import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { advanceTime, waitForStartUp } from './device';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { resolveTestOptions, type TestOptions } from './testOptions';
import { DataProvider } from '../providers/DataProvider';

const Stack = createNativeStackNavigator();

/** Runs a hook in a focused screen on the real data layer, and waits for its first requests. */
export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: TestOptions = {},
) {
  const { api, services } = resolveTestOptions(options);
  const navigation = createNavigationContainerRef<ParamListBase>();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DataProvider services={services} {...api.serverOptions}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Hook">{() => children}</Stack.Screen>
            <Stack.Screen name="Other">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </DataProvider>
    );
  }

  const { result, unmount } = renderHook(useHook, { wrapper: Providers });

  /** Calls `action` with the hook's result, and waits for the requests that follow. */
  async function runAction(action: (hookResult: Result) => unknown) {
    await act(async () => void action(result.current));
    await advanceTime();
  }

  function setScreenFocused(isFocused: boolean) {
    return runAction(() => (isFocused ? navigation.goBack() : navigation.navigate('Other')));
  }

  await waitForStartUp();
  return { result, unmount, api, services, runAction, setScreenFocused };
}

/** Like `renderHookWithProviders`, for an account with one review. `server` is that review's state. */
export async function renderHookWithReview<Result>(
  useHook: () => Result,
  options?: MockReviewOptions,
) {
  const api = new MockApi();
  const server = mockReview(api, options);
  return { ...(await renderHookWithProviders(useHook, { api })), server };
}
