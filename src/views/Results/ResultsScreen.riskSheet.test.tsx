import { screen } from '@testing-library/react-native';

import type { Review } from '../../api/types';
import {
  createAction,
  createOwnResponse,
  createResults,
  createReview,
  createRiskResult,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import {
  pressAndroidBack,
  pressButton,
  pressControl,
  testOnAndroid,
} from '../../testing/interactions';
import { renderReviewScreen, type ReviewScreenOptions } from '../../testing/renderApp';
import { MIXED_RESULTS, pressDot } from '../../testing/resultsScreens';

const HISTORY_PATH = '/reviews/review-1/risks/risk-1/history';
const OWN_RESPONSES = createSubmittedResponses([createOwnResponse()]);
const TWO_ROUNDS = [createRound({ status: 'closed' }), createRound({ id: 'round-2', number: 2 })];

async function openRiskSheet(options: ReviewScreenOptions = {}) {
  const view = await renderReviewScreen('Results', { results: MIXED_RESULTS, ...options });
  await pressButton(/^Budget overrun/);
  return view;
}

test('a lone dot opens its risk in one tap', async () => {
  await renderReviewScreen('Results', { results: MIXED_RESULTS });

  await pressDot(/^Dot 2/);

  expect(screen.getByRole('heading', { name: 'Key person leaves' })).toBeOnTheScreen();
});

test('the description comes from the deck', async () => {
  await openRiskSheet();

  expect(screen.getByText('Costs rise faster than planned.')).toBeOnTheScreen();
});

test('the histograms read out their counts', async () => {
  await openRiskSheet();

  expect(screen.getByLabelText('Likelihood ratings: 3 chose 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Impact ratings: 3 chose 4')).toBeOnTheScreen();
});

test('a mean is named after the cell that the server chose', async () => {
  const result = createRiskResult({ meanLikelihood: 2.5, cell: { likelihood: 2, impact: 4 } });

  await openRiskSheet({ results: createResults({ risks: [result] }) });

  expect(screen.getByLabelText('Likelihood, average 2.5, Unlikely')).toBeOnTheScreen();
});

test('low consensus is explained', async () => {
  await openRiskSheet({
    results: createResults({ risks: [createRiskResult({ isLowConsensus: true })] }),
  });

  expect(screen.getByText('Colleagues rated this risk very differently.')).toBeOnTheScreen();
});

test('a risk opened from Team does not show the user’s own rating', async () => {
  await openRiskSheet({ ownResponses: OWN_RESPONSES });

  expect(screen.queryByText(/Possible · Major/)).toBeNull();
});

test('a risk opened from Mine compares the own rating with the team’s score', async () => {
  await renderReviewScreen('Results', { results: MIXED_RESULTS, ownResponses: OWN_RESPONSES });
  await pressControl('tab', 'Mine');

  await pressButton(/^Budget overrun/);

  expect(screen.getByText('Your rating: Possible · Major')).toBeOnTheScreen();
  expect(screen.getByText('20')).toBeOnTheScreen();
});

test('the chart reads out the score of each round', async () => {
  const history = [
    { roundId: 'round-1', roundNumber: 1, score: 12.8, band: 'high' },
    { roundId: 'round-2', roundNumber: 2, score: null, band: null },
  ];

  await openRiskSheet({
    review: createReview({ rounds: TWO_ROUNDS }),
    configureApi: (api) => api.onGet(HISTORY_PATH).reply(200, history),
  });

  expect(await screen.findByLabelText('Round 1: 12.8, Round 2: no score')).toBeOnTheScreen();
});

test('a chart that failed to load can be retried', async () => {
  const { api } = await openRiskSheet({
    review: createReview({ rounds: TWO_ROUNDS }),
    configureApi: (api) => api.failNextRequest(`GET ${HISTORY_PATH}`, 500),
  });

  await pressButton('Score by round didn’t load');

  expect(api.getRequests(`GET ${HISTORY_PATH}`)).toHaveLength(2);
});

test('only this risk’s actions are listed', async () => {
  const otherAction = createAction({ id: 'action-2', riskId: 'risk-2', text: 'Hire a deputy' });

  await openRiskSheet({ actions: [createAction(), otherAction] });

  expect(await screen.findByText('Agree a spending cap')).toBeOnTheScreen();
  expect(screen.queryByText('Hire a deputy')).toBeNull();
});

test('an archived review takes no new action', async () => {
  await openRiskSheet({ review: createReview({ status: 'archived' }) });

  expect(screen.queryByText('Add action')).toBeNull();
});

test('the owner restores a retired risk', async () => {
  const { api } = await openRiskSheet({ review: createReview({ retiredRiskIds: ['risk-1'] }) });
  api.onPost('/reviews/review-1/risks/risk-1/restore').reply(200, createReview());

  await pressButton('Restore to later rounds');

  expect(screen.getByRole('button', { name: 'Retire from later rounds' })).toBeOnTheScreen();
});

test.each<Partial<Review>>([{ role: 'participant' }, { cadence: 'none' }, { status: 'archived' }])(
  'retiring is not offered in a review with %j',
  async (fields) => {
    await openRiskSheet({ review: createReview(fields) });

    expect(screen.queryByText('Retire from later rounds')).toBeNull();
  },
);

testOnAndroid('Back closes the sheet before the screen', async () => {
  await openRiskSheet();

  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Team' })).toBeOnTheScreen();
});

testOnAndroid('Back on a screen that the sheet opened returns to the sheet', async () => {
  await openRiskSheet();
  await pressButton('Add action');

  await pressAndroidBack();

  expect(screen.queryByText('New action')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Budget overrun' })).toBeOnTheScreen();
});
