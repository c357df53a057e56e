import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';
import { createResults, createRiskResult, createUnratedRiskResult } from './factories';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { renderApp } from './renderApp';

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

interface ScreenOptions extends MockReviewOptions {
  /** Changes the mock API before the app starts. */
  configureApi?: (api: MockApi) => void;
}

async function renderScreen(initialRoute: 'Results' | 'Actions', options: ScreenOptions) {
  const api = new MockApi();
  const server = mockReview(api, options);
  options.configureApi?.(api);
  const params = { reviewId: 'review-1', roundId: server.round.id };
  return { server, ...(await renderApp({ api, initialRoute, params })) };
}

export function renderResults(options: ScreenOptions = {}) {
  return renderScreen('Results', options);
}

export function renderActions(options: ScreenOptions = {}) {
  return renderScreen('Actions', options);
}

export function getButtonNames(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

/** Sends TalkBack's click, since Testing Library cannot touch a `box-none` button's children. */
export async function pressDot(name: string | RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'click');
  await advanceTime();
}
