import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { RiskMatrix } from './RiskMatrix';
import { advanceTime } from '../../../testing/device';
import { createRiskResult } from '../../../testing/factories';
import { buildTeamEntries } from '../riskEntries';

function createMatrix(meanLikelihood: number) {
  const entries = buildTeamEntries([createRiskResult({ meanLikelihood })]);
  return <RiskMatrix entries={entries} onSelect={jest.fn()} />;
}

function getDotX() {
  return getAnimatedStyle(screen.getByTestId('matrix-dot')).transform[0].translateX;
}

test('a dot glides to its new means', async () => {
  render(createMatrix(1));
  await advanceTime();
  const startX = getDotX();

  screen.rerender(createMatrix(5));
  await advanceTime(250);
  const halfwayX = getDotX();
  await advanceTime(500);

  expect(halfwayX).toBeGreaterThan(startX);
  expect(halfwayX).toBeLessThan(getDotX());
});
