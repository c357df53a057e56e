import { formatCount, getInitials, matchesSearch } from './text';

test.each([
  [0, '0 risks'],
  [1, '1 risk'],
  [1000, '1,000 risks'],
])('formatCount(%d) is "%s"', (count, expected) => {
  expect(formatCount(count, 'risk')).toBe(expected);
});

test.each([
  ['Alex', 'A'],
  ['Ana Maria de Souza', 'AS'],
  ['alex.rivera', 'AR'],
  ['🦊 Fox', '🦊F'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a search ignores case, accents and word order', () => {
  expect(matchesSearch('Sécurité réseau', 'RESEAU secu')).toBe(true);
});

test('a search requires every word', () => {
  expect(matchesSearch('Annual risk review', 'annual budget')).toBe(false);
});
