import { array, assert, double, property, tuple } from 'fast-check';

import { DOT_SIZE, getPlotPoint, stackDots } from './matrixLayout';
import { createRiskResult, createUnratedRiskResult } from '../../../testing/factories';
import { buildTeamEntries } from '../riskEntries';

const PLOT_SIZE = { width: 300, height: 250 };
const arbitraryMean = double({ min: 1, max: 5, noNaN: true });
const arbitraryMeans = array(tuple(arbitraryMean, arbitraryMean), { maxLength: 200, size: 'max' });

function stackMeans(means: [likelihood: number, impact: number][]) {
  const results = means.map(([meanLikelihood, meanImpact], index) =>
    createRiskResult({ riskId: `risk-${index + 1}`, rank: index + 1, meanLikelihood, meanImpact }),
  );
  return stackDots(buildTeamEntries(results), PLOT_SIZE);
}

test('likelihood 5 with impact 1 is the centre of the bottom right cell', () => {
  expect(getPlotPoint(5, 1, PLOT_SIZE)).toEqual({ x: 270, y: 225 });
});

test('a lone dot sits at its means', () => {
  expect(stackMeans([[2.25, 4.5]])).toMatchObject([{ x: 105, y: 50 }]);
});

test('overlapping dots form one stack at the higher-ranked risk', () => {
  const stacks = stackMeans([
    [3, 3],
    [3.2, 2.8],
  ]);

  expect(stacks).toMatchObject([{ x: 150, y: 125, riskIds: ['risk-1', 'risk-2'] }]);
});

test('a stack that spans two bands keeps both', () => {
  const entries = buildTeamEntries([
    createRiskResult({ meanLikelihood: 3.2, meanImpact: 3.2, band: 'high' }),
    createRiskResult({ riskId: 'risk-2', meanLikelihood: 3, meanImpact: 3, band: 'medium' }),
  ]);

  expect(stackDots(entries, PLOT_SIZE)).toMatchObject([
    { topRanking: { band: 'high' }, lastBand: 'medium' },
  ]);
});

test('a risk without a score has no dot', () => {
  expect(stackDots(buildTeamEntries([createUnratedRiskResult()]), PLOT_SIZE)).toEqual([]);
});

test('every scored risk is in exactly one stack', () => {
  assert(
    property(arbitraryMeans, (means) => {
      expect(stackMeans(means).flatMap(({ riskIds }) => riskIds)).toHaveLength(means.length);
    }),
    { seed: 1 },
  );
});

test('no two stacks overlap', () => {
  assert(
    property(arbitraryMeans, (means) => {
      const distances = stackMeans(means).flatMap((first, index, stacks) =>
        stacks.slice(0, index).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(DOT_SIZE);
    }),
    { seed: 1 },
  );
});
