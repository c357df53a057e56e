import { screen } from '@testing-library/react-native';

import {
  createDeck,
  createOwnResponse,
  createOwnResponses,
  createResults,
  createReview,
  createRiskResult,
  createRound,
  createSubmittedResponses,
} from '../../testing/factories';
import { getButtonNames, pressButton, pressControl } from '../../testing/interactions';
import { mockRound } from '../../testing/mockReview';
import { renderReviewScreen } from '../../testing/renderApp';
import { MIXED_RESULTS, pressDot } from '../../testing/resultsScreens';

const OWN_RESPONSES = createSubmittedResponses([createOwnResponse({ likelihood: 2, impact: 2 })]);

function renderIdenticalRisks(riskCount: number) {
  const deck = createDeck(riskCount);
  const risks = deck.map(({ id, title }, index) =>
    createRiskResult({ riskId: id, title, rank: index + 1 }),
  );
  return renderReviewScreen('Results', { deck, results: createResults({ risks }) });
}

describe('Team', () => {
  test('a row reads out all of its risk’s figures', async () => {
    await renderReviewScreen('Results', { results: MIXED_RESULTS });

    expect(getButtonNames(/^Key person leaves/)).toEqual([
      'Key person leaves, rank 2, score 9, Medium, 67% relevant · 2 raters · spread\u00a06, likelihood 3, impact 3, Low consensus',
    ]);
  });

  test('each scored risk has a dot with its rank', async () => {
    await renderReviewScreen('Results', { results: MIXED_RESULTS });

    expect(getButtonNames(/^Dot/)).toEqual([
      'Dot 1, Budget overrun, Extreme',
      'Dot 2, Key person leaves, Medium',
    ]);
  });

  test('a single rater’s score is listed under its own heading', async () => {
    await renderReviewScreen('Results', {
      results: createResults({ risks: [createRiskResult({ raterCount: 1 })] }),
    });

    expect(screen.getByRole('heading', { name: 'Rated by one person' })).toBeOnTheScreen();
  });

  test('a stack opens the list of its risks', async () => {
    await renderIdenticalRisks(30);

    await pressDot('Stack of 30 risks, from rank 1');

    expect(screen.getByRole('heading', { name: '30 risks here' })).toBeOnTheScreen();
    expect(getButtonNames(/, rank \d+,/)).toHaveLength(30);
  });

  test('a large stack lists the rest of its risks on request', async () => {
    await renderIdenticalRisks(31);
    await pressDot(/^Stack of 31/);

    await pressButton('Show more');

    expect(getButtonNames(/, rank \d+,/)).toHaveLength(31);
  });

  test('the round selector shows an earlier round’s figures', async () => {
    const rounds = [createRound({ status: 'closed' }), createRound({ id: 'round-2', number: 2 })];
    const { api } = await renderReviewScreen('Results', { review: createReview({ rounds }) });
    mockRound(api, rounds[0], { results: createResults() });

    await pressButton('Previous round');

    expect(await screen.findByLabelText(/^Budget overrun, rank 1, score 12/)).toBeOnTheScreen();
  });

  test('results that failed to load can be retried', async () => {
    await renderReviewScreen('Results', {
      results: MIXED_RESULTS,
      configureApi: (api) => api.failNextRequest('GET /rounds/round-1/results', 500),
    });

    await pressButton('Try again');

    expect(getButtonNames(/^Dot/)).toHaveLength(2);
  });
});

describe('filters', () => {
  async function applyFilter(name: string) {
    await renderReviewScreen('Results', { results: MIXED_RESULTS, ownResponses: OWN_RESPONSES });
    await pressButton('Filter');
    await pressControl('checkbox', name);
    await pressButton(/^Show/);
  }

  test('a filter applies to the matrix', async () => {
    await applyFilter('Low consensus');

    expect(getButtonNames(/^Dot/)).toEqual(['Dot 2, Key person leaves, Medium']);
  });

  test('a filter without matches says so', async () => {
    await applyFilter('Low');

    expect(screen.getByText('No risks match')).toBeOnTheScreen();
  });

  test('a filter does not apply to Mine', async () => {
    await applyFilter('Extreme');

    await pressControl('tab', 'Mine');

    expect(getButtonNames(/^Dot/)).toEqual(['Dot 1, Budget overrun, Low']);
  });
});

describe('Mine', () => {
  test('own ratings show although the team’s results did not load', async () => {
    await renderReviewScreen('Results', {
      ownResponses: OWN_RESPONSES,
      configureApi: (api) => api.onGet('/rounds/round-1/results').reply(500),
    });

    await pressControl('tab', 'Mine');

    expect(getButtonNames(/, rank/)).toEqual([
      'Budget overrun, rank 1, score 4, Low, Unlikely · Minor',
    ]);
  });

  test('drafts are marked as not counted', async () => {
    await renderReviewScreen('Results', {
      ownResponses: createOwnResponses({ responses: [createOwnResponse()] }),
    });

    await pressControl('tab', 'Mine');

    expect(screen.getByText('They are not submitted, so they do not count.')).toBeOnTheScreen();
  });
});

describe('before the first team score', () => {
  const currentRound = createRound({ submittedCount: 1, unpublishedSubmissionCount: 1 });

  test('"Start swiping" leads to the deck', async () => {
    await renderReviewScreen('Results');

    await pressButton(/Start swiping/);

    expect(await screen.findByTestId('top-card')).toBeOnTheScreen();
  });

  test('a member who has submitted is led to their own matrix', async () => {
    await renderReviewScreen('Results', {
      review: createReview({ currentRound }),
      deck: createDeck(1),
      ownResponses: OWN_RESPONSES,
    });

    await pressButton('See your own matrix');

    expect(screen.getByRole('tab', { name: 'Mine' })).toBeSelected();
  });

  test('a facilitator is not asked to swipe', async () => {
    await renderReviewScreen('Results', { review: createReview({ isOwnerFacilitating: true }) });

    expect(screen.getByText('Invite colleagues')).toBeOnTheScreen();
    expect(screen.queryByText(/Start swiping|See your own matrix/)).toBeNull();
  });

  test('a participant is not offered closing the round', async () => {
    await renderReviewScreen('Results', {
      review: createReview({ currentRound, role: 'participant' }),
    });

    expect(screen.getByRole('button', { name: 'Invite colleagues' })).toBeOnTheScreen();
    expect(screen.queryByText('Close the round now')).toBeNull();
  });
});

describe('with team scores', () => {
  test('a member who has not submitted is told what is left', async () => {
    await renderReviewScreen('Results', { results: MIXED_RESULTS });

    expect(screen.getByText('3 cards to go')).toBeOnTheScreen();
  });

  test('a member who has submitted is told of a risk that was added since', async () => {
    await renderReviewScreen('Results', {
      results: MIXED_RESULTS,
      deck: createDeck(2),
      ownResponses: OWN_RESPONSES,
    });

    expect(screen.getByText('1 new card')).toBeOnTheScreen();
  });

  test('a member who has finished sees no next step', async () => {
    await renderReviewScreen('Results', {
      results: createResults(),
      deck: createDeck(1),
      ownResponses: OWN_RESPONSES,
    });

    expect(screen.queryByText(/Start swiping|See your own matrix|Invite colleagues/)).toBeNull();
  });
});
