import { act, screen, userEvent, within } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './device';
import { createOwnResponse } from './factories';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { renderApp } from './renderApp';
import type { Round } from '../api/types';

export const ROUND_PARAMS = { reviewId: 'review-1', roundId: 'round-1' };

export function createUnratedResponse(riskId: string) {
  return createOwnResponse({ riskId, likelihood: null, impact: null });
}

export function createNotRelevantResponse(riskId: string) {
  return { ...createUnratedResponse(riskId), relevant: false };
}

export async function renderRoundScreen(
  initialRoute: 'Deck' | 'Summary',
  options?: MockReviewOptions,
) {
  const api = new MockApi();
  const server = mockReview(api, options);
  await renderApp({ api, initialRoute, params: ROUND_PARAMS });

  /** Changes the round on the server, and announces that on its stream. */
  async function updateRound(changes: Partial<Round>) {
    server.round = { ...server.round, ...changes };
    api.streams.sendProgress(server.round);
    await advanceTime(100);
  }

  return { api, server, updateRound };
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
