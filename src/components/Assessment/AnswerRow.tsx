import type { ReactElement } from 'react';

import type { Answer } from './summaryItems';
import type { RiskResponse } from '../../api/types';
import { getScore } from '../../utils/ratings';
import { formatRating, getBand } from '../../utils/scales';
import { AppText } from '../Common/AppText';
import { ListRow } from '../Common/ListRow';
import { ScoreBadge } from '../Common/ScoreBadge';

interface AnswerRowProps {
  answer: Answer;
  onEdit: (answer: Answer) => void;
}

function formatResponse({ relevant, likelihood, impact }: RiskResponse): string {
  if (!relevant) return 'Not relevant';
  return likelihood && impact ? formatRating(likelihood, impact) : 'Relevant, not rated';
}

export function AnswerRow({ answer, onEdit }: AnswerRowProps): ReactElement {
  const { risk, response, isEditable, isUnsubmittedEdit } = answer;
  const score = getScore(response);
  const responseText = formatResponse(response);
  const changeLabel = isEditable && (
    <AppText variant="secondaryStrong" color="link">
      Change
    </AppText>
  );

  return (
    <ListRow
      title={risk.title}
      subtitle={isUnsubmittedEdit ? `${responseText}\nNot submitted` : responseText}
      subtitleColor={isUnsubmittedEdit ? 'attention' : 'secondaryText'}
      trailing={score ? <ScoreBadge score={score} band={getBand(score)} /> : changeLabel}
      onPress={isEditable ? () => onEdit(answer) : undefined}
    />
  );
}
