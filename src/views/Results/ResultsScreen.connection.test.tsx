import { screen } from '@testing-library/react-native';

import { advanceTime, setNetworkConnected } from '../../testing/device';
import { createErrorBody, createReview, createRound } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { getButtonNames, MIXED_RESULTS, renderResults } from '../../testing/resultsScreens';

test('the tag reads "Live" once the stream delivers', async () => {
  const { api } = await renderResults();

  api.streams.sendProgress(createRound());

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the tag gives the polling interval when the stream fails', async () => {
  await renderResults({ configureApi: (api) => (api.streams.status = 500) });

  expect(screen.getByText('Every 15 s')).toBeOnTheScreen();
});

test('the tag reads "Closed" for a closed round', async () => {
  await renderResults({
    review: createReview({ currentRound: createRound({ status: 'closed' }) }),
  });

  expect(screen.getByLabelText('Round closed')).toHaveTextContent(/Closed/);
});

test('the tag reads "Offline" without a network', async () => {
  const { api } = await renderResults();

  await setNetworkConnected(api, false);

  expect(screen.getByLabelText('Offline, showing saved results')).toHaveTextContent('Offline');
});

test('streamed results appear on the matrix', async () => {
  const { api } = await renderResults();

  api.streams.sendResults(MIXED_RESULTS);
  await advanceTime();

  expect(getButtonNames(/^Dot/)).toHaveLength(2);
});

test('a member who loses access no longer sees the figures', async () => {
  const { api } = await renderResults({ results: MIXED_RESULTS });

  api.onGet('/reviews/review-1').reply(404, createErrorBody('not_found', 'Not found'));
  api.streams.endAll();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(getButtonNames(/Budget overrun/)).toEqual([]);
});

test('a second export is ignored while the first is being prepared', async () => {
  const { api, services } = await renderResults();
  api.onGet(/\.(pdf|csv)$/).reply(200, new ArrayBuffer(1));
  const releaseReply = api.holdNextReply('GET /rounds/round-1/report.pdf');
  await pressButton('Share');

  await pressButton('PDF report');
  await pressButton('CSV');
  releaseReply();
  await advanceTime();

  expect(services.shareFile.mock.calls).toMatchObject([
    [{ name: 'Q3-Project-round-1-report.pdf' }],
  ]);
});

test('an export that fails says why', async () => {
  const { api } = await renderResults();
  await pressButton('Share');
  await setNetworkConnected(api, false);

  await pressButton('Image');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});
