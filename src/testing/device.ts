import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { MockApi } from './mockApi';
import type { User } from '../api/types';
import type { DatePickerProps, DeviceServices, PickedFile, SharedFile } from '../services/types';
import { SESSION_STORAGE_KEY } from '../stores/session';

export function createSession(user: User) {
  return { token: `token-${user.id}`, user };
}

/** Returns stand-ins that record their calls. With a `user`, secure storage holds their session. */
export function createMockServices(user?: User) {
  const secrets = new Map<string, string>();
  if (user) secrets.set(SESSION_STORAGE_KEY, JSON.stringify(createSession(user)));

  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void secrets.set(key, value)),
      removeItem: jest.fn(async (key: string) => void secrets.delete(key)),
    },
    shareText: jest.fn(async (_message: string) => {}),
    shareFile: jest.fn(async (_file: SharedFile) => {}),
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    deleteTemporaryFiles: jest.fn(async () => {}),
    DatePicker: jest.fn((_props: DatePickerProps) => null),
  } satisfies DeviceServices;
}

export type MockServices = ReturnType<typeof createMockServices>;

/** Moves the fake clock on, and lets requests, storage and rendering finish. */
export async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Turns airplane mode on or off. */
export async function setNetworkConnected(api: MockApi, isConnected: boolean) {
  api.isReachable = isConnected;
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  await act(async () => listener?.({ isConnected } as NetInfoState));
  await advanceTime();
}

export async function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(appState);
  });
  await advanceTime();
}

/** React renders only between these steps: restoring, the first queries, and dependent queries. */
export async function waitForStartUp() {
  await advanceTime();
  await advanceTime();
  await advanceTime();
}
