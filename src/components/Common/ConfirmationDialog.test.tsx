import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import {
  fillInput,
  pressAndroidBack,
  pressButton,
  testOnAndroid,
} from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function openDiscardDialog() {
  await renderApp({ initialRoute: 'LibraryEditor', params: {} });
  await fillInput('Name', 'Warehouse move');
  await pressButton('Cancel');
}

test('a dialog announces its title', async () => {
  await openDiscardDialog();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Discard your changes?',
  );
});

test('a dialog limits its height in points, since iOS would clip it to a percentage', async () => {
  await openDiscardDialog();
  const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
  expect(maxHeight).toBeCloseTo(1133.9);
});

testOnAndroid('a dialog closes on Back, and the form keeps its text', async () => {
  await openDiscardDialog();

  await pressAndroidBack();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warehouse move');
});
