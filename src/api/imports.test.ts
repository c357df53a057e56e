import { createApiClient } from './client';
import { previewImport } from './imports';
import { createImportPreview } from '../testing/factories';
import { MockApi } from '../testing/mockApi';

test('only the chosen indexes are sent, zero included', async () => {
  const api = new MockApi();
  api.onPost('/libraries/import').reply(200, createImportPreview());

  await previewImport(createApiClient(api.serverOptions), {
    source: { text: 'Flood' },
    layout: { sheetIndex: 0, headerRowIndex: -1, titleColumnIndex: undefined },
  });

  expect([...api.history[0]?.data]).toEqual([
    ['text', 'Flood'],
    ['sheetIndex', '0'],
    ['headerRowIndex', '-1'],
  ]);
});

test('an oversized file is refused before any upload', async () => {
  const api = new MockApi();
  const file = { name: 'register.xlsx', byteCount: 6_000_000, formDataPart: new Blob() };

  const preview = previewImport(createApiClient(api.serverOptions), { source: { file } });

  await expect(preview).rejects.toThrow('This file is larger than 5 MB.');
  expect(api.getRoutes()).toEqual([]);
});
