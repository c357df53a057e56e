import { screen, userEvent } from '@testing-library/react-native';

import { chooseRating, dragCard, getRatingOption } from '../../testing/assessmentScreens';
import { pressAndroidBack, pressButton, testOnAndroid } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

async function openRatingSheet() {
  const { server } = await renderReviewScreen('Deck');
  await dragCard('risk-1', [400]);
  return server;
}

test('Save stores the rating', async () => {
  const server = await openRatingSheet();

  await chooseRating(4, 5);
  await pressButton('Save');

  expect(server.ownResponses.responses).toMatchObject([
    { riskId: 'risk-1', relevant: true, likelihood: 4, impact: 5 },
  ]);
});

test('nothing is preselected, even after rating the previous card', async () => {
  await openRatingSheet();
  await chooseRating(4, 5);
  await pressButton('Save');

  await pressButton('Relevant');

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(10);
});

test('Save is disabled until both scales are chosen', async () => {
  await openRatingSheet();

  await userEvent.press(getRatingOption('Likelihood', 3));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the score and band follow the choices', async () => {
  await openRatingSheet();

  await chooseRating(3, 4);

  expect(screen.getByText('12')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('the chosen impact is defined', async () => {
  await openRatingSheet();

  await userEvent.press(getRatingOption('Impact', 3));

  expect(screen.getByText('Plans or budgets have to change.')).toBeOnTheScreen();
});

test('dismissing leaves an unrated draft', async () => {
  const server = await openRatingSheet();

  await pressButton('Close');

  expect(server.ownResponses.responses).toMatchObject([
    { relevant: true, likelihood: null, impact: null },
  ]);
});

test('dismissing keeps a half-made rating', async () => {
  const server = await openRatingSheet();

  await userEvent.press(getRatingOption('Likelihood', 2));
  await pressButton('Close');

  expect(server.ownResponses.responses).toMatchObject([
    { relevant: true, likelihood: 2, impact: null },
  ]);
});

testOnAndroid('Back closes the sheet and stays on the deck', async () => {
  await openRatingSheet();

  await pressAndroidBack();

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Key person leaves/);
});
