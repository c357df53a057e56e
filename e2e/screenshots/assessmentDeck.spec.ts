import {
  captureScreen,
  createTeam,
  dragByTouch,
  expect,
  goOffline,
  tapButton,
  test,
} from '../support';
import {
  answerCards,
  chooseRating,
  getRatingSheet,
  getTopCard,
  openDeck,
  waitForHintAnimation,
} from '../support/assessmentScreens';

const LONGEST_RISK = {
  title:
    'A supplier that several of our critical services depend on is taken over, and its new owner ends our contract abruptly'.padEnd(
      120,
      '!',
    ),
  description:
    'We have no tested alternative, and the contract allows thirty days of notice on a change of control. '
      .repeat(5)
      .slice(0, 500),
  category: 'Third parties, outsourcing arrangements and joint venturers.',
};

test('swiping and rating', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.saveAnswers(team.owner, [[4, 5], ...Array<null>(13).fill(null)]);
  const page = await openApp(team.owner);
  await openDeck(page);
  await captureScreen(page, 'deck');

  await dragByTouch(getTopCard(page), {
    deltaX: -88,
    beforeRelease: () => captureScreen(page, 'deck-swipe-left'),
  });
  await dragByTouch(getTopCard(page), {
    deltaX: 88,
    beforeRelease: () => captureScreen(page, 'deck-swipe-right'),
  });

  await tapButton(page, 'Relevant');
  await captureScreen(page, 'rating-empty');
  await chooseRating(page, 3, 4);
  await captureScreen(page, 'rating');

  await tapButton(page, 'Save');
  await goOffline(page);
  await answerCards(page, [null, null, null, null, null]);
  await captureScreen(page, 'deck-offline');
});

test('first card, last card and a late card', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await waitForHintAnimation(page);
  await captureScreen(page, 'deck-first-card');

  await answerCards(page, [null, null, null]);
  await captureScreen(page, 'deck-end');

  await team.submitAnswers(team.participant, [[3, 3]]);
  await team.addRisk(team.owner, 'The office lease ends early');
  const participantPage = await openApp(team.participant);
  await openDeck(participantPage);
  await captureScreen(participantPage, 'deck-late-risk');
});

test('the longest allowed risk', async ({ openApp }) => {
  const team = await createTeam({
    risks: [LONGEST_RISK, 'Supplier fails'],
    title: 'Q3 Project '.repeat(8).slice(0, 80),
  });
  const page = await openApp(team.owner);
  await openDeck(page, team.review.title);
  await waitForHintAnimation(page);
  await captureScreen(page, 'deck-longest');

  await tapButton(page, 'Relevant');
  await chooseRating(page, 5, 4);
  await captureScreen(page, 'rating-longest');

  await tapButton(page, 'Save');
  await tapButton(page, 'Summary');
  await captureScreen(page, 'summary-longest');

  await tapButton(page, /Almost certain · Major/);
  await captureScreen(page, 'summary-edit-longest');
});

test('a later round, then closed and archived', async ({ openApp }) => {
  const team = await createTeam({ builtInKey: 'projects' });
  await team.submitAnswers(team.owner, [[4, 5]]);
  await team.closeRound();
  await team.startNextRound();
  const page = await openApp(team.owner);
  await openDeck(page);
  await waitForHintAnimation(page);
  await captureScreen(page, 'deck-later-round');

  await team.closeRound();
  await expect(page.getByRole('heading', { name: 'Round closed' })).toBeVisible();
  await captureScreen(page, 'deck-closed');

  await team.archiveReview();
  await expect(page.getByRole('heading', { name: 'Review archived' })).toBeVisible();
  await captureScreen(page, 'deck-archived');
});

test('adding a risk', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.owner);
  await openDeck(page);
  await tapButton(page, 'Add a risk of your own');
  await captureScreen(page, 'add-risk-empty');

  await page.getByRole('textbox', { name: 'Title' }).fill('budget overrun');
  await tapButton(page, 'Add');
  await captureScreen(page, 'add-risk-duplicate');

  await page.getByRole('textbox', { name: 'Title' }).fill('The exchange rate moves against us');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Half of our costs are in dollars, and we have not hedged them.');
  await page.getByRole('checkbox', { name: 'Finance' }).tap();
  await captureScreen(page, 'add-risk');

  await tapButton(page, 'Cancel');
  await captureScreen(page, 'add-risk-discard-dialog');

  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Add');
  await expect(getRatingSheet(page)).toBeVisible();
  await captureScreen(page, 'add-risk-rating');
});

test('adding a risk with too much text', async ({ openApp }) => {
  const team = await createTeam({ risks: [LONGEST_RISK] });
  const page = await openApp(team.owner);
  await openDeck(page);
  await goOffline(page);
  await tapButton(page, 'Add a risk of your own');
  for (const [name, text] of Object.entries(LONGEST_RISK)) {
    await page.getByRole('textbox', { name }).fill(`${text}!`);
  }
  await tapButton(page, 'Add');
  await captureScreen(page, 'add-risk-too-long');
});
