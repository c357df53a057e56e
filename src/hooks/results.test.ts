import { useShareExport } from './results';
import { createRound } from '../testing/factories';
import { renderHookWithProviders } from '../testing/renderHookWithProviders';

test('Share hands the downloaded file to the share sheet', async () => {
  const { api, services, runAction } = await renderHookWithProviders(useShareExport);
  api.onGet('/rounds/round-1/matrix.png').reply(200, Uint8Array.of(137, 80).buffer);

  await runAction(({ mutate }) =>
    mutate({ reviewTitle: 'Q3', round: createRound(), format: 'png' }),
  );

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'Q3-round-1-matrix.png',
    mimeType: 'image/png',
    bytes: Uint8Array.of(137, 80),
  });
});
