import type { Page } from '@playwright/test';

import {
  answerDialog,
  chooseMenuItem,
  createLibrary,
  createTeam,
  createUser,
  dragByTouch,
  expect,
  readData,
  tapButton,
  test,
  type TestUser,
} from './support';
import { addLibraryRisk, chooseImportSample, openLibraries } from './support/libraryScreens';

/** The user's own libraries come first in the list. */
async function getFirstLibrary(user: TestUser) {
  const [summary] = await readData(user.api.GET('/libraries'));
  const options = { params: { path: { library_id: summary!.id } } };
  return readData(user.api.GET('/libraries/{library_id}', options));
}

test('acceptance check 10: a custom library with a deleted risk makes a deck of 2', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'New review');
  await page.getByRole('textbox', { name: 'Title' }).fill('Move review');
  await tapButton(page, /^Library/);
  await tapButton(page, 'Create library');
  await page.getByRole('textbox', { name: 'Name' }).fill('Warehouse move');
  for (const title of ['Stock is lost', 'Leases overlap', 'The permit is late']) {
    await addLibraryRisk(page, title);
  }
  await chooseMenuItem(page, 'Options for Leases overlap', 'Delete');
  await answerDialog(page, 'Delete risk');
  await tapButton(page, 'Save');

  await page.getByRole('radio', { name: /^Warehouse move/ }).tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Move review');
  await tapButton(page, 'Save');
  await tapButton(page, 'Start swiping');

  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
});

test('acceptance check 12: a library in use is not deleted', async ({ openApp }) => {
  const { owner } = await createTeam({ memberCount: 1 });
  const page = await openApp(owner);
  await openLibraries(page);
  await tapButton(page, /^Team risks/);

  await tapButton(page, 'Delete library');
  await answerDialog(page, 'Delete library');

  await expect(page.getByText('Library in use')).toBeVisible();
  expect(await getFirstLibrary(owner)).toMatchObject({ name: 'Team risks', riskCount: 3 });
});

test('a deleted library leaves the list', async ({ openApp }) => {
  const user = await createUser();
  await createLibrary(user);
  const page = await openApp(user);
  await openLibraries(page);
  await tapButton(page, /^Team risks/);

  await tapButton(page, 'Delete library');
  await answerDialog(page, 'Delete library');

  await expect(page.getByText('No libraries of your own yet')).toBeVisible();
});

test('dragging a handle reorders the risks', async ({ openApp }) => {
  const user = await createUser();
  await createLibrary(user);
  const page = await openApp(user);
  await openLibraries(page);
  await tapButton(page, /^Team risks/);
  const firstHandle = page.getByTestId('drag-handle').first();
  const lastMenu = page.getByRole('button', { name: /^Options for/ }).last();

  // The grid ignores a drag that starts before it has measured its rows.
  await expect(async () => {
    await dragByTouch(firstHandle, { deltaY: 180, pressDurationMs: 300 });
    await expect(lastMenu).toHaveAccessibleName(/Budget overrun/, { timeout: 2000 });
  }).toPass({ timeout: 15_000 });
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await getFirstLibrary(user)).risks.map(({ title }) => title))
    .toEqual(['Key person leaves', 'Supplier fails', 'Budget overrun']);
});

test('a duplicated built-in library is saved as an editable one', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await openLibraries(page);
  await tapButton(page, /^Startup/);

  await tapButton(page, 'Duplicate built-in');
  await tapButton(page, 'Save');

  await expect
    .poll(() => getFirstLibrary(user))
    .toMatchObject({ name: 'Startup (copy)', builtIn: false, riskCount: 30 });
});

test.describe('import', () => {
  async function openImport(page: Page) {
    await openLibraries(page);
    await tapButton(page, 'Create library');
    await page.getByRole('textbox', { name: 'Name' }).fill('Register');
    await tapButton(page, 'Import');
  }

  test('a workbook is saved with the columns that the user chose', async ({ openApp }) => {
    const user = await createUser();
    const page = await openApp(user);
    await openImport(page);
    await chooseImportSample(page, 'second-sheet-merged-cells.xlsx');

    await tapButton(page, /^Category:/);
    await page.getByRole('radio', { name: 'None' }).tap();
    await page.getByRole('button', { name: 'Category: None' }).waitFor();
    await tapButton(page, 'Add 3 risks');
    await tapButton(page, 'Save');

    await expect
      .poll(async () => (await getFirstLibrary(user)).risks.map(({ category }) => category))
      .toEqual(['', '', '']);
  });

  test('a pasted list gives one risk for each line', async ({ openApp }) => {
    const page = await openApp(await createUser());
    await openImport(page);

    await page.getByRole('textbox', { name: /paste/ }).fill('- Fire, flood or storm\n- Fraud');
    await tapButton(page, 'Preview');

    await expect(page.getByText('2 risks found')).toBeVisible();
    await expect(page.getByText('Fire, flood or storm', { exact: true })).toBeVisible();
  });
});
