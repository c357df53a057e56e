import { advanceTime } from '../../testing/device';
import {
  createErrorBody,
  createOwnResponse,
  createRisk,
  createRound,
} from '../../testing/factories';
import { loadHome, startAccountWithReview } from '../../testing/startAccount';

const LOCKED_BODY = createErrorBody('responses_locked', 'Locked');

describe('a refused response inside a batch', () => {
  async function submitWithSecondRiskRefused() {
    const { api, account } = await startAccountWithReview();
    const savedRiskIds: string[] = [];
    api.onPut('/rounds/round-1/responses').reply(({ data }) => {
      const riskIds = JSON.parse(data).responses.map(({ riskId }: { riskId: string }) => riskId);
      if (riskIds.includes('risk-2')) return [409, LOCKED_BODY];
      savedRiskIds.push(...riskIds);
      return [204];
    });
    account.actions.submitResponses();
    await advanceTime();
    return { api, account, savedRiskIds };
  }

  test('does not lose its neighbours', async () => {
    const { savedRiskIds } = await submitWithSecondRiskRefused();
    expect(savedRiskIds).toEqual(['risk-1', 'risk-3']);
  });

  test('cancels the queued Submit', async () => {
    const { api, account } = await submitWithSecondRiskRefused();
    expect(api.getRequests('POST /rounds/round-1/submit')).toEqual([]);
    expect(account.getAssessment()?.submissionStatus).toBe('draft');
  });

  test('is reported to the user', async () => {
    const { account } = await submitWithSecondRiskRefused();
    expect(account.getRefusalMessages()).toEqual([
      'Locked. Some of your answers in “Q3 Project” were not saved. Your submission was cancelled.',
    ]);
  });
});

test("a refusal leaves another round's Submit in the queue", async () => {
  const { api, account } = await startAccountWithReview();
  api.failNextRequest('PUT /rounds/round-1/responses', 409, LOCKED_BODY);

  account.swipeLeft('risk-1');
  account.queue.enqueue([{ type: 'submit', roundId: 'round-9' }]);
  await advanceTime();

  expect(api.getRequests('POST /rounds/round-9/submit')).toHaveLength(1);
});

describe('a refused added risk', () => {
  async function addRefusedRiskAndSwipe() {
    const setup = await startAccountWithReview();
    const { api, account } = setup;
    const errorBody = createErrorBody('duplicate_title', 'Retired.');
    api.failNextRequest('POST /rounds/round-1/risks', 409, errorBody);
    account.rateRisk(account.actions.addRisk({ title: 'Flood' }).risk!.id, 2, 5);
    account.swipeLeft('risk-1');
    await advanceTime();
    return setup;
  }

  test('discards only its own response', async () => {
    const { server } = await addRefusedRiskAndSwipe();

    expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1' }]);
  });

  test('is reported to the user', async () => {
    const { account } = await addRefusedRiskAndSwipe();

    expect(account.getRefusalMessages()).toEqual([
      'Retired. “Flood” was not added to “Q3 Project”.',
    ]);
  });
});

describe('responses refused with "Round closed"', () => {
  async function answerAfterClose() {
    const setup = await startAccountWithReview();
    const { server, account } = setup;
    server.round = createRound({ status: 'closed' });
    account.rateRisk('risk-1', 4, 5);
    account.rateRisk(account.actions.addRisk({ title: 'Flood' }).risk!.id, 2, 3);
    await advanceTime();
    return setup;
  }

  test('stay readable after a restart', async () => {
    const { restartApp } = await answerAfterClose();
    const account = await restartApp();
    expect(account.getAssessment()?.refusedAnswers).toMatchObject([
      { risk: { title: 'Budget overrun' }, response: { likelihood: 4, impact: 5 } },
      { risk: { title: 'Flood' }, response: { likelihood: 2, impact: 3 } },
    ]);
  });

  test('are still reported after a restart', async () => {
    const { restartApp } = await answerAfterClose();
    const account = await restartApp();
    expect(account.getRefusalMessages()[0]).toBe(
      'Round closed. Some of your answers in “Q3 Project” were not saved.',
    );
  });

  test('can be restored once the round is reopened', async () => {
    const { server, account } = await answerAfterClose();
    server.round = createRound({ reopenedAt: '2027-01-08T10:00:00Z' });
    await loadHome(account);

    account.actions.restoreRefusedAnswers();
    await advanceTime();

    expect(server.ownResponses.responses).toMatchObject([{ likelihood: 4 }, { likelihood: 2 }]);
    expect(account.getAssessment()?.refusedAnswers).toEqual([]);
  });
});

describe('a queued risk that a colleague added first', () => {
  async function setUpDuplicate() {
    const setup = await startAccountWithReview();
    const { api, server, account } = setup;
    server.deck = [...server.deck, createRisk({ id: 'risk-4', title: 'Flood' })];
    const body = createErrorBody('duplicate_title', 'Duplicate', { existingRiskId: 'risk-4' });
    api.onPost('/rounds/round-1/risks').reply(409, body);
    return { ...setup, addRisk: () => account.actions.addRisk({ title: 'flood' }).risk!.id };
  }

  test('passes its response to the existing risk, and Submit goes ahead', async () => {
    const { server, account, addRisk } = await setUpDuplicate();

    account.rateRisk(addRisk(), 2, 5);
    account.actions.submitResponses();
    await advanceTime();

    expect(server.ownResponses.responses[0]).toMatchObject({
      riskId: 'risk-4',
      likelihood: 2,
      impact: 5,
      isSubmitted: true,
    });
  });

  test('leaves a response that the existing risk already has', async () => {
    const { server, account, addRisk } = await setUpDuplicate();
    server.ownResponses.responses = [createOwnResponse({ riskId: 'risk-4', likelihood: 1 })];

    account.rateRisk(addRisk(), 2, 5);
    await advanceTime();

    expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-4', likelihood: 1 }]);
  });

  test('appears once in the deck', async () => {
    const { account, addRisk } = await setUpDuplicate();

    addRisk();
    await advanceTime();

    expect(account.getRemainingIds()).toEqual(['risk-1', 'risk-2', 'risk-3', 'risk-4']);
  });

  test('passes on a rating saved after the duplicate was found', async () => {
    const { server, account, addRisk } = await setUpDuplicate();
    const riskId = addRisk();
    await advanceTime();

    account.rateRisk(riskId, 2, 5);
    await advanceTime();

    expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-4', likelihood: 2 }]);
  });
});
