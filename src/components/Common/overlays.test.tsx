import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { createLibrary } from '../../testing/factories';
import {
  fillInput,
  pressAndroidBack,
  pressButton,
  pressControl,
  testOnAndroid,
} from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { renderApp } from '../../testing/renderApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 24, right: 0, bottom: 48, left: 0 }),
}));

/** The library editor has both a menu and a dialog. */
async function renderEditor() {
  const api = new MockApi();
  api.onGet('/libraries/library-1').reply(200, createLibrary());
  await renderApp({ api, initialRoute: 'LibraryEditor', params: { libraryId: 'library-1' } });
}

function isScreenAccessible() {
  return screen.queryByRole('heading', { name: 'Edit library' }) !== null;
}

describe('a menu', () => {
  async function openMenu() {
    await renderEditor();
    await pressButton('Options for Key person leaves');
  }

  test('hides the screen from screen readers', async () => {
    await openMenu();
    expect(isScreenAccessible()).toBe(false);
  });

  test('reveals the screen again when it closes', async () => {
    await openMenu();
    await pressControl('menuitem', 'Move up');
    expect(isScreenAccessible()).toBe(true);
  });

  test('dismisses the keyboard, which would cover it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openMenu();
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('reserves the height of the navigation bar', async () => {
    await openMenu();
    expect(screen.getByTestId('menu-view')).toHaveStyle({ paddingBottom: 48 });
  });
});

describe('a dialog', () => {
  async function openDiscardDialog() {
    await renderEditor();
    await fillInput('Name', 'Warehouse move');
    await pressButton('Cancel');
  }

  test('announces its title', async () => {
    await openDiscardDialog();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Discard your changes?',
    );
  });

  test('limits its height in points, since iOS would clip it to a percentage', async () => {
    await openDiscardDialog();
    const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
    expect(maxHeight).toBeCloseTo(1133.9);
  });

  testOnAndroid('closes on Back, and the form keeps its text', async () => {
    await openDiscardDialog();

    await pressAndroidBack();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warehouse move');
  });
});
