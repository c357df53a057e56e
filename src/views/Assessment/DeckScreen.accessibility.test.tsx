import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { chooseRating } from '../../testing/assessmentScreens';
import { createDeck } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

test('a round can be finished with buttons alone', async () => {
  const { server } = await renderReviewScreen('Deck', { deck: createDeck(2) });

  await pressButton('Relevant');
  await chooseRating(4, 5);
  await pressButton('Save');
  await pressButton('Not relevant');
  await pressButton('Check your answers');
  await pressButton('Submit');

  expect(server.ownResponses).toMatchObject({
    isSubmitted: true,
    responses: [{ likelihood: 4, impact: 5 }, { relevant: false }],
  });
});

test('a screen reader announces each new card', async () => {
  await renderReviewScreen('Deck');

  await pressButton('Not relevant');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '2 of 3. Key person leaves. Costs rise faster than planned.',
  );
});

test('the cards behind the top one are hidden from screen readers', async () => {
  await renderReviewScreen('Deck');

  expect(screen.getByText('Budget overrun')).toBeOnTheScreen();
  expect(screen.queryByText('Key person leaves')).toBeNull();
});

test('the rating sheet is announced instead of the next card', async () => {
  await renderReviewScreen('Deck');

  await pressButton('Relevant');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Rate Budget overrun',
  );
});

test('the deck is hidden from screen readers while the rating sheet is open', async () => {
  await renderReviewScreen('Deck');

  await pressButton('Relevant');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
