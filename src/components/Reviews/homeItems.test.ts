import { buildHomeItems } from './homeItems';
import type { Invitation } from '../../api/types';
import { createInvitation, createReviewSummary } from '../../testing/factories';

function listKeys(invitations: Invitation[], searchText: string) {
  const reviews = [
    createReviewSummary({ id: 'active', title: 'Warehouse move' }),
    createReviewSummary({ id: 'archived', title: 'Ransomware', type: 'topic', status: 'archived' }),
  ];
  return buildHomeItems(reviews, invitations, searchText).map(({ key }) => key);
}

test('invitations come first and archived reviews last, each under a heading', () => {
  expect(listKeys([createInvitation()], '')).toEqual([
    'Invitations',
    'invitation-1',
    'Your reviews',
    'active',
    'Archived',
    'archived',
  ]);
});

test('without invitations, the active reviews have no heading', () => {
  expect(listKeys([], '')).toEqual(['active', 'Archived', 'archived']);
});

test.each([
  ['title', 'MOVE ware', ['active']],
  ['type', 'topic', ['Archived', 'archived']],
  ['invitation', 'board', ['Invitations', 'invitation-1']],
])('search matches the %s', (_name, searchText, expectedKeys) => {
  expect(listKeys([createInvitation()], searchText)).toEqual(expectedKeys);
});
