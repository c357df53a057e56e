import { createApiClient } from './client';
import { downloadExport } from './exports';
import { createErrorBody, createRound } from '../testing/factories';
import { MockApi } from '../testing/mockApi';

function downloadReport(api: MockApi, reviewTitle: string) {
  return downloadExport(createApiClient(api.serverOptions), {
    reviewTitle,
    round: createRound(),
    format: 'pdf',
  });
}

test.each([
  ['Q3 Project', 'Q3-Project-round-1-report.pdf'],
  ['../R&D: 50% #1?', 'R-D-50-1-round-1-report.pdf'],
  ['取締役会 Überblick', '取締役会-Überblick-round-1-report.pdf'],
  ['⚠️🔥', 'round-1-report.pdf'],
  ['险'.repeat(80), `${'险'.repeat(50)}-round-1-report.pdf`],
])('the review "%s" gives a safe file name', async (reviewTitle, expectedName) => {
  const api = new MockApi();
  api.onGet('/rounds/round-1/report.pdf').reply(200, new ArrayBuffer(1));
  expect((await downloadReport(api, reviewTitle)).name).toBe(expectedName);
});

test("a refused download gives the server's message", async () => {
  const api = new MockApi();
  const body = Uint8Array.from(
    Buffer.from(JSON.stringify(createErrorBody('not_found', 'Not found'))),
  );
  api
    .onGet('/rounds/round-1/report.pdf')
    .reply(404, body.buffer, { 'content-type': 'application/json' });
  await expect(downloadReport(api, 'Q3')).rejects.toThrow('Not found');
});
