import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { deviceStorage } from './deviceStorage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./deviceStorage').asyncStorage,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The test renderer has no native views, and scrollable components warn without a view tag.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

setUpTests();
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  jest.clearAllMocks();
  // `waitFor`, `findBy` and `userEvent` advance fake timers, so no test waits in real time.
  jest.useFakeTimers();
  deviceStorage.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
