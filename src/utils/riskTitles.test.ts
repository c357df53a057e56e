import { getTitleKey } from './riskTitles';

test.each([
  ['Budget overrun', '  BUDGET Overrun '],
  ['Straße gesperrt', 'STRASSE GESPERRT'],
  ['Caf\u00e9 closes', 'Cafe\u0301 closes'],
  ['κίνδυνος', 'ΚΊΝΔΥΝΟΣ'],
])('"%s" and "%s" are the same title', (first, second) => {
  expect(getTitleKey(first)).toBe(getTitleKey(second));
});

test('an accent makes a different title', () => {
  expect(getTitleKey('Résumé')).not.toBe(getTitleKey('Resume'));
});
