import { buildInvitationItems, buildJoinedItems } from './memberItems';
import { createMember } from '../../testing/factories';

test('the user comes first, then the members who have yet to submit', () => {
  const items = buildJoinedItems([
    createMember({ id: 'submitted', status: 'submitted' }),
    createMember({ id: 'joined' }),
    createMember({ id: 'user', status: 'submitted', isCurrentUser: true }),
    createMember({ id: 'invited', status: 'invited' }),
  ]);

  expect(items.map(({ id }) => id)).toEqual(['user', 'joined', 'submitted']);
});

test('an invitation whose email failed comes first', () => {
  const items = buildInvitationItems([
    createMember({ id: 'sent', inviteEmailStatus: 'sent' }),
    createMember({ id: 'failed', inviteEmailStatus: 'failed' }),
  ]);

  expect(items.map(({ id }) => id)).toEqual(['failed', 'sent']);
});

test('the invitations without a visible address become one last item', () => {
  const hiddenMember = createMember({ email: null });

  expect(buildInvitationItems([hiddenMember, createMember(), hiddenMember])).toMatchObject([
    { type: 'invitation', email: 'priya@example.com' },
    { type: 'otherInvitations', count: 2 },
  ]);
});
