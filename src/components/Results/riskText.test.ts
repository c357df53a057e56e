import { describeMissingScore, describeTags, describeTeamResult, getRiskTags } from './riskText';
import { createRiskResult, createUnratedRiskResult } from '../../testing/factories';

test.each([
  [{ relevancePercent: 67, raterCount: 2, spread: 7 }, '67% relevant · 2 raters · spread\u00a07'],
  [{ relevancePercent: 33, raterCount: 1 }, '33% relevant · 1 rater'],
  [{ relevancePercent: 0, raterCount: 0 }, '0% relevant'],
  [{ relevancePercent: null, raterCount: 0 }, ''],
])('the figures %j read "%s"', (figures, expectedText) => {
  expect(describeTeamResult(createRiskResult(figures))).toBe(expectedText);
});

test.each([
  { score: 19.6, previousScore: 15.4, expectedTags: 'up 4.2' },
  { score: 9, previousScore: 12, expectedTags: 'down 3.0' },
  { score: 12, previousScore: null, expectedTags: 'New' },
  { score: 12, previousScore: 12, expectedTags: '' },
  { score: null, previousScore: 12, expectedTags: '' },
])(
  'a score of $score after $previousScore is tagged "$expectedTags"',
  ({ expectedTags, ...scores }) => {
    expect(describeTags(getRiskTags(createRiskResult(scores), 2))).toBe(expectedTags);
  },
);

test('no risk is tagged as new in the first round', () => {
  expect(getRiskTags(createRiskResult({ previousScore: null }), 1)).toEqual([]);
});

test.each([
  ['It gets one with a second rater, or when the round closes.', { raterCount: 1 }, true],
  ['Nobody in these results marked it relevant.', { relevancePercent: 0 }, true],
  ['Its figures come with the next update.', {}, true],
  ['The round closed before anyone submitted.', {}, false],
])('a missing score is explained: %s', (expectedText, figures, isRoundOpen) => {
  expect(describeMissingScore(createUnratedRiskResult(figures), isRoundOpen)).toBe(expectedText);
});
