import { buildLinePath, getChartPoints, selectLabeledPoints } from './scoreChartLayout';

const CHART_WIDTH = 256;

function getPoints(scoresByRound: Record<number, number | null>) {
  const history = Object.entries(scoresByRound).map(([roundNumber, score]) => ({
    roundId: `round-${roundNumber}`,
    roundNumber: Number(roundNumber),
    score,
    band: null,
  }));
  return getChartPoints(history, CHART_WIDTH);
}

test('a single round is centred', () => {
  expect(getPoints({ 1: 12 })).toMatchObject([{ x: 128, y: 52 }]);
});

test('a rising score runs from bottom left to top right', () => {
  expect(buildLinePath(getPoints({ 1: 4, 2: 20 }))).toBe('M28 78L228 26');
});

test('a small change stays small', () => {
  expect(getPoints({ 1: 12, 2: 13 })).toMatchObject([{ y: 55.25 }, { y: 48.75 }]);
});

test('the line breaks at a round without a score', () => {
  expect(buildLinePath(getPoints({ 1: 12, 2: null, 3: 12 }))).toBe('M28 52M228 52');
});

test('the line breaks at a round whose deck lacked the risk', () => {
  expect(buildLinePath(getPoints({ 1: 12, 3: 12 }))).toBe('M28 52M228 52');
});

test('of 100 rounds, the first, last and selected are among the few labelled', () => {
  const scores = Object.fromEntries(Array.from({ length: 100 }, (_, index) => [index + 1, 12]));

  const labeledPoints = selectLabeledPoints(getPoints(scores), 50);

  expect(labeledPoints.map(({ roundNumber }) => roundNumber)).toEqual([1, 21, 50, 70, 100]);
});
