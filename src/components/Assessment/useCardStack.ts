import { useCallback, useLayoutEffect, useReducer, useRef, useState } from 'react';

import { playSelectionHaptic, playSwipeHaptic } from './haptics';
import { buildStackCards, getStackedRisks, type StackCard, type Swipe } from './stackCards';
import type { Risk } from '../../api/types';
import type { Assessment, AssessmentActions } from '../../hooks/assessment';

/** Swiped cards stay mounted, so that several can be leaving the screen at once. */
const MAX_RECENT_SWIPE_COUNT = 3;

/** Returns false if the swipe was not saved. */
export type SwipeHandler = (swipe: Swipe) => boolean;

interface CardStackState {
  cards: StackCard[];
  topRisk: Risk | undefined;
  commitSwipe: SwipeHandler;
  undoSwipe: (risk: Risk) => void;
}

function addRecentSwipe(recentSwipes: Swipe[], swipe: Swipe): Swipe[] {
  const otherSwipes = recentSwipes.filter(({ risk }) => risk.id !== swipe.risk.id);
  return [swipe, ...otherSwipes].slice(0, MAX_RECENT_SWIPE_COUNT);
}

/** A swipe is saved at once. The cards then animate to the new state, and nothing waits for them. */
export function useCardStack(
  { remainingRisks, responses }: Assessment,
  { saveResponse, undoResponse }: AssessmentActions,
  onMarkRelevant: (risk: Risk) => void,
): CardStackState {
  const [recentSwipes, recordSwipe] = useReducer(addRecentSwipe, []);

  // Pinning keeps the top card in place when the server reorders the added risks.
  const [pinnedRiskId, setPinnedRiskId] = useState(remainingRisks[0]?.id);
  const stackedRisks = getStackedRisks(remainingRisks, pinnedRiskId);
  const [topRisk] = stackedRisks;
  if (topRisk?.id !== pinnedRiskId) setPinnedRiskId(topRisk?.id);

  // A gesture reports from the UI thread, so it can arrive after a button has answered its card.
  const answerableRiskIdRef = useRef<string>(undefined);
  useLayoutEffect(() => {
    answerableRiskIdRef.current = topRisk?.id;
  });

  const commitSwipe = useCallback<SwipeHandler>(
    ({ risk, direction }) => {
      const relevant = direction === 'right';
      if (risk.id !== answerableRiskIdRef.current) return false;
      if (!saveResponse({ riskId: risk.id, relevant })) return false;

      answerableRiskIdRef.current = undefined;
      recordSwipe({ risk, direction });
      playSwipeHaptic();
      if (relevant) onMarkRelevant(risk);
      return true;
    },
    [saveResponse, onMarkRelevant],
  );

  function undoSwipe(risk: Risk): void {
    if (!undoResponse(risk.id)) return;
    recordSwipe({ risk, direction: responses.get(risk.id)?.relevant ? 'right' : 'left' });
    setPinnedRiskId(risk.id);
    playSelectionHaptic();
  }

  const cards = buildStackCards(stackedRisks, recentSwipes, (riskId) => responses.has(riskId));
  return { cards, topRisk, commitSwipe, undoSwipe };
}
