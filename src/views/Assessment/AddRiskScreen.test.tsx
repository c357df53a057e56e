import { screen } from '@testing-library/react-native';

import { chooseRating } from '../../testing/assessmentScreens';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

async function enterRiskTitle(title: string) {
  const rendered = await renderReviewScreen('Deck');
  await pressButton('Add a risk of your own');
  await fillInput('Title', title);
  return rendered;
}

async function addRatedRisk(title: string) {
  const { server } = await enterRiskTitle(title);
  await pressButton('Add');
  await chooseRating(2, 5);
  await pressButton('Save');
  return server;
}

test('the author goes straight on to rate the risk', async () => {
  const server = await addRatedRisk('Office floods');

  expect(server.deck[3]?.title).toBe('Office floods');
  expect(server.ownResponses.responses).toMatchObject([
    { riskId: server.deck[3]?.id, likelihood: 2, impact: 5 },
  ]);
});

test('the deck resumes on the same card', async () => {
  await addRatedRisk('Office floods');

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Budget overrun/);
});

test('Undo brings the added risk to the top of the deck', async () => {
  await addRatedRisk('Office floods');

  await pressButton('Undo');

  expect(screen.getByTestId('top-card')).toHaveTextContent(/Office floods/);
});

test.each([
  ['  BUDGET overrun ', 'This review already has a risk with this title.'],
  ['No', 'Give the risk a title of at least 3 characters.'],
])('the title "%s" is refused by its field and kept', async (title, expectedMessage) => {
  await enterRiskTitle(title);

  await pressButton('Add');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveProp('value', title);
});

test('a round that closes while the user types refuses the risk', async () => {
  const { updateRound } = await enterRiskTitle('Office floods');
  await updateRound({ status: 'closed' });

  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent(/Round closed/);
});

test('cancelling an edited form asks first', async () => {
  await enterRiskTitle('Office floods');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
