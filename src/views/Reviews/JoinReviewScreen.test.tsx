import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../testing/device';
import { createErrorBody } from '../../testing/factories';
import { fillInput, openLink, pressButton } from '../../testing/interactions';
import { renderApp, renderReviewScreen } from '../../testing/renderApp';

async function renderJoinReview(text: string) {
  const { api } = await renderApp({ initialRoute: 'JoinReview' });
  api.onPost('/reviews/join').reply(404, createErrorBody('not_found', 'No review found'));
  await fillInput('Join code', text);
  return api;
}

test('the keyboard’s Go key sends the normalised code', async () => {
  const api = await renderJoinReview('k7m-2qx');

  fireEvent(screen.getByLabelText('Join code'), 'submitEditing');
  await advanceTime();

  expect(api.getBodies('POST /reviews/join')).toEqual([{ code: 'K7M2QX' }]);
});

test('an incomplete code is not sent', async () => {
  const api = await renderJoinReview('K7M');

  await pressButton('Join');

  expect(screen.getByText('Enter all 6 characters of the code.')).toBeOnTheScreen();
  expect(api.getRequests('POST /reviews/join')).toEqual([]);
});

test('"No review found" goes when the code is edited', async () => {
  await renderJoinReview('K7M2QX');
  await pressButton('Join');
  expect(screen.getByText('No review found')).toBeOnTheScreen();

  await fillInput('Join code', 'K7M2Q');

  expect(screen.queryByText('No review found')).toBeNull();
});

test('pasted text without a code says so', async () => {
  await renderJoinReview('See you on Friday');

  expect(screen.getByText('We found no join code in that text.')).toBeOnTheScreen();
});

test('a join link replaces what was typed', async () => {
  await renderJoinReview('ABC');

  await openLink('riskdeck://join/K7M2QX');

  expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M2QX');
});

test('after joining by a link, Back leads to Home and not to the screen that was open', async () => {
  const { api, server } = await renderReviewScreen('Invite');
  api.onPost('/reviews/join').reply(200, server.review);
  await openLink('riskdeck://join/K7M2QX');
  await pressButton('Join');
  await screen.findByRole('heading', { name: 'Q3 Project' });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New review' })).toBeOnTheScreen();
});

test('joining by a link asks before discarding a form that was open', async () => {
  const { api, server } = await renderReviewScreen('EditReview');
  api.onPost('/reviews/join').reply(200, server.review);
  await fillInput('Title', 'Q4 Project');
  await openLink('riskdeck://join/K7M2QX');

  await pressButton('Join');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
