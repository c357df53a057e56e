import type { SwipeDirection } from './swipe';
import type { Risk } from '../../api/types';

/** The top card, two behind it, and a transparent one that fades in as the stack rises. */
export const STACK_SIZE = 4;

/** A card's latest swipe, or the swipe that its undo reverses. */
export interface Swipe {
  risk: Risk;
  direction: SwipeDirection;
}

export interface StackCard {
  risk: Risk;
  /** 0 is the top card. Undefined once the card is answered and has left the stack. */
  stackIndex: number | undefined;
  /** The side that an answered card leaves by, and that an undone card returns from. */
  direction: SwipeDirection | undefined;
}

/** Returns the first `STACK_SIZE` risks, with `pinnedRiskId` on top if it is still unanswered. */
export function getStackedRisks(remainingRisks: Risk[], pinnedRiskId: string | undefined): Risk[] {
  const pinnedRisk = remainingRisks.find(({ id }) => id === pinnedRiskId);
  const otherRisks = remainingRisks.slice(0, STACK_SIZE).filter((risk) => risk !== pinnedRisk);
  return pinnedRisk ? [pinnedRisk, ...otherRisks].slice(0, STACK_SIZE) : otherRisks;
}

/** Returns the cards to mount, back to front. `recentSwipes` is latest first. */
export function buildStackCards(
  stackedRisks: Risk[],
  recentSwipes: Swipe[],
  isAnswered: (riskId: string) => boolean,
): StackCard[] {
  const stackedCards = stackedRisks.map((risk, stackIndex) => {
    const direction = recentSwipes.find((swipe) => swipe.risk.id === risk.id)?.direction;
    return { risk, stackIndex, direction };
  });
  const answeredCards = recentSwipes
    .filter(({ risk }) => isAnswered(risk.id))
    .map((swipe) => ({ ...swipe, stackIndex: undefined }));
  return [...stackedCards.reverse(), ...answeredCards];
}
