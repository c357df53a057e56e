import { buildOwnEntries, buildTeamEntries } from './riskEntries';
import type { OwnResponse } from '../../api/types';
import {
  createDeck,
  createOwnResponse,
  createRiskResult,
  createUnratedRiskResult,
} from '../../testing/factories';

function buildEntries(riskCount: number, responses: Partial<OwnResponse>[]) {
  const ownResponses = responses.map((response) => createOwnResponse(response));
  return buildOwnEntries(
    createDeck(riskCount),
    new Map(ownResponses.map((response) => [response.riskId, response])),
  );
}

test('a team entry keeps the server’s score and band, whatever its rounded means multiply to', () => {
  const result = createRiskResult({
    meanLikelihood: 1.36,
    meanImpact: 3.67,
    score: 5,
    band: 'medium',
  });

  expect(buildTeamEntries([result])[0].ranking).toMatchObject({ score: 5, band: 'medium' });
});

test.each([
  ['ranked', createRiskResult({ raterCount: 2 })],
  ['singleRater', createRiskResult({ raterCount: 1 })],
  ['unscored', createUnratedRiskResult({ raterCount: 1 })],
])('a team result is grouped as %s', (expectedGroup, result) => {
  expect(buildTeamEntries([result])[0].group).toBe(expectedGroup);
});

test('own ratings rank by score', () => {
  const entries = buildEntries(2, [
    { riskId: 'risk-1', likelihood: 2, impact: 3 },
    { riskId: 'risk-2', likelihood: 4, impact: 5 },
  ]);

  expect(entries).toMatchObject([
    { riskId: 'risk-2', ranking: { rank: 1, score: 20 } },
    { riskId: 'risk-1', ranking: { rank: 2, score: 6 } },
  ]);
});

test('equal own scores rank by title', () => {
  const [first, second] = buildEntries(4, [{ riskId: 'risk-3' }, { riskId: 'risk-4' }]);

  expect([first.title, second.title]).toEqual(['Risk 4', 'Supplier fails']);
});

test('risks without an own rating follow the ranked ones, by group', () => {
  const entries = buildEntries(4, [
    { riskId: 'risk-2', relevant: false, likelihood: null, impact: null },
    { riskId: 'risk-3', impact: null },
    { riskId: 'risk-4' },
  ]);

  expect(entries.map(({ group }) => group)).toEqual([
    'ranked',
    'unrated',
    'notRelevant',
    'unanswered',
  ]);
});
