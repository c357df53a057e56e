import type { AxiosAdapter } from 'axios';
import * as fc from 'fast-check';

import type { RiskResponse } from '../../api/types';
import { advanceTime } from '../../testing/device';
import { deviceStorage } from '../../testing/deviceStorage';
import { startAccount, startAccountWithReview } from '../../testing/startAccount';
import { getResponsesQuery } from '../cache/offlineQueries';

const cardIndex = fc.nat(5);
const rating = fc.integer({ min: 1, max: 5 });

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('swipeLeft'), cardIndex }),
  fc.record({ type: fc.constant('rate'), cardIndex, likelihood: rating, impact: rating }),
  fc.record({ type: fc.constant('undo'), cardIndex }),
  fc.record({ type: fc.constantFrom('addRisk', 'refetch', 'restart') }),
  fc.record({ type: fc.constant('wait'), durationMs: fc.constantFrom(50, 400, 3000) }),
);

const outcomeArbitrary = fc.record({
  fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostReply', 'serverError'),
  replyDelayMs: fc.constantFrom(0, 100, 2000),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof stepArbitrary>;
type Outcome = ValueOf<typeof outcomeArbitrary>;

/** Gives each request the next of `outcomes`. Once they are used up, requests succeed. */
function injectFaults(adapter: AxiosAdapter, outcomes: Outcome[]): AxiosAdapter {
  const remainingOutcomes = [...outcomes];
  return async (config) => {
    const { fault, replyDelayMs } = remainingOutcomes.shift() ?? { fault: 'none', replyDelayMs: 0 };
    if (fault === 'lostRequest') throw new Error('Network Error');
    if (fault === 'serverError')
      return { status: 500, statusText: '', headers: {}, config, data: '' };

    const response = await adapter(config);
    await new Promise((resolve) => setTimeout(resolve, replyDelayMs));
    if (fault === 'lostReply') throw new Error('Network Error');
    return response;
  };
}

function getRatings(responses: Iterable<RiskResponse> = []) {
  return new Map(
    Array.from(responses, ({ riskId, likelihood, impact }) => [riskId, [likelihood, impact]]),
  );
}

async function checkScenario(steps: Step[], outcomes: Outcome[]) {
  deviceStorage.reset();
  const setup = await startAccountWithReview();
  const { api, server } = setup;
  const faultyServer = {
    ...api.serverOptions,
    adapter: injectFaults(api.serverOptions.adapter!, outcomes),
  };
  const expectedRiskIds = server.deck.map(({ id }) => id);
  const expectedRatings = getRatings();
  let { account } = setup;

  async function runStep(step: Step) {
    const riskId =
      'cardIndex' in step ? expectedRiskIds[step.cardIndex % expectedRiskIds.length]! : '';
    switch (step.type) {
      case 'swipeLeft':
        expectedRatings.set(riskId, [null, null]);
        return account.swipeLeft(riskId);
      case 'rate':
        expectedRatings.set(riskId, [step.likelihood, step.impact]);
        return account.rateRisk(riskId, step.likelihood, step.impact);
      case 'undo':
        expectedRatings.delete(riskId);
        return account.actions.undoResponse(riskId);
      case 'addRisk':
        return expectedRiskIds.push(
          account.actions.addRisk({ title: `Added ${expectedRiskIds.length}` }).risk!.id,
        );
      case 'refetch':
        return void account.queryClient
          .query({ ...getResponsesQuery(account, 'round-1'), staleTime: 0 })
          .catch(() => {});
      case 'restart':
        account.stop();
        account = await startAccount(faultyServer);
        return;
      case 'wait':
        return advanceTime(step.durationMs);
    }
  }

  await runStep({ type: 'restart' });
  for (const step of [...steps, { type: 'wait', durationMs: 3000 } as const]) {
    await runStep(step);
    await advanceTime(0);
    expect(getRatings(account.getAssessment()?.responses.values())).toEqual(expectedRatings);
  }

  account.actions.submitResponses();
  await advanceTime(3_600_000);
  account.stop();

  const submittedRatings = expectedRiskIds.map(
    (id) => [id, expectedRatings.get(id) ?? [null, null]] as const,
  );
  expect(server.deck.map(({ id }) => id)).toEqual(expectedRiskIds);
  expect(getRatings(server.ownResponses.responses)).toEqual(new Map(submittedRatings));
  expect(server.ownResponses.isSubmitted).toBe(true);
  expect(account.getQueuedTypes()).toEqual([]);
}

test("any mix of swipes, undo, restarts, lost replies and 5xx leaves the server with the user's last responses", async () => {
  const steps = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const outcomes = fc.array(outcomeArbitrary, { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, outcomes, checkScenario), {
    seed: 20270108,
    numRuns: 200,
  });
});
