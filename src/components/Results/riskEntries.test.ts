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

test('own ratings rank by score, then by deck order', () => {
  const entries = buildEntries(3, [
    { riskId: 'risk-2', likelihood: 3, impact: 2 },
    { riskId: 'risk-1', likelihood: 2, impact: 3 },
    { riskId: 'risk-3', likelihood: 4, impact: 5 },
  ]);

  expect(entries.map(({ riskId, ranking }) => [riskId, ranking?.rank, ranking?.score])).toEqual([
    ['risk-3', 1, 20],
    ['risk-1', 2, 6],
    ['risk-2', 3, 6],
  ]);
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
