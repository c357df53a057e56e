import type { AxiosRequestConfig } from 'axios';

import {
  createDeck,
  createErrorBody,
  createOwnResponse,
  createOwnResponses,
  createResults,
  createReview,
  createReviewSummary,
  createRound,
  createSubmittedResponses,
  createUnratedRiskResult,
} from './factories';
import type { MockApi } from './mockApi';
import type {
  Action,
  OwnResponses,
  Results,
  Review,
  Risk,
  RiskResponse,
  Round,
} from '../api/types';

interface RoundState {
  round: Round;
  deck: Risk[];
  ownResponses: OwnResponses;
  results: Results;
}

type RoundOptions = Partial<Omit<RoundState, 'round'>>;

export interface MockReviewOptions extends RoundOptions {
  review?: Review;
  actions?: Action[];
}

function mockRoundWrites(api: MockApi, state: RoundState) {
  const path = `/rounds/${state.round.id}`;

  function whileOpen(applyWrite: (request: AxiosRequestConfig) => unknown) {
    return (request: AxiosRequestConfig): [number, unknown] => {
      if (state.round.status === 'closed')
        return [409, createErrorBody('round_closed', 'Round closed')];
      const body = applyWrite(request);
      return [body ? 200 : 204, body];
    };
  }

  function setResponse(riskId: string | undefined, response?: RiskResponse) {
    const { ownResponses } = state;
    const responses = ownResponses.responses.filter((existing) => existing.riskId !== riskId);
    if (response) responses.push(createOwnResponse(response));
    state.ownResponses = {
      ...ownResponses,
      responses,
      hasUnsubmittedChanges: ownResponses.isSubmitted,
    };
  }

  function saveResponses({ data }: AxiosRequestConfig) {
    for (const response of JSON.parse(data).responses) setResponse(response.riskId, response);
  }

  function deleteResponse({ url }: AxiosRequestConfig) {
    setResponse(url?.split('/').at(-1));
  }

  function addRisk({ data }: AxiosRequestConfig) {
    const risk: Risk = JSON.parse(data);
    if (!state.deck.some(({ id }) => id === risk.id)) state.deck = [...state.deck, risk];
    state.round = { ...state.round, riskCount: state.deck.length };
    return risk;
  }

  function submitResponses() {
    if (!state.ownResponses.isSubmitted) {
      state.round = { ...state.round, submittedCount: state.round.submittedCount + 1 };
    }
    state.ownResponses = createSubmittedResponses(state.ownResponses.responses);
    return state.round;
  }

  api.onPut(`${path}/responses`).reply(whileOpen(saveResponses));
  api.onDelete(new RegExp(`^${path}/responses/`)).reply(whileOpen(deleteResponse));
  api.onPost(`${path}/risks`).reply(whileOpen(addRisk));
  api.onPost(`${path}/submit`).reply(whileOpen(submitResponses));
}

/**
 * Mocks a round's deck, responses, added risks, Submit and results. Returns the server's state,
 * which the app's writes change. A test can read its fields, or assign to them.
 */
export function mockRound(api: MockApi, round: Round, options: RoundOptions = {}): RoundState {
  const { deck = createDeck(round.riskCount), ownResponses = createOwnResponses() } = options;
  const risks = deck.map(({ id, title }) => createUnratedRiskResult({ riskId: id, title }));
  const results =
    options.results ?? createResults({ roundId: round.id, publishedSubmissionCount: 0, risks });
  const state = { round, deck, ownResponses, results };

  api.onGet(`/rounds/${round.id}/risks`).reply(() => [200, state.deck]);
  api.onGet(`/rounds/${round.id}/responses`).reply(() => [200, state.ownResponses]);
  api.onGet(`/rounds/${round.id}/results`).reply(() => [200, state.results]);
  mockRoundWrites(api, state);
  return state;
}

/**
 * Lists a review on Home and mocks every GET route under it. Its rounds are as in `mockRound`;
 * `options` and the returned state are those of the current round.
 */
export function mockReview(api: MockApi, options: MockReviewOptions = {}) {
  const defaultRound = createRound({ riskCount: options.deck?.length ?? 3 });
  const { review = createReview({ currentRound: defaultRound }), actions = [] } = options;
  const state = Object.assign(mockRound(api, review.currentRound, options), { review, actions });

  function getReview(): Review {
    const rounds = state.review.rounds.map((round) =>
      round.id === state.round.id ? state.round : round,
    );
    return { ...state.review, rounds, currentRound: rounds.at(-1) ?? state.round };
  }

  for (const round of review.rounds) {
    if (round.id !== state.round.id) mockRound(api, round);
    api.onGet(`/rounds/${round.id}/members`).reply(() => [200, state.review.members]);
  }
  api.onGet(`/reviews/${review.id}`).reply(() => [200, getReview()]);
  api.onGet(`/reviews/${review.id}/risks`).reply(() => [200, state.deck]);
  api.onGet(`/reviews/${review.id}/actions`).reply(() => [200, state.actions]);
  for (const { id } of state.deck)
    api.onGet(`/reviews/${review.id}/risks/${id}/history`).reply(200, []);
  api.summaryGetters.push(() =>
    createReviewSummary({ ...getReview(), isSubmitted: state.ownResponses.isSubmitted }),
  );
  return state;
}
