// These functions lay queued writes over cached data for the screens, and apply acknowledged
// writes to the cache. Applying a write twice gives the same result as applying it once.

import type { WritePayload } from './pendingWrites';
import type { OwnResponses, Risk, RiskResponse } from '../../api/types';

export function isSameResponse(first: RiskResponse, second: RiskResponse | undefined): boolean {
  return (
    first.relevant === second?.relevant &&
    first.likelihood === second.likelihood &&
    first.impact === second.impact
  );
}

/** Returns the deck with the added risks at its end. */
export function mergeDeck(deck: Risk[], payloads: WritePayload[]): Risk[] {
  const addedRisks = payloads
    .filter((payload) => payload.type === 'addRisk')
    .map(({ risk }) => risk)
    .filter((risk) => !deck.some(({ id }) => id === risk.id));
  return addedRisks.length > 0 ? [...deck, ...addedRisks] : deck;
}

/** Returns what the server will hold once it has accepted `payloads`. */
export function mergeResponses(saved: OwnResponses, payloads: WritePayload[]): OwnResponses {
  if (payloads.length === 0) return saved;

  const responsesByRiskId = new Map(saved.responses.map((response) => [response.riskId, response]));
  let { isSubmitted, isEditable, hasUnsubmittedChanges: hasChanges } = saved;

  for (const payload of payloads) {
    if (payload.type === 'saveResponse') {
      const { response } = payload;
      if (isSameResponse(response, responsesByRiskId.get(response.riskId))) continue;
      responsesByRiskId.set(response.riskId, { ...response, isSubmitted: false, isEditable: true });
      hasChanges = true;
    } else if (payload.type === 'deleteResponse') {
      if (responsesByRiskId.delete(payload.riskId)) hasChanges = true;
    } else if (payload.type === 'submit') {
      responsesByRiskId.forEach((response, riskId) => {
        responsesByRiskId.set(riskId, { ...response, isSubmitted: true, isEditable: false });
      });
      isSubmitted = true;
      isEditable = false;
    }
  }

  const responses = [...responsesByRiskId.values()];
  // Under a lock, the only possible changes are responses to cards outside the submission.
  if (!isEditable) hasChanges = responses.some((response) => !response.isSubmitted);
  return { responses, isSubmitted, isEditable, hasUnsubmittedChanges: isSubmitted && hasChanges };
}
