import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform, RefreshControl } from 'react-native';

import { advanceTime } from './device';
import { DOUBLE_TAP_TIMEOUT_MS } from '../components/Common/DoubleTapGuard';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

export async function pressControl(role: string, name: string | RegExp) {
  await screen.findByRole(role, { name });
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the input's text in one step, as a paste does. */
export async function fillInput(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export function getButtonNames(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

export async function chooseMenuItem(menuLabel: string, itemLabel: string) {
  await pressButton(menuLabel);
  await pressControl('menuitem', itemLabel);
}

export async function listMenuItems(menuLabel: string) {
  await pressButton(menuLabel);
  return screen.getAllByRole('menuitem').map(({ props }) => props.accessibilityLabel);
}

/** Pulls the list of the topmost screen. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => refreshControl?.props.onRefresh());
  await advanceTime();
}

export async function openLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
  await advanceTime();
}
