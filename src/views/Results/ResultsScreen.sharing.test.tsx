import { screen } from '@testing-library/react-native';

import { advanceTime, setNetworkConnected } from '../../testing/device';
import { pressButton, pressControl } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

const REPORT_ROUTE = 'GET /rounds/round-1/report.pdf';

async function openShareSheet() {
  const view = await renderReviewScreen('Results');
  view.api.onGet(/\.(png|pdf|csv)$/).reply(200, Uint8Array.of(137, 80).buffer);
  await pressButton('Share');
  return view;
}

test('the downloaded file goes to the phone’s share sheet', async () => {
  const { services } = await openShareSheet();

  await pressButton('Image');

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'Q3-Project-round-1-matrix.png',
    mimeType: 'image/png',
    bytes: Uint8Array.of(137, 80),
  });
});

test('choosing another format replaces the one being prepared', async () => {
  const { api, services } = await openShareSheet();
  const releaseReport = api.holdNextReply(REPORT_ROUTE);
  const releaseRegister = api.holdNextReply('GET /rounds/round-1/register.csv');

  await pressButton('PDF report');
  await pressButton('CSV');
  releaseReport();
  releaseRegister();
  await advanceTime();

  expect(services.shareFile.mock.calls).toMatchObject([
    [{ name: 'Q3-Project-round-1-register.csv' }],
  ]);
});

test('closing the sheet cancels the file being prepared', async () => {
  const { api, services } = await openShareSheet();
  const releaseReport = api.holdNextReply(REPORT_ROUTE);
  await pressButton('PDF report');

  await pressButton('Close');
  releaseReport();
  await advanceTime();

  expect(services.shareFile).not.toHaveBeenCalled();
});

test('a failed download says why', async () => {
  const { api } = await openShareSheet();
  await setNetworkConnected(api, false);

  await pressButton('Image');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

test('a file that the phone cannot share is reported', async () => {
  const { services } = await openShareSheet();
  services.shareFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Image');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a sent email is confirmed after switching to Mine', async () => {
  const { api } = await renderReviewScreen('Results');
  api.onPost('/rounds/round-1/email').reply(204);
  const releaseReply = api.holdNextReply('POST /rounds/round-1/email');
  await pressButton('Email me this matrix');

  await pressControl('tab', 'Mine');
  releaseReply();

  expect(await screen.findByText('Matrix sent to alex@example.com')).toBeOnTheScreen();
});
