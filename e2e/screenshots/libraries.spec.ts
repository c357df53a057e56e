import {
  answerDialog,
  captureLoadingAndError,
  captureScreen,
  createLibrary,
  createTeam,
  createUser,
  expect,
  goOffline,
  tapButton,
  test,
} from '../support';
import { chooseImportSample, openLibraries } from '../support/libraryScreens';

const WAREHOUSE_RISKS = [
  { title: 'Stock is lost in transit', category: 'Operations' },
  { title: 'The new site is not ready on time', category: 'Schedule' },
  { title: 'Staff decline to relocate', category: 'People' },
  { title: 'Scanners fail on the new network', category: 'Technology' },
  { title: 'Two leases overlap', category: 'Finance' },
  { title: 'Orders ship late in move week', category: 'Customers' },
  { title: 'The fire permit is delayed', category: 'Compliance' },
];

test('built-in libraries', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openLibraries(page);
  await expect(page.getByRole('button', { name: /^Projects/ })).toBeVisible();
  await captureScreen(page, 'libraries-none-own');

  const restoreRoute = await captureLoadingAndError(page, 'library', {
    apiRoute: 'GET /libraries/{library_id}',
    openScreen: () => tapButton(page, /^Cybersecurity/),
  });

  restoreRoute();
  await tapButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Duplicate built-in' })).toBeVisible();
  await captureScreen(page, 'library-built-in');

  await tapButton(page, 'Back');
  await goOffline(page);
  await tapButton(page, /^Pandemic/);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'library-offline');
});

test('library picker', async ({ openApp }) => {
  const user = await createUser();
  await createLibrary(user, WAREHOUSE_RISKS, 'Warehouse move');
  const page = await openApp(user);
  await tapButton(page, 'New review');
  await tapButton(page, /^Library/);
  await captureScreen(page, 'library-picker');

  await tapButton(page, 'Search libraries');
  await page.getByRole('textbox', { name: 'Search libraries' }).fill('aviation');
  await captureScreen(page, 'library-picker-no-match');
});

test('library editor', async ({ openApp }) => {
  const owner = await createUser();
  const library = await createLibrary(owner, WAREHOUSE_RISKS, 'Warehouse move');
  await createTeam({ owner, libraryId: library.id, memberCount: 1 });
  const page = await openApp(owner);
  await openLibraries(page);
  await tapButton(page, /^Warehouse move/);
  await expect(page.getByText('Two leases overlap')).toBeVisible();
  await captureScreen(page, 'library-editor');

  await tapButton(page, /^Staff decline/);
  await captureScreen(page, 'library-risk-editor');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Delete library');
  await answerDialog(page, 'Delete library');
  await expect(page.getByText('Library in use')).toBeVisible();
  await captureScreen(page, 'library-in-use');
});

test('library editor with 1,000 of the longest risks', async ({ openApp }) => {
  const user = await createUser();
  const risks = Array.from({ length: 1000 }, (_, index) => ({
    title: `${index + 1}`.padEnd(120, ' A supplier misses an agreed delivery date'),
    category: 'Suppliers'.padEnd(60, ' and subcontractors'),
  }));
  await createLibrary(user, risks, 'Register'.padEnd(80, ' of the northern division'));
  const page = await openApp(user);
  await openLibraries(page);
  await tapButton(page, /^Register/);
  await expect(page.getByText('Risks 1–50')).toBeVisible();
  await captureScreen(page, 'library-editor-largest');
});

test('new library and import', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openLibraries(page);
  await tapButton(page, 'Create library');
  await captureScreen(page, 'library-editor-empty');

  await tapButton(page, 'Import');
  await captureScreen(page, 'import-source');

  await chooseImportSample(page, 'description-only-long-duplicate.csv');
  await expect(page.getByText('2 risks found')).toBeVisible();
  await captureScreen(page, 'import-warnings');

  await tapButton(page, 'Back');
  await chooseImportSample(page, 'second-sheet-merged-cells.xlsx');
  await expect(page.getByText('3 risks found')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await tapButton(page, /^Title:/);
  await captureScreen(page, 'import-column-sheet');
});
