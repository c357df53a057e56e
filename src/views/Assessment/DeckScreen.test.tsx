import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import {
  createNotRelevantResponse,
  dragCard,
  fireDrag,
  renderRoundScreen,
  ROUND_PARAMS,
} from '../../testing/assessmentScreens';
import { advanceTime } from '../../testing/device';
import { createDeck, createOwnResponses, createRisk } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { mockReview } from '../../testing/mockReview';
import { renderApp } from '../../testing/renderApp';

jest.mock('expo-haptics');

const getTopCard = () => screen.getByTestId('top-card');

test('React does not render while the finger moves', async () => {
  const api = new MockApi();
  mockReview(api);
  const onRender = jest.fn();
  await renderApp({
    api,
    initialRoute: 'Deck',
    params: ROUND_PARAMS,
    wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} />,
  });
  await advanceTime(2000);
  onRender.mockClear();

  await dragCard('risk-1', [40, 150, 400, 150, 20]);

  expect(onRender).not.toHaveBeenCalled();
});

test('a drag ticks once as it passes the commit distance', async () => {
  await renderRoundScreen('Deck');

  await dragCard('risk-1', [100, 300, 400, 20]);

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a committed swipe plays a haptic', async () => {
  await renderRoundScreen('Deck');

  await dragCard('risk-1', [-400]);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the next card does not wait for the server', async () => {
  const { api } = await renderRoundScreen('Deck');
  api.holdNextReply('PUT /rounds/round-1/responses');

  await dragCard('risk-1', [-400]);

  expect(getTopCard()).toHaveTextContent(/Key person leaves/);
});

test('a drag that the system cancels answers nothing', async () => {
  const { server } = await renderRoundScreen('Deck');

  await dragCard('risk-1', [-400], State.CANCELLED);

  expect(server.ownResponses.responses).toEqual([]);
});

test('taps during the exit animation each answer the next card', async () => {
  const { server } = await renderRoundScreen('Deck');

  fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
  fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1' }, { riskId: 'risk-2' }]);
});

test('a drag that ends after a button has answered its card changes nothing', async () => {
  const { server } = await renderRoundScreen('Deck');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Not relevant' }));
    fireDrag('risk-1', [400]);
  });
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1', relevant: false }]);
});

test('the top card stays when the server puts a colleague’s risk before it', async () => {
  const { server, updateRound } = await renderRoundScreen('Deck');

  server.deck = [createRisk({ id: 'risk-4', title: 'Office floods' }), ...server.deck];
  await updateRound({ riskCount: 4 });

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  expect(getTopCard()).toHaveTextContent(/Budget overrun/);
});

test('a deck of 1,000 risks mounts four cards', async () => {
  await renderRoundScreen('Deck', { deck: createDeck(1000, { description: 'Card text' }) });

  expect(screen.getAllByText('Card text', { includeHiddenElements: true })).toHaveLength(4);
});

test('Undo is disabled on the first card', async () => {
  await renderRoundScreen('Deck');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Undo reaches a card that was answered before the deck was opened', async () => {
  const ownResponses = createOwnResponses({ responses: [createNotRelevantResponse('risk-1')] });
  await renderRoundScreen('Deck', { ownResponses });

  await pressButton('Undo');

  expect(getTopCard()).toHaveTextContent(/Budget overrun/);
});

test('only the first card explains the swipe', async () => {
  await renderRoundScreen('Deck');
  expect(getTopCard()).toHaveTextContent(/Swipe left for no, right for yes/);

  await pressButton('Not relevant');

  expect(getTopCard()).not.toHaveTextContent(/Swipe left/);
});

test('a screen reader announces each new card', async () => {
  await renderRoundScreen('Deck');

  await pressButton('Not relevant');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '2 of 3. Key person leaves. Costs rise faster than planned.',
  );
});

test('the cards behind the top one are hidden from screen readers', async () => {
  await renderRoundScreen('Deck');

  expect(screen.getByText('Budget overrun')).toBeOnTheScreen();
  expect(screen.queryByText('Key person leaves')).toBeNull();
});

test('the deck ends by asking what is missing', async () => {
  await renderRoundScreen('Deck', { deck: createDeck(1) });

  await pressButton('Not relevant');

  expect(screen.getByText('What’s missing?')).toBeOnTheScreen();
});

test('closing the round replaces the open deck', async () => {
  const { updateRound } = await renderRoundScreen('Deck');

  await updateRound({ status: 'closed' });

  expect(screen.getByText('Round closed')).toBeOnTheScreen();
  expect(screen.queryByTestId('top-card')).toBeNull();
});
