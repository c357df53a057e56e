import { screen } from '@testing-library/react-native';

import { createDeck, createLibrary } from '../../testing/factories';
import {
  chooseMenuItem,
  fillInput,
  pressAndroidBack,
  pressButton,
  pressControl,
  testOnAndroid,
} from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { renderApp } from '../../testing/renderApp';

const BUILT_IN_LIBRARY = createLibrary({
  id: 'projects',
  name: 'Projects',
  builtIn: true,
  builtInKey: 'projects',
  risks: createDeck(4),
});

async function renderEditor() {
  const api = new MockApi();
  api.onGet('/libraries').reply(200, [createLibrary(), BUILT_IN_LIBRARY]);
  api.onGet('/libraries/projects').reply(200, BUILT_IN_LIBRARY);
  api.onGet('/libraries/library-1').reply(200, createLibrary());
  api.onPut('/libraries/library-1').reply(200, createLibrary());
  await renderApp({ api, initialRoute: 'LibraryEditor', params: { libraryId: 'library-1' } });
  return api;
}

async function saveAndGetTitles(api: MockApi) {
  await pressButton('Save');
  const [{ risks }] = api.getBodies('PUT /libraries/library-1');
  return risks.map(({ title }: { title: string }) => title);
}

test.each([
  ['Move up', ['Key person leaves', 'Budget overrun', 'Supplier fails']],
  ['Move down', ['Budget overrun', 'Supplier fails', 'Key person leaves']],
])('"%s" reorders without a drag', async (menuItem, expectedTitles) => {
  const api = await renderEditor();

  await chooseMenuItem('Options for Key person leaves', menuItem);

  expect(await saveAndGetTitles(api)).toEqual(expectedTitles);
});

test('an edited risk keeps its position', async () => {
  const api = await renderEditor();

  await pressButton(/^Key person leaves/);
  await fillInput('Title', 'The architect leaves');
  await pressButton('Done');

  expect(await saveAndGetTitles(api)).toEqual([
    'Budget overrun',
    'The architect leaves',
    'Supplier fails',
  ]);
});

test('a duplicate title is refused in the risk form', async () => {
  await renderEditor();

  await pressButton('Add risk');
  await fillInput('Title', ' budget OVERRUN ');
  await pressButton('Add');

  expect(screen.getByText('This library already has a risk with this title.')).toBeVisible();
});

test('"Duplicate built-in" adds only the risks that the library lacks', async () => {
  const api = await renderEditor();

  await pressButton('Duplicate built-in');
  await pressControl('radio', /^Projects/);

  expect(await saveAndGetTitles(api)).toEqual([
    'Budget overrun',
    'Key person leaves',
    'Supplier fails',
    'Risk 4',
  ]);
});

test('a failed save keeps the edits', async () => {
  const api = await renderEditor();
  await fillInput('Name', 'Warehouse move');
  api.isReachable = false;

  await pressButton('Save');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warehouse move');
});

test('leaving after a reorder asks first', async () => {
  await renderEditor();
  await chooseMenuItem('Options for Key person leaves', 'Move up');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

testOnAndroid('Back closes a sheet before its screen', async () => {
  await renderEditor();
  await pressButton('Duplicate built-in');

  await pressAndroidBack();

  expect(screen.queryByText('Copy the risks of')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Edit library' })).toBeVisible();
});

testOnAndroid('Back closes a menu before its screen', async () => {
  await renderEditor();
  await pressButton('Options for Key person leaves');

  await pressAndroidBack();

  expect(screen.queryByText('Move up')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Edit library' })).toBeVisible();
});
