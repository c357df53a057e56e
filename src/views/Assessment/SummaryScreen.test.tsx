import { screen } from '@testing-library/react-native';

import {
  chooseRating,
  createNotRelevantResponse,
  getRatingOption,
} from '../../testing/assessmentScreens';
import {
  createOwnResponse,
  createOwnResponses,
  createReview,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

const RESPONSES = [
  createOwnResponse({ riskId: 'risk-1', likelihood: 2, impact: 3 }),
  createOwnResponse({ riskId: 'risk-2', likelihood: 5, impact: 4 }),
  createNotRelevantResponse('risk-3'),
];

function renderSummary(ownResponses = createOwnResponses({ responses: RESPONSES })) {
  return renderReviewScreen('Summary', { ownResponses });
}

async function editRating(riskTitle: RegExp, likelihood: number, impact: number) {
  await pressButton(riskTitle);
  await chooseRating(likelihood, impact);
  await pressButton('Save');
}

test('only relevant risks are listed at first, highest score first', async () => {
  await renderSummary();

  const titles = screen.getAllByText(/Budget overrun|Key person leaves|Supplier fails/);

  expect(titles.map(({ props }) => props.children)).toEqual([
    'Key person leaves',
    'Budget overrun',
  ]);
});

test('editing starts from the saved rating', async () => {
  await renderSummary();

  await pressButton(/Budget overrun/);

  expect(getRatingOption('Likelihood', 2)).toBeChecked();
  expect(getRatingOption('Impact', 3)).toBeChecked();
});

test('dismissing an edit keeps the saved rating', async () => {
  await renderSummary();

  await pressButton(/Budget overrun/);
  await chooseRating(5, 5);
  await pressButton('Close');

  expect(screen.getByText('Unlikely · Moderate')).toBeOnTheScreen();
});

test('marking a rated risk not relevant clears its rating', async () => {
  const { server } = await renderSummary();

  await pressButton(/Budget overrun/);
  await pressButton('Not relevant');

  expect(server.ownResponses.responses.at(-1)).toMatchObject({
    riskId: 'risk-1',
    relevant: false,
    likelihood: null,
    impact: null,
  });
});

test('a risk in the not-relevant group can be rated', async () => {
  const { server } = await renderSummary();

  await pressButton(/Not relevant/);
  await editRating(/Supplier fails/, 1, 5);

  expect(server.ownResponses.responses.at(-1)).toMatchObject({
    riskId: 'risk-3',
    relevant: true,
    likelihood: 1,
    impact: 5,
  });
});

test('submitted answers are readable but locked', async () => {
  await renderSummary(createSubmittedResponses(RESPONSES));

  expect(screen.getByText('Budget overrun')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Budget overrun|Submit/ })).toBeNull();
});

test('after a reopen, only the edited answer is marked as not submitted', async () => {
  const responses = RESPONSES.map((response) => ({ ...response, isSubmitted: true }));
  await renderSummary(createOwnResponses({ responses, isSubmitted: true }));

  await editRating(/Budget overrun/, 4, 4);

  expect(screen.getByRole('button', { name: /Not submitted/ })).toHaveTextContent(/Budget overrun/);
});

test('an answer refused by a closed round stays readable', async () => {
  const { server } = await renderSummary();
  server.round = { ...server.round, status: 'closed' };

  await editRating(/Budget overrun/, 4, 5);

  expect(await screen.findByText('1 answer not counted')).toBeOnTheScreen();
  expect(screen.getByText('Likely · Severe')).toBeOnTheScreen();
});

test('a refused answer can be restored after a reopen', async () => {
  const { server, updateRound } = await renderSummary();
  server.round = { ...server.round, status: 'closed' };
  await editRating(/Budget overrun/, 4, 5);
  await updateRound({ status: 'open' });

  await pressButton('Restore 1 answer');

  expect(server.ownResponses.responses.at(-1)).toMatchObject({
    riskId: 'risk-1',
    likelihood: 4,
    impact: 5,
  });
});

test('an archived review says so', async () => {
  const review = createReview({
    status: 'archived',
    currentRound: createRound({ status: 'closed' }),
  });

  await renderReviewScreen('Summary', { review });

  expect(screen.getByText('Review archived')).toBeOnTheScreen();
});
