import { shallow } from 'zustand/shallow';

import { buildAssessment, type Assessment, type AssessmentSources } from './assessment';
import { createAssessmentActions, type AssessmentActions } from './assessmentActions';
import { queryKeys } from '../cache/queryKeys';
import { getLastAnsweredRoundId, type RoundIds } from '../cache/reviewUpdates';
import type { QueueContext } from '../queue/queueContext';

/** Derives one round's `Assessment` from the cache and the queue, once for all mounted screens. */
export interface AssessmentStore {
  /** Returns undefined until the review, deck and responses are all cached. */
  getAssessment: () => Assessment | undefined;
  subscribe: (listener: () => void) => () => void;
  actions: AssessmentActions;
}

export function createAssessmentStore(
  context: QueueContext,
  { id: roundId, reviewId }: RoundIds,
): AssessmentStore {
  const { queryClient, queue } = context;
  let swipedRiskIds: string[] = [];
  let lastSources: AssessmentSources | undefined;
  let assessment: Assessment | undefined;

  function readSources(): AssessmentSources | undefined {
    const review = queryClient.getQueryData(queryKeys.review(reviewId));
    const round = review?.rounds.find(({ id }) => id === roundId);
    const deck = queryClient.getQueryData(queryKeys.deck(roundId));
    const savedResponses = queryClient.getQueryData(queryKeys.responses(roundId));
    if (!review || !round || !deck || !savedResponses) return undefined;

    const previousRoundId = getLastAnsweredRoundId(review);
    const previousResponses =
      previousRoundId === undefined
        ? undefined
        : queryClient.getQueryData(queryKeys.responses(previousRoundId));
    const { writes, refusedPayloads } = queue.getState();
    return {
      round,
      deck,
      savedResponses,
      previousResponses,
      writes,
      refusedPayloads,
      swipedRiskIds,
    };
  }

  function getAssessment(): Assessment | undefined {
    const sources = readSources();
    if (!shallow(sources, lastSources)) assessment = sources && buildAssessment(sources);
    lastSources = sources;
    return assessment;
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribeFromQueue = queue.subscribe(listener);
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated') listener();
    });
    return () => {
      unsubscribeFromQueue();
      unsubscribeFromCache();
    };
  }

  function recordSwipe(riskId: string): void {
    swipedRiskIds = [riskId, ...swipedRiskIds];
  }

  const actions = createAssessmentActions(context, {
    roundId,
    getAssessment,
    onSwipe: recordSwipe,
  });
  return { getAssessment, subscribe, actions };
}
