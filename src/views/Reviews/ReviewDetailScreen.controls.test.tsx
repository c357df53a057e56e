import { screen } from '@testing-library/react-native';

import type { Review } from '../../api/types';
import { setNetworkConnected } from '../../testing/device';
import {
  createCurrentMember,
  createMember,
  createReview,
  createRound,
} from '../../testing/factories';
import {
  chooseMenuItem,
  listMenuItems,
  pressAndroidBack,
  pressButton,
  testOnAndroid,
} from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';
import { createInvitedMember, createParticipantReview } from '../../testing/reviewFactories';

const ROUND_CONTROL_PATTERN = /^(Close round|Reopen round|Start next round|Remind)/;

/** The user's review, which Priya Nair has joined. */
function createOwnedReview(overrides: Partial<Review> = {}) {
  return createReview({ members: [createCurrentMember(), createMember()], ...overrides });
}

const CLOSED_REVIEW = createOwnedReview({ currentRound: createRound({ status: 'closed' }) });
const ARCHIVED_REVIEW: Review = { ...CLOSED_REVIEW, status: 'archived' };

function renderReview(review = createOwnedReview()) {
  return renderReviewScreen('ReviewDetail', { review });
}

test.each([
  ['an open round', createOwnedReview(), ['Remind 1', 'Close round', 'Start next round']],
  ['a closed round', CLOSED_REVIEW, ['Reopen round', 'Start next round']],
  ['no cadence', createOwnedReview({ cadence: 'none' }), ['Remind 1', 'Close round']],
  ['an archived review', ARCHIVED_REVIEW, []],
  ['a participant', createParticipantReview(), []],
])('the round’s controls for %s', async (_name, review, expectedLabels) => {
  await renderReview(review);

  const buttons = screen.queryAllByRole('button', { name: ROUND_CONTROL_PATTERN });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each([
  ['the owner', createOwnedReview(), ['Edit review', 'Reset join code', 'Archive review']],
  ['the owner of an archived review', ARCHIVED_REVIEW, []],
  ['a participant', createParticipantReview(), ['Leave review']],
])('the menu items for %s', async (_name, review, expectedLabels) => {
  await renderReview(review);

  expect(await listMenuItems('Review options')).toEqual(['Actions', 'Risks', ...expectedLabels]);
});

test('an open round with a submission can be reopened from the menu', async () => {
  const currentRound = createRound({ submittedCount: 1, memberCount: 2 });
  const { api } = await renderReview(createOwnedReview({ currentRound }));
  api.onPost('/rounds/round-1/reopen').reply(200, currentRound);

  await chooseMenuItem('Review options', 'Reopen round');
  await pressButton('Reopen round');

  expect(screen.getByText('Everyone can change their answers again.')).toBeOnTheScreen();
});

test('cancelling a confirmation sends nothing', async () => {
  const { api } = await renderReview();
  await pressButton('Close round');

  await pressButton('Cancel');

  expect(api.history.post).toHaveLength(0);
});

test('a round that could not be closed stays open, with the reason', async () => {
  const { api } = await renderReview();
  await setNetworkConnected(api, false);

  await pressButton('Close round');
  await pressButton('Close round');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a spinner replaces the menu while its request is pending', async () => {
  const { api } = await renderReview();
  api.holdNextReply('POST /reviews/review-1/archive');

  await chooseMenuItem('Review options', 'Archive review');
  await pressButton('Archive');

  expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review options' })).toBeNull();
});

test('"Remind" counts only the participants who joined and have not submitted', async () => {
  const submitter = createMember({ id: 'member-4', status: 'submitted' });
  const members = [createCurrentMember(), createMember(), createInvitedMember(), submitter];

  await renderReview(createReview({ members }));

  expect(screen.getByRole('button', { name: 'Remind 1' })).toBeOnTheScreen();
});

test('"Remind" is not offered again on the same day', async () => {
  const currentRound = createRound({ remindedAt: new Date().toISOString() });

  await renderReview(createOwnedReview({ currentRound }));

  expect(screen.getByText('Reminded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind/ })).toBeNull();
});

test('the removal dialog names the address and says that the member can rejoin', async () => {
  await renderReview();

  await chooseMenuItem('Options for Priya Nair', 'Remove from review');

  expect(screen.getByText(/^priya@example.com loses access/)).toHaveTextContent(
    /They can rejoin until you reset the join code\.$/,
  );
});

test('a member who is removed while a past round is selected leaves its list', async () => {
  const rounds = [createRound({ status: 'closed' }), createRound({ id: 'round-2', number: 2 })];
  const { api, server } = await renderReview(createOwnedReview({ rounds }));
  await pressButton('Previous round');
  await chooseMenuItem('Options for Priya Nair', 'Remove from review');
  server.review = createReview({ rounds });
  api.onDelete('/reviews/review-1/members/member-2').reply(200, server.review);

  await pressButton('Remove');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
});

test('a participant has no menu for other members', async () => {
  await renderReview(createParticipantReview());

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
});

testOnAndroid('Back closes the menu before the screen', async () => {
  await renderReview();
  await pressButton('Review options');

  await pressAndroidBack();

  expect(screen.queryByRole('menuitem')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Q3 Project' })).toBeOnTheScreen();
});

testOnAndroid('Back cancels a confirmation before the screen', async () => {
  await renderReview();
  await pressButton('Close round');

  await pressAndroidBack();

  expect(screen.queryByText('Close round 1?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Q3 Project' })).toBeOnTheScreen();
});
