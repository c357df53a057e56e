import {
  getCloseConfirmation,
  getLeaveConfirmation,
  getNextRoundConfirmation,
  getRemovalConfirmation,
} from './confirmations';
import { createMember, createReview, createRound } from '../../testing/factories';

test.each([
  [3, 'Its results become final, without the 2 members who have not submitted.'],
  [4, 'Its results become final, without the 1 member who has not submitted.'],
  [5, 'Its results become final, and nobody can change an answer.'],
])('closing with %i of 5 submitted says who is left out', (submittedCount, expected) => {
  const round = createRound({ memberCount: 5, submittedCount });

  expect(getCloseConfirmation(round).message).toBe(expected);
});

test.each([
  ['open', 'Close and start round 2'],
  ['closed', 'Start round 2'],
] as const)('after a round that is %s, the button reads "%s"', (status, expected) => {
  expect(getNextRoundConfirmation(createRound({ status })).confirmLabel).toBe(expected);
});

test.each([
  ['active', 'They can rejoin until you reset the join code.'],
  ['archived', 'The review is archived, so they cannot rejoin.'],
] as const)('removal from an %s review says whether the member can rejoin', (status, expected) => {
  const { message } = getRemovalConfirmation(createReview({ status }), createMember());

  expect(message).toContain(expected);
});

test.each([
  ['active', 'You’ll need the join code to come back.'],
  ['archived', 'It is archived, so you cannot join again.'],
] as const)('leaving an %s review says whether the user can rejoin', (status, expected) => {
  expect(getLeaveConfirmation(createReview({ status })).message).toContain(expected);
});
