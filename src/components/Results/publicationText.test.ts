import { getPublicationNotice } from './publicationText';
import type { Round } from '../../api/types';
import { createResults, createRound, createUnratedRiskResult } from '../../testing/factories';

const SIX_PUBLISHED = createResults({ publishedSubmissionCount: 6 });
const NONE_SCORED = createResults({ risks: [createUnratedRiskResult()] });
const NONE_PUBLISHED = { ...NONE_SCORED, publishedSubmissionCount: 0 };

function getNotice(round: Partial<Round>, results = SIX_PUBLISHED) {
  return getPublicationNotice(
    createRound({ memberCount: 9, submittedCount: 6, ...round }),
    results,
  );
}

test('complete figures need no notice', () => {
  expect(getNotice({ memberCount: 6 })).toBeNull();
});

test('the notice stays while members have yet to submit', () => {
  expect(getNotice({})?.title).toBe('Includes 6 of 6 submissions');
});

test('results that arrive before their progress never exceed the total', () => {
  const notice = getNotice({ submittedCount: 5, unpublishedSubmissionCount: 2 });

  expect(notice?.title).toBe('Includes 6 of 6 submissions');
});

test('unpublished submissions are counted', () => {
  const notice = getNotice({ submittedCount: 8, unpublishedSubmissionCount: 2 });

  expect(notice?.title).toBe('Includes 6 of 8 submissions');
});

test('a repeated submission is reported as a change', () => {
  const notice = getNotice({ unpublishedSubmissionCount: 1 });

  expect(notice?.title).toBe('Excludes recent changes to 1 submission');
});

test.each([
  [2, 'Next update after 2 more submissions.'],
  [null, 'Next update when the round closes.'],
])(
  'with submissionsUntilUpdate %s, the notice says "%s"',
  (submissionsUntilUpdate, expectedMessage) => {
    const notice = getNotice({ unpublishedSubmissionCount: 1, submissionsUntilUpdate });

    expect(notice?.message).toBe(expectedMessage);
  },
);

test('a sole member is told that colleagues can bring results', () => {
  const notice = getNotice({ memberCount: 1, submittedCount: 1 }, NONE_PUBLISHED);

  expect(notice?.message).toBe('Team results appear when colleagues submit or the round closes.');
});

test('published results without a score explain the two-rater minimum', () => {
  expect(getNotice({ memberCount: 3, submittedCount: 3 }, NONE_SCORED)?.message).toBe(
    'A risk gets a score once two people have rated it.',
  );
});

test.each([
  ['It closed before anyone submitted.', NONE_PUBLISHED],
  ['Nobody marked a risk as relevant.', NONE_SCORED],
])('a closed round without scores is explained: %s', (expectedMessage, results) => {
  expect(getNotice({ status: 'closed' }, results)?.message).toBe(expectedMessage);
});
