import { act, screen, userEvent, within } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './device';
import { createOwnResponse } from './factories';

export function createUnratedResponse(riskId: string) {
  return createOwnResponse({ riskId, likelihood: null, impact: null });
}

export function createNotRelevantResponse(riskId: string) {
  return { ...createUnratedResponse(riskId), relevant: false };
}

/** Moves a finger through `translations` and ends the gesture, without letting React render. */
export function fireDrag(riskId: string, translations: number[], endState: State = State.END) {
  fireGestureHandler<PanGesture>(getByGestureTestId(`swipe-${riskId}`), [
    { state: State.BEGAN, translationX: 0 },
    ...[0, ...translations].map((translationX) => ({ state: State.ACTIVE, translationX })),
    { state: endState, translationX: translations.at(-1), velocityX: 0 },
  ]);
}

export async function dragCard(...dragArguments: Parameters<typeof fireDrag>) {
  await act(async () => fireDrag(...dragArguments));
  await advanceTime();
}

export function getRatingOption(scale: 'Likelihood' | 'Impact', value: number) {
  const name = new RegExp(`^${value},`);
  return within(screen.getByLabelText(scale)).getByRole('radio', { name });
}

export async function chooseRating(likelihood: number, impact: number) {
  await userEvent.press(getRatingOption('Likelihood', likelihood));
  await userEvent.press(getRatingOption('Impact', impact));
}
