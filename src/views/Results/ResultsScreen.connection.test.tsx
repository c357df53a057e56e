import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, setNetworkConnected } from '../../testing/device';
import { createErrorBody, createReview, createRound } from '../../testing/factories';
import { getButtonNames, pullToRefresh } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';
import { MIXED_RESULTS } from '../../testing/resultsScreens';

test('the tag reads "Live" once the stream delivers', async () => {
  const { api } = await renderReviewScreen('Results');

  api.streams.sendProgress(createRound());

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the tag gives the polling interval when the stream fails', async () => {
  await renderReviewScreen('Results', { configureApi: (api) => (api.streams.status = 500) });

  expect(screen.getByText('Every 15 s')).toBeOnTheScreen();
});

test('the tag reads "Closed" for a closed round', async () => {
  await renderReviewScreen('Results', {
    review: createReview({ currentRound: createRound({ status: 'closed' }) }),
  });

  expect(screen.getByLabelText('Round closed')).toHaveTextContent(/Closed/);
});

test('the tag reads "Offline" without a network', async () => {
  const { api } = await renderReviewScreen('Results');

  await setNetworkConnected(api, false);

  expect(screen.getByLabelText('Offline, showing saved results')).toHaveTextContent('Offline');
});

test('streamed results appear on the matrix', async () => {
  const { api } = await renderReviewScreen('Results');

  api.streams.sendResults(MIXED_RESULTS);
  await advanceTime();

  expect(getButtonNames(/^Dot/)).toHaveLength(2);
});

test('streamed results are announced to a screen reader', async () => {
  const { api } = await renderReviewScreen('Results');

  api.streams.sendResults(MIXED_RESULTS);
  await advanceTime();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Round 1 results, from 3 submissions',
  );
});

test('pull to refresh loads the latest results', async () => {
  const { server } = await renderReviewScreen('Results');
  server.results = MIXED_RESULTS;

  await pullToRefresh();

  expect(getButtonNames(/^Dot/)).toHaveLength(2);
});

test('a member who loses access no longer sees the figures', async () => {
  const { api } = await renderReviewScreen('Results', { results: MIXED_RESULTS });

  api.onGet('/reviews/review-1').reply(404, createErrorBody('not_found', 'Not found'));
  api.streams.endAll();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(getButtonNames(/Budget overrun/)).toEqual([]);
});
