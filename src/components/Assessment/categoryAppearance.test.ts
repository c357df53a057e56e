import { readdirSync, readFileSync } from 'node:fs';

import { getCategoryAppearance } from './categoryAppearance';
import type { Risk } from '../../api/types';

const BUILT_IN_DIRECTORY = 'server/riskdeck/libraries/built_in';

function listBuiltInCategories() {
  const risks: Risk[] = readdirSync(BUILT_IN_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(`${BUILT_IN_DIRECTORY}/${fileName}`, 'utf8')).risks,
    );
  return [...new Set(risks.map(({ category }) => category))];
}

test('every built-in category has an icon of its own', () => {
  const icons = listBuiltInCategories().map((category) => getCategoryAppearance(category).icon);

  expect(new Set(icons).size).toBe(23);
  expect(icons).not.toContain('tag');
});

test.each([
  ['FINANCIAL', 'credit-card'],
  ['Legal & contracts', 'clipboard'],
  ['IT', 'cpu'],
  ['Italy', 'tag'],
  ['', 'alert-triangle'],
])('the user’s own category "%s" gets the icon %s', (category, expectedIcon) => {
  expect(getCategoryAppearance(category).icon).toBe(expectedIcon);
});

test('an unknown category has the same gradient in any letter case', () => {
  expect(getCategoryAppearance('Warehouse').gradient).toBe('blue');
  expect(getCategoryAppearance('WAREHOUSE').gradient).toBe('blue');
});
