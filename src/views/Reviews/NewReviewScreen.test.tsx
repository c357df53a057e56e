import { screen } from '@testing-library/react-native';

import { advanceTime, setNetworkConnected } from '../../testing/device';
import { createLibrary } from '../../testing/factories';
import { fillInput, pressButton, pressControl } from '../../testing/interactions';
import { MockApi } from '../../testing/mockApi';
import { mockReview } from '../../testing/mockReview';
import { renderApp } from '../../testing/renderApp';

function createApi() {
  const api = new MockApi();
  api.onPost('/reviews').reply(201, mockReview(api).review);
  api
    .onGet('/libraries')
    .reply(200, [
      createLibrary(),
      createLibrary({ id: 'empty', name: 'Unfinished', riskCount: 0 }),
      createLibrary({ id: 'projects', name: 'Projects', builtIn: true, builtInKey: 'projects' }),
      createLibrary({ id: 'cyber', name: 'Cyber', builtIn: true, builtInKey: 'cybersecurity' }),
    ]);
  return api;
}

async function renderNewReview(title: string, api = createApi()) {
  await renderApp({ api, initialRoute: 'NewReview' });
  await fillInput('Title', title);
  return api;
}

async function pickLibrary(name: RegExp) {
  await pressButton(/^Library/);
  await pressControl('radio', name);
}

test('what was entered before opening the library picker is saved with its choice', async () => {
  const api = await renderNewReview('  Ransomware ');
  await pressControl('radio', 'Topic');
  await pressControl('radio', 'Quarterly');
  await fillInput('Description (optional)', 'Think of suppliers.');
  await pickLibrary(/^Our risks/);

  await pressButton('Save');

  expect(api.getBodies('POST /reviews')).toEqual([
    {
      title: 'Ransomware',
      type: 'topic',
      cadence: 'quarterly',
      description: 'Think of suppliers.',
      libraryId: 'library-1',
    },
  ]);
});

test('the preselected library follows the type', async () => {
  await renderNewReview('');

  await pressControl('radio', 'Topic');

  expect(screen.getByRole('button', { name: /^Library: Cyber/ })).toBeOnTheScreen();
});

test('Save leads to Invite, and Back from there to the new review', async () => {
  await renderNewReview('Q3 Project');

  await pressButton('Save');
  expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Q3 Project' })).toBeOnTheScreen();
});

test.each([
  ['blank', '  ', 'Give the review a title.'],
  ['too long', 'x'.repeat(81), 'Use at most 80 characters. This has 81.'],
])('a title that is %s is refused beside the field', async (_name, title, expectedMessage) => {
  const api = await renderNewReview(title);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('POST /reviews')).toEqual([]);
});

test('a picked library that has since been emptied is refused beside the field', async () => {
  const api = createApi();
  await renderApp({ api, initialRoute: 'NewReview', params: { libraryId: 'empty' } });
  await fillInput('Title', 'Q3 Project');

  await pressButton('Save');

  expect(screen.getByText('Add a risk to this library, or choose another.')).toBeOnTheScreen();
  expect(api.getRequests('POST /reviews')).toEqual([]);
});

test('Save waits for libraries that are still loading', async () => {
  const api = createApi();
  const releaseReply = api.holdNextReply('GET /libraries');
  await renderNewReview('Q3 Project', api);

  await pressButton('Save');
  releaseReply();
  await advanceTime();

  expect(api.getBodies('POST /reviews')).toMatchObject([{ libraryId: 'projects' }]);
});

test('Save loads the libraries again if that failed', async () => {
  const api = createApi();
  api.failNextRequest('GET /libraries', 500);
  await renderNewReview('Q3 Project', api);

  await pressButton('Save');

  expect(api.getBodies('POST /reviews')).toMatchObject([{ libraryId: 'projects' }]);
});

test('a failed save says why and keeps the title', async () => {
  const api = await renderNewReview('Q3 Project');
  await setNetworkConnected(api, false);

  await pressButton('Save');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Q3 Project');
});

test('Cancel asks before discarding a title', async () => {
  await renderNewReview('Q3 Project');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
