import { buildTeamEntries } from './riskEntries';
import { filterEntries, NO_FILTERS, type RiskFilters } from './riskFilters';
import { createRisk, createRiskResult, createUnratedRiskResult } from '../../testing/factories';

const ENTRIES = buildTeamEntries([
  createRiskResult({ riskId: 'budget', band: 'extreme' }),
  createRiskResult({ riskId: 'hiring', band: 'high', isLowConsensus: true }),
  createUnratedRiskResult({ riskId: 'sickness' }),
]);
const DECK = [
  createRisk({ id: 'budget', category: 'Finance' }),
  createRisk({ id: 'hiring', category: 'People' }),
  createRisk({ id: 'sickness', category: 'People' }),
];

test.each<[string, Partial<RiskFilters>, string[]]>([
  ['no filter keeps every risk', {}, ['budget', 'hiring', 'sickness']],
  ['two bands keep the risks of either', { bands: ['extreme', 'high'] }, ['budget', 'hiring']],
  ['a category keeps its unscored risks too', { categories: ['People'] }, ['hiring', 'sickness']],
  ['low consensus keeps the flagged risks', { isLowConsensusOnly: true }, ['hiring']],
  ['a band and a category must both match', { bands: ['extreme'], categories: ['People'] }, []],
])('%s', (_name, filters, expectedRiskIds) => {
  const entries = filterEntries(ENTRIES, { ...NO_FILTERS, ...filters }, DECK);

  expect(entries.map(({ riskId }) => riskId)).toEqual(expectedRiskIds);
});
