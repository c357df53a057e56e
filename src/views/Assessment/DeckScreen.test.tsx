import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ScreenStackItem } from 'react-native-screens';
import { isWorkletFunction } from 'react-native-worklets';

import { createNotRelevantResponse, dragCard, fireDrag } from '../../testing/assessmentScreens';
import { advanceTime } from '../../testing/device';
import { createDeck, createOwnResponses, createRisk } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { mockReview } from '../../testing/mockReview';
import { renderApp, renderReviewScreen } from '../../testing/renderApp';

jest.mock('expo-haptics');

const getTopCard = () => screen.getByTestId('top-card');

test('React does not render while the finger moves', async () => {
  const api = new MockApi();
  mockReview(api);
  const onRender = jest.fn();
  await renderApp({
    api,
    initialRoute: 'Deck',
    params: { reviewId: 'review-1', roundId: 'round-1' },
    wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} />,
  });
  await advanceTime(2000);
  onRender.mockClear();

  await dragCard('risk-1', [40, 150, 400, 150, 20]);

  expect(onRender).not.toHaveBeenCalled();
});

test('the drag’s callbacks are worklets, so it runs on the UI thread', async () => {
  await renderReviewScreen('Deck');

  const { onChange, onEnd } = (getByGestureTestId('swipe-risk-1') as PanGesture).handlers;

  expect([onChange, onEnd].map(isWorkletFunction)).toEqual([true, true]);
});

test('the iOS back gesture is off', async () => {
  await renderReviewScreen('Deck');

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.gestureEnabled).toBe(false);
});

test('a drag ticks once as it passes the commit distance', async () => {
  await renderReviewScreen('Deck');

  await dragCard('risk-1', [100, 300, 400, 20]);

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a committed swipe plays a haptic', async () => {
  await renderReviewScreen('Deck');

  await dragCard('risk-1', [-400]);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the next card does not wait for the server', async () => {
  const { api } = await renderReviewScreen('Deck');
  api.holdNextReply('PUT /rounds/round-1/responses');

  await dragCard('risk-1', [-400]);

  expect(getTopCard()).toHaveTextContent(/Key person leaves/);
});

test('a drag that the system cancels answers nothing', async () => {
  const { server } = await renderReviewScreen('Deck');

  await dragCard('risk-1', [-400], State.CANCELLED);

  expect(server.ownResponses.responses).toEqual([]);
});

test('taps during the exit animation each answer the next card', async () => {
  const { server } = await renderReviewScreen('Deck');

  fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
  fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1' }, { riskId: 'risk-2' }]);
});

test('swipes during the exit animation each answer the next card', async () => {
  const { server } = await renderReviewScreen('Deck');

  await dragCard('risk-1', [-400]);
  await dragCard('risk-2', [-400]);
  await dragCard('risk-3', [400]);

  expect(server.ownResponses.responses).toMatchObject([
    { riskId: 'risk-1', relevant: false },
    { riskId: 'risk-2', relevant: false },
    { riskId: 'risk-3', relevant: true },
  ]);
});

test('a drag that ends after a button has answered its card changes nothing', async () => {
  const { server } = await renderReviewScreen('Deck');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
    fireDrag('risk-1', [400]);
  });
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1', relevant: false }]);
});

test('the top card stays when the server puts a colleague’s risk before it', async () => {
  const { server, updateRound } = await renderReviewScreen('Deck');

  server.deck = [createRisk({ id: 'risk-4', title: 'Office floods' }), ...server.deck];
  await updateRound({ riskCount: 4 });

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  expect(getTopCard()).toHaveTextContent(/Budget overrun/);
});

test('a deck of 1,000 risks mounts four cards', async () => {
  await renderReviewScreen('Deck', { deck: createDeck(1000, { description: 'Card text' }) });

  expect(screen.getAllByText('Card text', { includeHiddenElements: true })).toHaveLength(4);
});

test('Undo is disabled on the first card', async () => {
  await renderReviewScreen('Deck');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Undo reaches a card that was answered before the deck was opened', async () => {
  const ownResponses = createOwnResponses({ responses: [createNotRelevantResponse('risk-1')] });
  await renderReviewScreen('Deck', { ownResponses });

  await pressButton('Undo');

  expect(getTopCard()).toHaveTextContent(/Budget overrun/);
});

test('only the first card explains the swipe', async () => {
  await renderReviewScreen('Deck');
  expect(getTopCard()).toHaveTextContent(/Swipe left for no, right for yes/);

  await pressButton('Not relevant');

  expect(getTopCard()).not.toHaveTextContent(/Swipe left/);
});

test('the deck ends by asking what is missing', async () => {
  await renderReviewScreen('Deck', { deck: createDeck(1) });

  await pressButton('Not relevant');

  expect(screen.getByText('What’s missing?')).toBeOnTheScreen();
});

test('closing the round replaces the open deck', async () => {
  const { updateRound } = await renderReviewScreen('Deck');

  await updateRound({ status: 'closed' });

  expect(screen.getByText('Round closed')).toBeOnTheScreen();
  expect(screen.queryByTestId('top-card')).toBeNull();
});

test('a gateway’s 404 leaves the cached deck usable', async () => {
  const { api } = await renderReviewScreen('Deck');

  api.onGet('/reviews/review-1').reply(404, '404 page not found');
  api.streams.endAll();
  await advanceTime(1000);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getTopCard()).toHaveTextContent(/Budget overrun/);
});
