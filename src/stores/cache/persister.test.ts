import { queryKeys } from './queryKeys';
import { advanceTime } from '../../testing/device';
import { deviceStorage } from '../../testing/deviceStorage';
import { createDeck, createLibrary, createRisk, createUser } from '../../testing/factories';
import { startAccount, startAccountWithReview } from '../../testing/startAccount';

const DECK_KEY = 'riskdeck:cache:v1:user-1:["deck","round-1"]#0';
const RESPONSES_KEY = 'riskdeck:cache:v1:user-1:["responses","round-1"]#0';

function createLongestDeck() {
  return createDeck(1000, {
    title: '险'.repeat(120),
    description: '🔥'.repeat(500),
    category: '类'.repeat(60),
  });
}

test("a swipe writes only the queue and its round's responses", async () => {
  const { account } = await startAccountWithReview();
  const writtenKeys = new Set<string>();
  deviceStorage.beforeWrite = (key) => writtenKeys.add(key);

  account.swipeLeft('risk-1');
  await advanceTime(1000);

  expect([...writtenKeys]).toEqual(['riskdeck:queue:v1:user-1', RESPONSES_KEY]);
});

test("a deck above Android's 2 MB for one value is restored intact", async () => {
  const deck = createLongestDeck();
  const { restartApp } = await startAccountWithReview({ deck });
  const account = await restartApp();
  expect(account.getAssessment()?.risks).toEqual(deck);
});

test.each(['', 'x'])('no emoji is split between chunks, after the prefix "%s"', async (prefix) => {
  const deck = [createRisk({ description: prefix + '🔥'.repeat(300_000) })];
  const { restartApp } = await startAccountWithReview({ deck });
  const account = await restartApp();
  expect(account.getAssessment()?.risks[0]?.description.includes('\uFFFD')).toBe(false);
});

test('a value that shrinks leaves no old chunk behind', async () => {
  const { account, restartApp } = await startAccountWithReview({ deck: createLongestDeck() });
  account.queryClient.setQueryData(queryKeys.deck('round-1'), createDeck(1));
  await advanceTime(1000);

  expect((await restartApp()).getRemainingIds()).toEqual(['risk-1']);
});

test('newer data gives way to an open deck when storage is full', async () => {
  const { account, restartApp } = await startAccountWithReview({ deck: createLongestDeck() });
  const libraryKey = queryKeys.library('library-1');
  account.queryClient.setQueryData(libraryKey, createLibrary({ risks: createLongestDeck() }));
  await advanceTime(1000);

  const restartedAccount = await restartApp();

  expect(restartedAccount.getRemainingIds()).toHaveLength(1000);
  expect(restartedAccount.queryClient.getQueryState(libraryKey)).toBeUndefined();
});

test('a damaged entry is dropped and the others are restored', async () => {
  const { restartApp } = await startAccountWithReview();
  deviceStorage.values.set(DECK_KEY, Buffer.from('{"queryKey":["de'));

  const { queryClient } = await restartApp();

  expect(deviceStorage.getKeys()).not.toContain(DECK_KEY);
  expect(queryClient.getQueryData(queryKeys.reviews())).toHaveLength(1);
});

describe('responses that could not be rewritten', () => {
  async function swipeWithFullStorage() {
    const setup = await startAccountWithReview();
    deviceStorage.beforeWrite = (key) => key === RESPONSES_KEY && Promise.reject(new Error('full'));
    setup.account.swipeLeft('risk-1');
    await advanceTime();
    return setup;
  }

  test('are reported to the user', async () => {
    const { account } = await swipeWithFullStorage();

    expect(account.getNoticeMessage()).toMatch('could not be saved for offline use');
  });

  test('are not restored out of date', async () => {
    const { restartApp } = await swipeWithFullStorage();

    expect((await restartApp()).getAssessment()).toBeUndefined();
  });
});

test("starting another account removes the first one's cache", async () => {
  const { api, account } = await startAccountWithReview();
  account.stop();

  await startAccount(api.serverOptions, createUser({ id: 'user-2' }));

  expect(deviceStorage.getKeys()).toEqual([]);
});
