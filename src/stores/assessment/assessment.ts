import type { OwnResponse, OwnResponses, Risk, RiskResponse, Round } from '../../api/types';
import { isUnrated } from '../../utils/ratings';
import { isSameResponse, mergeDeck, mergeResponses } from '../queue/merge';
import {
  getFinalResponses,
  getRoundPayloads,
  type PendingWrite,
  type WritePayload,
} from '../queue/pendingWrites';

/**
 * - `draft`: never submitted.
 * - `queued`: Submit is waiting in the queue.
 * - `submitted`: the server's submission equals the responses.
 * - `changed`: there are edits since the last Submit.
 */
export type SubmissionStatus = 'draft' | 'queued' | 'submitted' | 'changed';

interface RefusedAnswer {
  risk: Risk;
  response: RiskResponse;
}

/** The user's own work on one round: the cached server data with the queued writes laid over it. */
export interface Assessment {
  round: Round;
  /** The deck in order, with queued added risks last. */
  risks: Risk[];
  /** By risk id. `isEditable` allows for a closed round and a queued Submit. */
  responses: ReadonlyMap<string, OwnResponse>;
  /** The cards with no response, top card first. They can be answered while the round is open. */
  remainingRisks: Risk[];
  /** The relevant risks that lack a rating. They block Submit. */
  unratedRisks: Risk[];
  /** The card that Undo brings back. */
  undoableRisk: Risk | undefined;
  /** The user's last responses, from an earlier round, to the remaining cards. */
  copyableResponses: RiskResponse[];
  /** Responses that reached the server after the round had closed. They were not counted. */
  refusedAnswers: RefusedAnswer[];
  submissionStatus: SubmissionStatus;
  /** Whether the round is closed, or submitted and not reopened since. */
  isLocked: boolean;
  /** Whether the round is open and there is something to submit. See also `unratedRisks`. */
  isSubmitAvailable: boolean;
}

export interface AssessmentSources {
  round: Round;
  deck: Risk[];
  savedResponses: OwnResponses;
  previousResponses: OwnResponses | undefined;
  writes: PendingWrite[];
  refusedPayloads: WritePayload[];
  /** The cards answered since the app started, latest first. */
  swipedRiskIds: string[];
}

type Cards = Pick<Assessment, 'risks' | 'responses' | 'remainingRisks' | 'unratedRisks'>;

function classifyCards(risks: Risk[], merged: OwnResponses, isOpen: boolean): Cards {
  const responses = new Map<string, OwnResponse>();
  for (const response of merged.responses) {
    responses.set(response.riskId, isOpen ? response : { ...response, isEditable: false });
  }

  const remainingRisks = [];
  const unratedRisks = [];
  for (const risk of risks) {
    const response = responses.get(risk.id);
    if (!response) remainingRisks.push(risk);
    else if (isUnrated(response)) unratedRisks.push(risk);
  }
  return { risks, responses, remainingRisks, unratedRisks };
}

function findUndoableRisk(
  { risks, responses, remainingRisks }: Cards,
  swipedRiskIds: string[],
): Risk | undefined {
  const isEditable = (riskId: string): boolean => responses.get(riskId)?.isEditable ?? false;
  const lastSwipedId = swipedRiskIds.find(isEditable);
  if (lastSwipedId) return risks.find(({ id }) => id === lastSwipedId);

  // The order of swipes is not kept across a restart, so Undo then follows the deck's order.
  const topIndex = remainingRisks[0] ? risks.indexOf(remainingRisks[0]) : risks.length;
  const precedingRisk = risks[topIndex - 1];
  return precedingRisk && isEditable(precedingRisk.id) ? precedingRisk : undefined;
}

function getCopyableResponses(remainingRisks: Risk[], previous: OwnResponses): RiskResponse[] {
  const remainingIds = new Set(remainingRisks.map(({ id }) => id));
  return previous.responses.filter(({ riskId }) => remainingIds.has(riskId));
}

function getRefusedAnswers({ risks, responses }: Cards, payloads: WritePayload[]): RefusedAnswer[] {
  if (payloads.length === 0) return [];
  const refusedResponses = new Map(
    getFinalResponses(payloads).map((response) => [response.riskId, response]),
  );

  return mergeDeck(risks, payloads).flatMap((risk) => {
    const response = refusedResponses.get(risk.id);
    // A replay is refused too, though the first attempt was saved before the round closed.
    return response && !isSameResponse(response, responses.get(risk.id)) ? { risk, response } : [];
  });
}

function getSubmissionStatus(merged: OwnResponses, payloads: WritePayload[]): SubmissionStatus {
  if (merged.hasUnsubmittedChanges) return 'changed';
  if (payloads.some(({ type }) => type === 'submit')) return 'queued';
  return merged.isSubmitted ? 'submitted' : 'draft';
}

export function buildAssessment(sources: AssessmentSources): Assessment {
  const { round, previousResponses } = sources;
  const isOpen = round.status === 'open';
  const payloads = getRoundPayloads(sources.writes, round.id);
  const refusedPayloads = sources.refusedPayloads.filter(({ roundId }) => roundId === round.id);
  const merged = mergeResponses(sources.savedResponses, payloads);
  const cards = classifyCards(mergeDeck(sources.deck, payloads), merged, isOpen);
  const { remainingRisks } = cards;

  return {
    ...cards,
    round,
    undoableRisk: findUndoableRisk(cards, sources.swipedRiskIds),
    copyableResponses:
      isOpen && previousResponses ? getCopyableResponses(remainingRisks, previousResponses) : [],
    refusedAnswers: getRefusedAnswers(cards, refusedPayloads),
    submissionStatus: getSubmissionStatus(merged, payloads),
    isLocked: !isOpen || !merged.isEditable,
    isSubmitAvailable:
      isOpen && (merged.isEditable || merged.hasUnsubmittedChanges || remainingRisks.length > 0),
  };
}
