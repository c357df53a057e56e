import { screen } from '@testing-library/react-native';

import type { Member } from '../../api/types';
import { advanceTime, setNetworkConnected } from '../../testing/device';
import { createCurrentMember, createReview } from '../../testing/factories';
import { chooseMenuItem, fillInput, listMenuItems, pressButton } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';
import { createInvitedMember, createParticipantReview } from '../../testing/reviewFactories';

const FIELD_LABEL = 'Invite by email';
const INVITE_ROUTE = 'POST /reviews/review-1/invites';

function createReviewWith(members: Member[]) {
  return createReview({ members: [createCurrentMember(), ...members] });
}

/** The server answers any invite with mei@example.com as invited. */
async function renderInvite(members: Member[] = []) {
  const { api } = await renderReviewScreen('Invite', { review: createReviewWith(members) });
  api.onPost('/reviews/review-1/invites').reply(200, createReviewWith([createInvitedMember()]));
  return api;
}

async function sendInvites(text: string) {
  await fillInput(FIELD_LABEL, text);
  await pressButton('Send');
}

test('a sent address moves from the field to the list', async () => {
  await renderInvite();

  await sendInvites('mei@example.com');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText('mei@example.com')).toBeOnTheScreen();
});

test('only the invalid entries stay in the field', async () => {
  const api = await renderInvite();

  await sendInvites('tom@example; mei@example.com; omar');

  expect(api.getBodies(INVITE_ROUTE)).toEqual([{ emails: ['mei@example.com'] }]);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('tom@example, omar');
});

test('the notice counts the addresses that had already joined', async () => {
  await renderInvite();

  await sendInvites('mei@example.com, alex@example.com');

  expect(screen.getByText('1 person invited. 1 person has already joined.')).toBeOnTheScreen();
});

test('an empty field asks for an address', async () => {
  const api = await renderInvite();

  await sendInvites('');

  expect(screen.getByText('Enter an email address, such as name@company.com.')).toBeOnTheScreen();
  expect(api.getRequests(INVITE_ROUTE)).toEqual([]);
});

test('a failed request says why and keeps the text', async () => {
  await setNetworkConnected(await renderInvite(), false);

  await sendInvites('mei@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('mei@example.com');
});

test('text typed during the request is kept', async () => {
  const releaseReply = (await renderInvite()).holdNextReply(INVITE_ROUTE);
  await sendInvites('mei@example.com');

  await fillInput(FIELD_LABEL, 'omar@');
  releaseReply();
  await advanceTime();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('omar@');
});

test('Done asks before discarding an unsent address', async () => {
  await renderInvite();
  await fillInput(FIELD_LABEL, 'mei@example.com');

  await pressButton('Done');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Retry sends a failed invite again', async () => {
  const api = await renderInvite([createInvitedMember({ inviteEmailStatus: 'failed' })]);

  await pressButton(/Retry/);

  expect(api.getBodies(INVITE_ROUTE)).toEqual([{ emails: ['mei@example.com'] }]);
  expect(screen.getByText('Sent today')).toBeOnTheScreen();
});

test('a withdrawn invitation leaves the list', async () => {
  const api = await renderInvite([createInvitedMember()]);
  api.onDelete('/reviews/review-1/members/member-3').reply(200, createReview());

  await chooseMenuItem('Options for mei@example.com', 'Withdraw invitation');
  await pressButton('Withdraw');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
  expect(screen.queryByText('mei@example.com')).toBeNull();
});

test('a participant can resend their invitation but not withdraw it', async () => {
  const review = createParticipantReview({ members: [createInvitedMember()] });

  await renderReviewScreen('Invite', { review });

  expect(await listMenuItems('Options for mei@example.com')).toEqual(['Send again']);
});
