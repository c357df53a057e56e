import { formatDeckSize, selectLibrary } from './reviewForm';
import { createLibrary } from '../../testing/factories';

const LIBRARIES = [
  createLibrary({ id: 'own' }),
  ...(['general_business', 'cybersecurity', 'projects'] as const).map((builtInKey) =>
    createLibrary({ id: builtInKey, builtInKey }),
  ),
];

test.each([
  ['board', 'general_business'],
  ['project', 'projects'],
  ['topic', 'cybersecurity'],
] as const)('a %s review preselects the %s library', (type, expectedId) => {
  expect(selectLibrary(LIBRARIES, type, undefined)?.id).toBe(expectedId);
});

test('a picked library outranks the default', () => {
  expect(selectLibrary(LIBRARIES, 'board', 'own')?.id).toBe('own');
});

test('the default replaces a picked library that was deleted', () => {
  expect(selectLibrary(LIBRARIES, 'project', 'deleted')?.id).toBe('projects');
});

test.each([
  [0, 'No risks yet'],
  [1, '1 risk · about 1 minute'],
  [30, '30 risks · about 5 minutes'],
  [1000, '1,000 risks · about 3 hours'],
])('a deck of %i reads "%s"', (riskCount, expected) => {
  expect(formatDeckSize(riskCount)).toBe(expected);
});
