import { screen } from '@testing-library/react-native';

import { createErrorBody, createImportPreview } from '../../testing/factories';
import { fillInput, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function previewPastedList(status: number, body: object) {
  const { api } = await renderApp({ initialRoute: 'LibraryEditor', params: {} });
  api.onPost('/libraries/import').reply(status, body);
  await pressButton('Import');
  await fillInput('Or paste rows or a list', 'Budget overrun');
  await pressButton('Preview');
  return api;
}

test('confirmed risks join the draft without being saved', async () => {
  const api = await previewPastedList(200, createImportPreview());

  await pressButton('Add 1 risk');

  expect(screen.getByRole('heading', { name: '1 risk' })).toBeVisible();
  expect(api.getRequests('POST /libraries')).toEqual([]);
});

test('the preview shows the warnings', async () => {
  await previewPastedList(200, createImportPreview({ warnings: ['Row 4: skipped'] }));

  expect(screen.getByText('Row 4: skipped')).toBeOnTheScreen();
});

test('going back from the preview keeps the pasted text', async () => {
  await previewPastedList(200, createImportPreview());

  await pressButton('Back');

  expect(screen.getByLabelText('Or paste rows or a list')).toHaveDisplayValue('Budget overrun');
});

test('a refusal names its cause', async () => {
  await previewPastedList(422, createErrorBody('invalid_input', 'This is not a table'));

  expect(screen.getByText('This is not a table')).toBeVisible();
});

test('an oversized file is refused before it is uploaded', async () => {
  const { api, services } = await renderApp({ initialRoute: 'ImportRisks' });
  services.pickFile.mockResolvedValue({
    name: 'register.xlsx',
    byteCount: 6_000_000,
    formDataPart: new Blob(),
  });

  await pressButton('Choose a file');

  expect(screen.getByText('This file is larger than 5 MB.')).toBeVisible();
  expect(api.getRequests('POST /libraries/import')).toEqual([]);
});
