import { randomUUID } from 'expo-crypto';

import type { Assessment } from './assessment';
import type { ResponseInput, Risk, RiskInput } from '../../api/types';
import { MAX_RISK_COUNT } from '../../config/limits';
import { getTitleKey } from '../../utils/riskTitles';
import { formatNumber } from '../../utils/text';
import type { WritePayload } from '../queue/pendingWrites';
import type { QueueContext } from '../queue/queueContext';
import { MAX_PENDING_WRITE_COUNT } from '../queue/queueStore';

const MESSAGES = {
  unavailable: 'This review is no longer available.',
  roundClosed: 'Round closed',
  locked: 'You have submitted this answer. It unlocks if the owner reopens the round.',
  unknownRisk: 'This risk is no longer in the deck.',
  ratingRequired: 'Rate every relevant risk before you submit.',
  duplicateTitle: 'This review already has a risk with this title.',
  deckFull: `A review can have up to ${formatNumber(MAX_RISK_COUNT)} risks.`,
  queueFull: `This phone can hold ${formatNumber(MAX_PENDING_WRITE_COUNT)} unsent changes. Go online to send them first.`,
};

export type AddRiskResult =
  { risk: Risk; errorMessage?: undefined } | { risk?: undefined; errorMessage: string };

/**
 * Each action takes effect at once, on the latest state, and never waits for the network.
 * One that returns false has changed nothing, and has shown the reason in a notice.
 */
export interface AssessmentActions {
  /** `relevant: true` without both ratings saves a draft that blocks Submit. */
  saveResponse: (response: ResponseInput) => boolean;
  undoResponse: (riskId: string) => boolean;
  /** Adds a card at the deck's end. It shows no notice: `errorMessage` belongs by the title field. */
  addRisk: (input: RiskInput) => AddRiskResult;
  /** Saves `copyableResponses` as drafts. */
  copyPreviousResponses: () => boolean;
  /** Queues `refusedAnswers` again, once the round has been reopened. */
  restoreRefusedAnswers: () => boolean;
  /** Records the remaining cards as not relevant, then queues Submit. Confirm that first. */
  submitResponses: () => boolean;
}

interface ActionOptions {
  roundId: string;
  getAssessment: () => Assessment | undefined;
  onSwipe: (riskId: string) => void;
}

/** The payloads to queue, or the message that says why the change is not allowed. */
type ChangeBuilder = (assessment: Assessment) => WritePayload[] | string;

function isResponseLocked({ responses }: Assessment, riskId: string): boolean {
  return responses.get(riskId)?.isEditable === false;
}

function hasRisk({ risks }: Assessment, riskId: string): boolean {
  return risks.some(({ id }) => id === riskId);
}

export function createAssessmentActions(
  { queue, notices }: QueueContext,
  { roundId, getAssessment, onSwipe }: ActionOptions,
): AssessmentActions {
  /** Returns the error message, or undefined if the change was queued. */
  function enqueueChange(buildChange: ChangeBuilder): string | undefined {
    const assessment = getAssessment();
    if (!assessment) return MESSAGES.unavailable;
    if (assessment.round.status !== 'open') return MESSAGES.roundClosed;

    const change = buildChange(assessment);
    if (typeof change === 'string') return change;
    return queue.enqueue(change) ? undefined : MESSAGES.queueFull;
  }

  function enqueueOrNotify(buildChange: ChangeBuilder): boolean {
    const errorMessage = enqueueChange(buildChange);
    if (errorMessage) notices.showError(errorMessage);
    return !errorMessage;
  }

  function createSavePayload({
    riskId,
    relevant,
    likelihood = null,
    impact = null,
  }: ResponseInput): WritePayload {
    const ratings = relevant ? { likelihood, impact } : { likelihood: null, impact: null };
    return { type: 'saveResponse', roundId, response: { riskId, relevant, ...ratings } };
  }

  function saveResponse(input: ResponseInput): boolean {
    // The rating sheet may still be open on an added risk that has since proved a duplicate.
    const riskId = queue.movedRiskIds.get(input.riskId) ?? input.riskId;
    return enqueueOrNotify((assessment) => {
      if (!hasRisk(assessment, riskId)) return MESSAGES.unknownRisk;
      if (isResponseLocked(assessment, riskId)) return MESSAGES.locked;
      if (!assessment.responses.has(riskId)) onSwipe(riskId);
      return [createSavePayload({ ...input, riskId })];
    });
  }

  function undoResponse(riskId: string): boolean {
    return enqueueOrNotify((assessment) => {
      if (isResponseLocked(assessment, riskId)) return MESSAGES.locked;
      return assessment.responses.has(riskId) ? [{ type: 'deleteResponse', roundId, riskId }] : [];
    });
  }

  function addRisk({ title, description = '', category = '' }: RiskInput): AddRiskResult {
    const risk = {
      id: randomUUID(),
      title: title.trim(),
      description: description.trim(),
      category: category.trim(),
    };
    const errorMessage = enqueueChange(({ risks }) => {
      const titleKeys = risks.map((existingRisk) => getTitleKey(existingRisk.title));
      if (titleKeys.includes(getTitleKey(title))) return MESSAGES.duplicateTitle;
      if (risks.length >= MAX_RISK_COUNT) return MESSAGES.deckFull;
      return [{ type: 'addRisk', roundId, risk }];
    });
    return errorMessage ? { errorMessage } : { risk };
  }

  function copyPreviousResponses(): boolean {
    return enqueueOrNotify(({ copyableResponses }) => copyableResponses.map(createSavePayload));
  }

  function restoreRefusedAnswers(): boolean {
    return enqueueOrNotify((assessment) => {
      const { refusedAnswers } = assessment;
      if (refusedAnswers.some(({ risk }) => isResponseLocked(assessment, risk.id))) {
        return MESSAGES.locked;
      }
      const addPayloads = refusedAnswers
        .filter(({ risk }) => !hasRisk(assessment, risk.id))
        .map(({ risk }): WritePayload => ({ type: 'addRisk', roundId, risk }));
      return [...addPayloads, ...refusedAnswers.map(({ response }) => createSavePayload(response))];
    });
  }

  function submitResponses(): boolean {
    return enqueueOrNotify(({ isSubmitAvailable, unratedRisks, remainingRisks }) => {
      if (!isSubmitAvailable) return [];
      if (unratedRisks.length > 0) return MESSAGES.ratingRequired;
      return [
        ...remainingRisks.map(({ id }) => createSavePayload({ riskId: id, relevant: false })),
        { type: 'submit', roundId },
      ];
    });
  }

  return {
    saveResponse,
    undoResponse,
    addRisk,
    copyPreviousResponses,
    restoreRefusedAnswers,
    submitResponses,
  };
}
