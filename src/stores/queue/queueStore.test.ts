import { advanceTime } from '../../testing/device';
import { deviceStorage } from '../../testing/deviceStorage';
import { startAccountWithReview } from '../../testing/startAccount';

const QUEUE_KEY = 'riskdeck:queue:v1:user-1';

function failQueueAccess(key: string) {
  if (key === QUEUE_KEY) throw new Error('disk I/O error');
}

test('work done offline survives a restart and arrives after reconnecting', async () => {
  const { api, server, account, restartApp } = await startAccountWithReview();
  api.isReachable = false;
  account.rateRisk('risk-1', 4, 5);
  account.actions.submitResponses();
  await advanceTime();

  const restartedAccount = await restartApp();
  expect(restartedAccount.getAssessment()?.submissionStatus).toBe('queued');
  api.isReachable = true;
  await advanceTime(1100);

  expect(server.ownResponses).toMatchObject({
    isSubmitted: true,
    responses: [{ likelihood: 4, impact: 5 }, { relevant: false }, { relevant: false }],
  });
});

test('a card stays answered when the app is killed before the cache is saved', async () => {
  const { api, account, restartApp } = await startAccountWithReview();
  deviceStorage.beforeWrite = (key) => key !== QUEUE_KEY && new Promise(() => {});
  account.swipeLeft('risk-1');
  await advanceTime();
  api.isReachable = false;

  const restartedAccount = await restartApp();

  expect(restartedAccount.getRemainingIds()).toEqual(['risk-2', 'risk-3']);
});

test('a card stays answered when the app is killed right after the dequeue', async () => {
  const { api, account, restartApp } = await startAccountWithReview();
  account.swipeLeft('risk-1');
  await advanceTime();
  api.isReachable = false;

  const restartedAccount = await restartApp();

  expect(restartedAccount.getQueuedTypes()).toEqual([]);
  expect(restartedAccount.getRemainingIds()).toEqual(['risk-2', 'risk-3']);
});

test('a failed storage write is shown', async () => {
  const { account } = await startAccountWithReview();
  deviceStorage.beforeWrite = failQueueAccess;

  account.swipeLeft('risk-1');
  await advanceTime();

  expect(account.getNoticeMessage()).toMatch('Your answers could not be saved on this phone.');
});

test('a response that could not be stored is still sent', async () => {
  const { server, account } = await startAccountWithReview();
  deviceStorage.beforeWrite = failQueueAccess;

  account.swipeLeft('risk-1');
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1' }]);
});

test('a queue that could not be read at start-up is not overwritten', async () => {
  const { api, account, restartApp } = await startAccountWithReview();
  api.isReachable = false;
  account.swipeLeft('risk-1');
  await advanceTime();
  deviceStorage.beforeRead = failQueueAccess;
  const restartedAccount = await restartApp();
  deviceStorage.beforeRead = undefined;

  restartedAccount.swipeLeft('risk-2');
  await advanceTime();

  expect(restartedAccount.getRemainingIds()).toEqual(['risk-3']);
});

test('a queue that is read late does not undo a newer response', async () => {
  const { api, server, account, restartApp } = await startAccountWithReview();
  api.isReachable = false;
  account.swipeLeft('risk-1');
  await advanceTime();
  deviceStorage.beforeRead = failQueueAccess;
  const restartedAccount = await restartApp();
  deviceStorage.beforeRead = undefined;
  api.isReachable = true;

  restartedAccount.rateRisk('risk-1', 4, 5);
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ likelihood: 4, impact: 5 }]);
});

test('a full queue refuses a further write and names the limit', async () => {
  const { api, account } = await startAccountWithReview();
  api.isReachable = false;
  account.queue.enqueue(Array(5000).fill({ type: 'submit', roundId: 'round-9' }));

  expect(account.swipeLeft('risk-1')).toBe(false);
  expect(account.getNoticeMessage()).toMatch('This phone can hold 5,000 unsent changes.');
});
