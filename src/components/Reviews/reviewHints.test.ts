import { subDays } from 'date-fns/subDays';

import { getReviewHint } from './reviewHints';
import type { ReviewSummary } from '../../api/types';
import { buildAssessment, type Assessment } from '../../stores/assessment/assessment';
import {
  createDeck,
  createOwnResponse,
  createOwnResponses,
  createReviewSummary,
  createRound,
} from '../../testing/factories';

const SUBMITTED: Partial<Assessment> = { remainingRisks: [], submissionStatus: 'submitted' };

function getHintLabel(review: Partial<ReviewSummary>, overrides: Partial<Assessment> = {}) {
  const assessment = buildAssessment({
    round: createRound(),
    deck: createDeck(),
    savedResponses: createOwnResponses(),
    previousResponses: undefined,
    writes: [],
    refusedPayloads: [],
    swipedRiskIds: [],
  });
  return getReviewHint(createReviewSummary(review), { ...assessment, ...overrides })?.label;
}

function createOverdueRound() {
  return createRound({ openedAt: subDays(Date.now(), 9).toISOString() });
}

test.each<[string, Partial<Assessment>]>([
  ['3 cards to go', {}],
  ['2 risks to rate', { remainingRisks: [], unratedRisks: createDeck(2) }],
  ['Ready to submit', { remainingRisks: [] }],
  ['Will submit when online', { remainingRisks: [], submissionStatus: 'queued' }],
  ['You’ve submitted', SUBMITTED],
  ['1 new card', { ...SUBMITTED, remainingRisks: createDeck(1) }],
  ['Changes to submit', { remainingRisks: [], submissionStatus: 'changed' }],
])('the user’s progress reads "%s"', (expectedLabel, assessment) => {
  expect(getHintLabel({}, assessment)).toBe(expectedLabel);
});

test('an overdue round outranks the remaining cards', () => {
  expect(getHintLabel({ currentRound: createOverdueRound() })).toBe('Open 9 days');
});

test('a queued Submit outranks an overdue round', () => {
  expect(getHintLabel({ currentRound: createOverdueRound() }, { submissionStatus: 'queued' })).toBe(
    'Will submit when online',
  );
});

test('the remaining cards outrank extreme risks', () => {
  expect(getHintLabel({ extremeRiskCount: 2 })).toBe('3 cards to go');
});

test('extreme risks show once the user has submitted', () => {
  expect(getHintLabel({ extremeRiskCount: 2 }, SUBMITTED)).toBe('2 extreme');
});

test('a closed round has no remaining cards', () => {
  expect(getHintLabel({ currentRound: createRound({ status: 'closed' }) })).toBeUndefined();
});

test('a facilitator has no remaining cards', () => {
  expect(getHintLabel({ isOwnerFacilitating: true })).toBeUndefined();
});

test('a facilitator who has answered a card sees the rest', () => {
  const responses = new Map([['risk-3', createOwnResponse({ riskId: 'risk-3' })]]);
  const assessment = { responses, remainingRisks: createDeck(2) };

  expect(getHintLabel({ isOwnerFacilitating: true }, assessment)).toBe('2 cards to go');
});

test('a participant has cards although the owner facilitates', () => {
  expect(getHintLabel({ isOwnerFacilitating: true, role: 'participant' })).toBe('3 cards to go');
});
