import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';
import { createResults, createRiskResult, createUnratedRiskResult } from './factories';

/** Results for the default deck: an extreme risk, a medium one with low consensus, and an unscored one. */
export const MIXED_RESULTS = createResults({
  risks: [
    createRiskResult({ meanLikelihood: 4, meanImpact: 5, score: 20, band: 'extreme' }),
    createRiskResult({
      riskId: 'risk-2',
      title: 'Key person leaves',
      rank: 2,
      relevancePercent: 67,
      raterCount: 2,
      meanLikelihood: 3,
      meanImpact: 3,
      score: 9,
      band: 'medium',
      spread: 6,
      isLowConsensus: true,
      distribution: null,
    }),
    createUnratedRiskResult({ riskId: 'risk-3', title: 'Supplier fails', relevancePercent: 0 }),
  ],
});

/** Sends TalkBack's click, since Testing Library cannot touch a `box-none` button's children. */
export async function pressDot(name: string | RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'click');
  await advanceTime();
}
