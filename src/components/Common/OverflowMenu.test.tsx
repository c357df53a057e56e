import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createLibrary } from '../../testing/factories';
import { pressButton, pressControl } from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { renderApp } from '../../testing/renderApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 24, right: 0, bottom: 48, left: 0 }),
}));

function isScreenAccessible() {
  return screen.queryByRole('heading', { name: 'Edit library' }) !== null;
}

async function openMenu() {
  const api = new MockApi();
  api.onGet('/libraries/library-1').reply(200, createLibrary());
  await renderApp({ api, initialRoute: 'LibraryEditor', params: { libraryId: 'library-1' } });
  await pressButton('Options for Key person leaves');
}

test('a menu hides the screen from screen readers', async () => {
  await openMenu();
  expect(isScreenAccessible()).toBe(false);
});

test('a menu reveals the screen again when it closes', async () => {
  await openMenu();
  await pressControl('menuitem', 'Move up');
  expect(isScreenAccessible()).toBe(true);
});

test('a menu dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openMenu();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a menu reserves the height of the navigation bar', async () => {
  await openMenu();
  expect(screen.getByTestId('menu-view')).toHaveStyle({ paddingBottom: 48 });
});
