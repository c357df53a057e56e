import { advanceTime } from '../../testing/device';
import { deviceStorage } from '../../testing/deviceStorage';
import { createDeck, createErrorBody } from '../../testing/factories';
import { startAccountWithReview } from '../../testing/startAccount';
import { getResponsesQuery } from '../cache/offlineQueries';

const PUT_RESPONSES = 'PUT /rounds/round-1/responses';

test('a response is not sent until it is in storage', async () => {
  const { api, account } = await startAccountWithReview();
  deviceStorage.beforeWrite = () => new Promise(() => {});

  account.swipeLeft('risk-1');
  await advanceTime();

  expect(api.getRoutes()).toEqual([]);
});

test('a response leaves the queue only when it is acknowledged', async () => {
  const { api, account } = await startAccountWithReview();
  const releaseReply = api.holdNextReply(PUT_RESPONSES);
  account.swipeLeft('risk-1');
  await advanceTime();
  expect(account.getQueuedTypes()).toEqual(['saveResponse']);

  releaseReply();
  await advanceTime();

  expect(account.getQueuedTypes()).toEqual([]);
});

test('writes are sent in order, with neighbouring responses in one request', async () => {
  const { api, account } = await startAccountWithReview();

  account.swipeLeft('risk-1');
  account.swipeLeft('risk-2');
  account.actions.undoResponse('risk-2');
  const { risk } = account.actions.addRisk({ title: 'Flood' });
  account.rateRisk(risk!.id, 2, 5);
  account.actions.submitResponses();
  await advanceTime();

  expect(api.getRoutes()).toEqual([
    'PUT /rounds/round-1/responses',
    'DELETE /rounds/round-1/responses/risk-2',
    'POST /rounds/round-1/risks',
    'PUT /rounds/round-1/responses',
    'POST /rounds/round-1/submit',
  ]);
});

test("a batch holds only a card's last response", async () => {
  const { api, account } = await startAccountWithReview();

  account.actions.saveResponse({ riskId: 'risk-1', relevant: true });
  account.rateRisk('risk-1', 4, 5);
  await advanceTime();

  expect(api.getBodies(PUT_RESPONSES)).toEqual([
    { responses: [{ riskId: 'risk-1', relevant: true, likelihood: 4, impact: 5 }] },
  ]);
});

test("a batch stays within the server's limit of 1,000 responses", async () => {
  const { api, server, account } = await startAccountWithReview({ deck: createDeck(1000) });

  server.deck.forEach(({ id }) => account.swipeLeft(id));
  account.rateRisk('risk-1', 1, 1);
  await advanceTime();

  expect(api.getBodies(PUT_RESPONSES).map(({ responses }) => responses.length)).toEqual([1000, 1]);
});

test('an edit made while its card is in flight is sent afterwards', async () => {
  const { api, server, account } = await startAccountWithReview();
  const releaseReply = api.holdNextReply(PUT_RESPONSES);
  account.swipeLeft('risk-1');
  await advanceTime();

  account.rateRisk('risk-1', 4, 5);
  await advanceTime();
  expect(api.getRoutes()).toHaveLength(1);
  releaseReply();
  await advanceTime();

  expect(server.ownResponses.responses).toMatchObject([{ likelihood: 4, impact: 5 }]);
});

test('a swiped card never reappears on its way from the queue to the cache', async () => {
  const { account } = await startAccountWithReview();
  const topCardIds = new Set();
  const recordTopCard = () => topCardIds.add(account.getRemainingIds()?.[0]);
  account.queue.subscribe(recordTopCard);
  account.queryClient.getQueryCache().subscribe(recordTopCard);

  account.swipeLeft('risk-1');
  await advanceTime();

  expect([...topCardIds]).toEqual(['risk-2']);
});

test('a GET that started before an acknowledged write does not bring its card back', async () => {
  const { api, account } = await startAccountWithReview();
  const releaseOldReply = api.holdNextReply('GET /rounds/round-1/responses');
  void account.queryClient.query({ ...getResponsesQuery(account, 'round-1'), staleTime: 0 });
  await advanceTime();
  account.swipeLeft('risk-1');
  await advanceTime();

  releaseOldReply();
  await advanceTime();

  expect(account.getRemainingIds()).toEqual(['risk-2', 'risk-3']);
});

test.each([
  [429, createErrorBody('rate_limited', 'Slow down')],
  [500, undefined],
  [502, undefined],
  [403, undefined],
])('a write is retried after status %i with body %j', async (status, body) => {
  const { api, server, account } = await startAccountWithReview();
  api.failNextRequest(PUT_RESPONSES, status, body);

  account.swipeLeft('risk-1');
  await advanceTime(1100);

  expect(server.ownResponses.responses).toMatchObject([{ riskId: 'risk-1' }]);
});

test('retries back off to 30 seconds and never stop', async () => {
  const { api, account } = await startAccountWithReview();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  api.onPut('/rounds/round-1/responses').reply(() => {
    attemptSeconds.push(Math.round((Date.now() - startTime) / 1000));
    return Promise.reject(new Error('timeout of 15000ms exceeded'));
  });

  account.swipeLeft('risk-1');
  await advanceTime(3_600_000);
  random.mockRestore();

  expect(attemptSeconds.slice(0, 8)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  expect(attemptSeconds.at(-1)).toBe(3571);
});

test('a new swipe does not cut the backoff short', async () => {
  const { api, account } = await startAccountWithReview();
  api.failNextRequest(PUT_RESPONSES, 500);
  account.swipeLeft('risk-1');
  await advanceTime();

  account.swipeLeft('risk-2');
  await advanceTime();

  expect(api.getRoutes()).toHaveLength(1);
});
