import { screen, userEvent } from '@testing-library/react-native';

import { createUnratedResponse } from '../../testing/assessmentScreens';
import { advanceTime, setNetworkConnected } from '../../testing/device';
import {
  createDeck,
  createOwnResponse,
  createOwnResponses,
  createSubmittedResponses,
} from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

function renderSummary({ riskCount = 1, response = createOwnResponse() } = {}) {
  const ownResponses = createOwnResponses({ responses: [response] });
  return renderReviewScreen('Summary', { deck: createDeck(riskCount), ownResponses });
}

test('an unrated risk blocks Submit', async () => {
  const { server } = await renderSummary({ response: createUnratedResponse('risk-1') });

  await pressButton('Submit');

  expect(screen.getByText('Rate every relevant risk first.')).toBeOnTheScreen();
  expect(server.ownResponses.isSubmitted).toBe(false);
});

test('a double tap on "Check your answers" does not submit', async () => {
  const { server } = await renderReviewScreen('Deck', { deck: createDeck(1) });
  await pressButton('Not relevant');

  await pressButton('Check your answers');
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  await advanceTime(1000);
  expect(server.ownResponses.isSubmitted).toBe(false);
});

test("a double tap on the rating sheet's Save does not submit", async () => {
  const { server } = await renderSummary();
  await pressButton(/Budget overrun/);

  await pressButton('Save');
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  await advanceTime(1000);
  expect(server.ownResponses.isSubmitted).toBe(false);
});

test('Results opens only once the server has accepted Submit', async () => {
  const { api } = await renderSummary();
  const releaseReply = api.holdNextReply('POST /rounds/round-1/submit');
  await pressButton('Submit');
  expect(screen.getByRole('button', { name: 'Submitting' })).toBeBusy();

  releaseReply();

  expect(await screen.findByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

test('Back from Results skips the deck and Summary', async () => {
  await renderReviewScreen('Deck', { deck: createDeck(1) });
  await pressButton('Not relevant');
  await pressButton('Check your answers');
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Results' });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a refused Submit stays on Summary and gives the reason', async () => {
  const { server } = await renderSummary();
  server.round = { ...server.round, status: 'closed' };

  await pressButton('Submit');

  expect(await screen.findByText('Round closed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Your ratings' })).toBeOnTheScreen();
});

test('a refused second Submit does not open Results', async () => {
  const responses = [createOwnResponse({ isSubmitted: true })];
  const ownResponses = createOwnResponses({ responses, isSubmitted: true });
  const { api, server } = await renderReviewScreen('Summary', {
    deck: createDeck(1),
    ownResponses,
  });
  await setNetworkConnected(api, false);
  await pressButton(/Budget overrun/);
  await pressButton('Not relevant');
  await pressButton('Submit');
  server.round = { ...server.round, status: 'closed' };

  await setNetworkConnected(api, true);

  expect(await screen.findByText('1 answer not counted')).toBeOnTheScreen();
});

test('one confirmation records every unswiped card as not relevant', async () => {
  const { server } = await renderSummary({ riskCount: 3 });

  await pressButton('Submit');
  await pressButton('Submit anyway');

  expect(server.ownResponses).toMatchObject({
    isSubmitted: true,
    responses: [{ relevant: true }, { relevant: false }, { relevant: false }],
  });
});

test('declining the confirmation changes nothing', async () => {
  const { server } = await renderSummary({ riskCount: 3 });

  await pressButton('Submit');
  await pressButton('Not yet');

  expect(server.ownResponses).toMatchObject({
    isSubmitted: false,
    responses: [{ riskId: 'risk-1' }],
  });
});

test('with cards left, Keep swiping opens the deck on the next one', async () => {
  await renderSummary({ riskCount: 3 });

  await pressButton('Keep swiping');

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Key person leaves/);
});

test('offline, Submit waits for a connection', async () => {
  const { api } = await renderSummary();
  await setNetworkConnected(api, false);

  await pressButton('Submit');

  expect(screen.getByText('Will submit when online')).toBeOnTheScreen();
});

test('a risk added after submitting leads back to the deck', async () => {
  const ownResponses = createSubmittedResponses([createOwnResponse()]);
  await renderReviewScreen('Summary', { deck: createDeck(2), ownResponses });

  await pressButton(/1 new card to swipe/);

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Key person leaves/);
});
