import type { Risk, RiskResponse } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { getScore, isUnrated } from '../../utils/ratings';

export interface Answer {
  risk: Risk;
  response: RiskResponse;
  isEditable: boolean;
  /** Whether the answer differs from the member's submission. */
  isUnsubmittedEdit: boolean;
}

interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export interface NotRelevantToggleItem {
  type: 'notRelevantToggle';
  answerCount: number;
  unsubmittedEditCount: number;
  isExpanded: boolean;
}

export type SummaryItem = { key: string } & (
  | { type: 'unrated'; answer: Answer }
  | ({ type: 'answer'; answer: Answer } & GroupPosition)
  | { type: 'refusedHeader' }
  | NotRelevantToggleItem
);

function listAnswers({ risks, responses, submissionStatus }: Assessment): Answer[] {
  return risks.flatMap((risk) => {
    const response = responses.get(risk.id);
    if (!response) return [];
    const isUnsubmittedEdit = submissionStatus === 'changed' && !response.isSubmitted;
    return { risk, response, isEditable: response.isEditable, isUnsubmittedEdit };
  });
}

function isBlockingSubmit({ response, isEditable }: Answer): boolean {
  return isEditable && isUnrated(response);
}

function compareScoresDescending(first: Answer, second: Answer): number {
  return (getScore(second.response) ?? 0) - (getScore(first.response) ?? 0);
}

/** Returns the items of one card of rows, which `header` starts if it is given. */
function buildGroup(answers: Answer[], header?: SummaryItem): SummaryItem[] {
  const rows = answers.map((answer, index): SummaryItem => ({
    type: 'answer',
    key: header ? `${header.key}/${answer.risk.id}` : answer.risk.id,
    answer,
    isFirst: !header && index === 0,
    isLast: index === answers.length - 1,
  }));
  return header ? [header, ...rows] : rows;
}

function buildRefusedGroup({ refusedAnswers }: Assessment): SummaryItem[] {
  if (refusedAnswers.length === 0) return [];
  const answers = refusedAnswers.map((answer) => ({
    ...answer,
    isEditable: false,
    isUnsubmittedEdit: false,
  }));
  return buildGroup(answers, { type: 'refusedHeader', key: 'refused' });
}

function buildNotRelevantGroup(answers: Answer[], isExpanded: boolean): SummaryItem[] {
  if (answers.length === 0) return [];
  return buildGroup(isExpanded ? answers : [], {
    type: 'notRelevantToggle',
    key: 'notRelevant',
    answerCount: answers.length,
    unsubmittedEditCount: answers.filter(({ isUnsubmittedEdit }) => isUnsubmittedEdit).length,
    isExpanded,
  });
}

/** Returns Summary's rows: unrated risks, refused answers, ratings by score, then not relevant. */
export function buildSummaryItems(
  assessment: Assessment,
  isNotRelevantExpanded: boolean,
): SummaryItem[] {
  const answers = listAnswers(assessment);
  const unratedItems = answers
    .filter(isBlockingSubmit)
    .map((answer): SummaryItem => ({ type: 'unrated', key: answer.risk.id, answer }));
  const relevantAnswers = answers
    .filter((answer) => answer.response.relevant && !isBlockingSubmit(answer))
    .sort(compareScoresDescending);
  const notRelevantAnswers = answers.filter(({ response }) => !response.relevant);

  return [
    ...unratedItems,
    ...buildRefusedGroup(assessment),
    ...buildGroup(relevantAnswers),
    ...buildNotRelevantGroup(notRelevantAnswers, isNotRelevantExpanded),
  ];
}
