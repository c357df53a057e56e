import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { formatPastDate, getOverdueRoundAgeDays, hasRecentReminder } from './reviewDates';
import type { ReviewSummary } from '../../api/types';
import { createReviewSummary, createRound } from '../../testing/factories';

const NOW = new Date('2026-11-20T12:00:00');
const YEAR_AGO = subDays(NOW, 365);

beforeEach(() => jest.setSystemTime(NOW));

function createSummary(openedAt: Date, overrides: Partial<ReviewSummary>) {
  const currentRound = createRound({ openedAt: openedAt.toISOString() });
  return createReviewSummary({ currentRound, ...overrides });
}

describe.each([
  ['weekly', 7],
  ['monthly', 31],
  ['quarterly', 92],
] as const)('a %s round', (cadence, dayCount) => {
  test(`is not overdue after exactly ${dayCount} days`, () => {
    expect(getOverdueRoundAgeDays(createSummary(subDays(NOW, dayCount), { cadence }))).toBeNull();
  });

  test('is overdue a minute later', () => {
    const openedAt = subMinutes(subDays(NOW, dayCount), 1);

    expect(getOverdueRoundAgeDays(createSummary(openedAt, { cadence }))).toBe(dayCount);
  });
});

test.each<[string, Partial<ReviewSummary>]>([
  ['for a participant', { role: 'participant' }],
  ['without a cadence', { cadence: 'none' }],
  [
    'once it is closed',
    { currentRound: createRound({ status: 'closed', openedAt: YEAR_AGO.toISOString() }) },
  ],
])('a round is never overdue %s', (_name, overrides) => {
  expect(getOverdueRoundAgeDays(createSummary(YEAR_AGO, overrides))).toBeNull();
});

test.each([
  [null, false],
  ['2026-11-19T12:01:00', true],
  ['2026-11-19T12:00:00', false],
])('a reminder is recent for 24 hours: %s gives %s', (remindedAt, expected) => {
  expect(hasRecentReminder(createRound({ remindedAt }))).toBe(expected);
});

test.each([
  ['2026-11-21T00:01:00', 'today'],
  ['2026-11-20T00:00:00', 'today'],
  ['2026-11-19T23:59:00', 'yesterday'],
  ['2026-11-07T12:00:00', '13 days ago'],
  ['2026-11-06T12:00:00', '6 Nov 2026'],
])('on 20 November, %s reads "%s"', (timestamp, expected) => {
  expect(formatPastDate(timestamp)).toBe(expected);
});
