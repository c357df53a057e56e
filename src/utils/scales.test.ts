import { formatRating, getBand } from './scales';

test.each([
  [4, 'low'],
  [5, 'medium'],
  [9, 'medium'],
  [10, 'high'],
  [16, 'high'],
  [20, 'extreme'],
])('a score of %d is %s', (score, expected) => {
  expect(getBand(score)).toBe(expected);
});

test('a rating reads as likelihood, then impact', () => {
  expect(formatRating(5, 2)).toBe('Almost certain · Minor');
});
