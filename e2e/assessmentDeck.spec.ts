import { createTeam, dragByTouch, expect, restartApp, tapButton, test } from './support';
import {
  answerCards,
  chooseRating,
  getRatingSheet,
  getTopCard,
  getTopCardOffset,
  openDeck,
  SWIPE_DISTANCE,
  swipeCard,
} from './support/assessmentScreens';
import { emulatePhone, SMALL_PHONE } from './support/phones';

const LONG_RISK = { title: 'Budget overrun', description: 'Costs keep on rising. '.repeat(22) };

test('acceptance check 5: a left swipe is saved as not relevant, with no ratings', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);

  await swipeCard(page, 'left');

  const riskId = await team.getRiskId('Budget overrun');
  await expect
    .poll(() => team.getResponses(team.owner))
    .toMatchObject({ responses: [{ riskId, relevant: false, likelihood: null, impact: null }] });
});

test('a drag shows the stamp of its own direction', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);

  await dragByTouch(getTopCard(page), {
    deltaX: SWIPE_DISTANCE,
    async beforeRelease() {
      await expect(getTopCard(page).getByTestId('stamp-right')).toHaveCSS('opacity', '1');
      await expect(getTopCard(page).getByTestId('stamp-left')).toHaveCSS('opacity', '0');
    },
  });
});

test('a short drag springs back', async ({ openApp }) => {
  const team = await createTeam();
  await team.saveAnswers(team.owner, [null]);
  const page = await openApp(team.owner);
  await openDeck(page);

  await dragByTouch(getTopCard(page), {
    deltaX: 70,
    beforeRelease: () => expect.poll(() => getTopCardOffset(page)).toBeGreaterThan(40),
  });

  await expect.poll(() => getTopCardOffset(page)).toBe(0);
  await expect(getTopCard(page)).toContainText('Key person leaves');
});

test('Undo brings the card back and deletes its response', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await answerCards(page, [null, [4, 5]]);

  await tapButton(page, 'Undo');

  await expect(getTopCard(page)).toContainText('Key person leaves');
  await expect.poll(() => getTopCardOffset(page)).toBe(0);
  await expect.poll(() => team.getAnswers(team.owner)).toEqual({ 'Budget overrun': null });
});

test('an undone card can be swiped the other way', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await answerCards(page, [null]);
  await tapButton(page, 'Undo');

  await answerCards(page, [[2, 3]]);

  await expect.poll(() => team.getAnswers(team.owner)).toEqual({ 'Budget overrun': [2, 3] });
});

test('twelve fast taps answer twelve cards', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  const page = await openApp(team.owner);
  await openDeck(page);
  const box = (await page.getByRole('button', { name: 'Not relevant' }).boundingBox())!;

  for (let tapCount = 0; tapCount < 12; tapCount += 1) {
    await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  }

  await expect(page.getByText('13 of 30')).toBeVisible();
  await expect.poll(async () => (await team.getResponses(team.owner)).responses).toHaveLength(12);
});

test('dragging the rating sheet down leaves an unrated draft', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await swipeCard(page, 'right');

  await dragByTouch(getRatingSheet(page).getByRole('heading'), { deltaY: 300 });

  await expect(getRatingSheet(page)).toBeHidden();
  await expect.poll(() => team.getAnswers(team.owner)).toEqual({ 'Budget overrun': 'unrated' });
});

test('the deck resumes where it stopped after a restart', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await answerCards(page, [null, [3, 3]]);

  await restartApp(page);
  await openDeck(page);

  await expect(getTopCard(page)).toContainText('Supplier fails');
});

test('a card with long text scrolls, and then swipes', async ({ openApp }) => {
  const team = await createTeam({ risks: [LONG_RISK, 'Supplier fails'] });
  const page = await openApp(team.owner);
  await emulatePhone(page, SMALL_PHONE);
  await openDeck(page);

  await dragByTouch(getTopCard(page), { deltaX: -15, deltaY: -160 });
  await expect(getTopCard(page).getByRole('heading')).not.toBeInViewport();
  await dragByTouch(getTopCard(page), { deltaX: -150, deltaY: 30 });

  await expect(getTopCard(page)).toContainText('Supplier fails');
});

test('a card shows an indicator until its text is scrolled to the end', async ({ openApp }) => {
  const team = await createTeam({ risks: [LONG_RISK] });
  const page = await openApp(team.owner);
  await emulatePhone(page, SMALL_PHONE);
  await openDeck(page);
  const indicator = getTopCard(page).getByTestId('overflow-indicator');
  await expect(indicator).toBeVisible();

  await getTopCard(page).hover();
  await page.mouse.wheel(0, 1000);

  await expect(indicator).toBeHidden();
});

test('with reduced motion, cards can be swiped, rated and undone', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await restartApp(page);
  await openDeck(page);

  await answerCards(page, [[4, 5], null]);
  await tapButton(page, 'Undo');

  await expect(getTopCard(page).getByText('Key person leaves')).toBeInViewport();
  await expect.poll(() => team.getAnswers(team.owner)).toEqual({ 'Budget overrun': [4, 5] });
});

test('a colleague’s new risk does not disturb a drag', async ({ openApp }) => {
  const team = await createTeam({ risks: ['Budget overrun'] });
  const page = await openApp(team.owner);
  await openDeck(page);

  await dragByTouch(getTopCard(page), {
    deltaX: -SWIPE_DISTANCE,
    async beforeRelease() {
      await team.addRisk(team.participant, 'Office floods');
      await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
      expect(await getTopCardOffset(page)).toBeLessThan(-100);
    },
  });

  await expect(getTopCard(page)).toContainText('Office floods');
  await expect.poll(() => team.getAnswers(team.owner)).toEqual({ 'Budget overrun': null });
});

test('a tall rating sheet stays on screen when the window shrinks', async ({ openApp }) => {
  const title =
    'A supplier that several of our critical services depend on is taken over, and its new owner ends our contract abruptly';
  const team = await createTeam({ risks: [title] });
  const page = await openApp(team.owner);
  await openDeck(page);
  await tapButton(page, 'Relevant');
  await chooseRating(page, 5, 4);

  await emulatePhone(page, SMALL_PHONE);

  await expect(getRatingSheet(page).getByRole('button', { name: 'Save' })).toBeInViewport();
});
