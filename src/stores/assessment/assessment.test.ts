import { advanceTime } from '../../testing/device';
import {
  createDeck,
  createOwnResponse,
  createOwnResponses,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { startAccountWithReview } from '../../testing/startAccount';
import { storeRound } from '../cache/reviewUpdates';

const TWO_RESPONSES = [createOwnResponse(), createOwnResponse({ riskId: 'risk-2' })];

test('marking a risk not relevant clears both ratings', async () => {
  const { account } = await startAccountWithReview();
  account.actions.saveResponse({ riskId: 'risk-1', relevant: false, likelihood: 4, impact: 5 });
  expect(account.getAssessment()?.responses.get('risk-1')).toMatchObject({
    likelihood: null,
    impact: null,
  });
});

test('a relevant risk with no rating blocks Submit', async () => {
  const { account } = await startAccountWithReview();
  account.actions.saveResponse({ riskId: 'risk-1', relevant: true, likelihood: 4 });

  expect(account.actions.submitResponses()).toBe(false);
  expect(account.getAssessment()?.unratedRisks).toMatchObject([{ id: 'risk-1' }]);
  expect(account.getQueuedTypes()).toEqual(['saveResponse']);
});

test('pressing Submit twice queues it once', async () => {
  const { account } = await startAccountWithReview({ deck: createDeck(1) });
  account.actions.submitResponses();
  account.actions.submitResponses();
  expect(account.getQueuedTypes()).toEqual(['saveResponse', 'submit']);
});

test('a queued Submit locks the responses', async () => {
  const { account } = await startAccountWithReview();
  account.actions.submitResponses();

  expect(account.rateRisk('risk-1', 5, 5)).toBe(false);
  expect(account.getAssessment()).toMatchObject({
    submissionStatus: 'queued',
    isLocked: true,
    undoableRisk: undefined,
  });
});

test('an acknowledged Submit leaves nothing to submit', async () => {
  const { account } = await startAccountWithReview();
  account.actions.submitResponses();
  await advanceTime();
  expect(account.getAssessment()).toMatchObject({
    submissionStatus: 'submitted',
    isSubmitAvailable: false,
    round: { submittedCount: 1 },
  });
});

test('an edit in a closed round is rejected with "Round closed"', async () => {
  const { account } = await startAccountWithReview();
  storeRound(account.queryClient, createRound({ status: 'closed' }));

  expect(account.rateRisk('risk-1', 5, 5)).toBe(false);
  expect(account.getNoticeMessage()).toBe('Round closed');
});

describe('after submitting', () => {
  const ownResponses = createSubmittedResponses(TWO_RESPONSES);

  test('answering a late risk is an unsubmitted change', async () => {
    const { account } = await startAccountWithReview({ ownResponses });
    account.rateRisk('risk-3', 2, 2);
    expect(account.getAssessment()).toMatchObject({
      submissionStatus: 'changed',
      isSubmitAvailable: true,
      isLocked: true,
    });
  });

  test('undoing that answer leaves no change', async () => {
    const { account } = await startAccountWithReview({ ownResponses });
    account.rateRisk('risk-3', 2, 2);
    account.actions.undoResponse('risk-3');
    expect(account.getAssessment()?.submissionStatus).toBe('submitted');
  });

  test('a reopened round marks only the edited response as unsubmitted', async () => {
    const responses = TWO_RESPONSES.map((response) => ({ ...response, isSubmitted: true }));
    const { account } = await startAccountWithReview({
      ownResponses: createOwnResponses({ responses, isSubmitted: true }),
    });

    account.rateRisk('risk-1', 3, 4);
    account.rateRisk('risk-2', 5, 5);

    expect([...account.getAssessment()!.responses.values()]).toMatchObject([
      { isSubmitted: true },
      { isSubmitted: false },
    ]);
  });
});

describe('the card that Undo brings back', () => {
  test('is the one answered last, whatever was edited since', async () => {
    const { account } = await startAccountWithReview();
    account.swipeLeft('risk-3');
    account.swipeLeft('risk-1');
    account.rateRisk('risk-3', 2, 2);
    expect(account.getAssessment()?.undoableRisk?.id).toBe('risk-1');
  });

  test('is the one before the top card after a restart', async () => {
    const { account } = await startAccountWithReview({
      ownResponses: createOwnResponses({ responses: TWO_RESPONSES }),
    });
    expect(account.getAssessment()?.undoableRisk?.id).toBe('risk-2');
  });
});

describe('adding a risk', () => {
  test('puts its card at the end of the deck at once', async () => {
    const { account } = await startAccountWithReview();
    account.actions.addRisk({ title: ' Flood ' });
    expect(account.getAssessment()?.remainingRisks[3]?.title).toBe('Flood');
  });

  test.each([' BUDGET overrun ', 'flood'])('refuses the duplicate title "%s"', async (title) => {
    const { account } = await startAccountWithReview();
    account.actions.addRisk({ title: 'Flood' });
    expect(account.actions.addRisk({ title })).toEqual({
      errorMessage: 'This review already has a risk with this title.',
    });
  });

  test('refuses the 1,001st risk', async () => {
    const { account } = await startAccountWithReview({ deck: createDeck(1000) });
    expect(account.actions.addRisk({ title: 'Flood' })).toEqual({
      errorMessage: 'A review can have up to 1,000 risks.',
    });
  });
});
