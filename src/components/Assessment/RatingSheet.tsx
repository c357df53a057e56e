import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveScore } from './LiveScore';
import { RatingScale } from './RatingScale';
import type { ResponseInput, Risk, RiskResponse } from '../../api/types';
import { spacing } from '../../theme';
import { getScore, isUnrated } from '../../utils/ratings';
import { IMPACT_LEVELS, LIKELIHOOD_LEVELS } from '../../utils/scales';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ButtonRow } from '../Common/ButtonRow';
import { Sheet } from '../Common/Sheet';

/** More would push the scales off a small screen. */
const MAX_DESCRIPTION_LINE_COUNT = 4;

interface RatingSheetProps {
  risk: Risk;
  /** The answer to edit. Omitted for a risk that was marked relevant a moment ago. */
  savedResponse?: RiskResponse;
  onSave: (response: ResponseInput) => void;
  onClose: () => void;
}

export function RatingSheet({
  risk,
  savedResponse,
  onSave,
  onClose,
}: RatingSheetProps): ReactElement {
  const [likelihood, setLikelihood] = useState(savedResponse?.likelihood ?? null);
  const [impact, setImpact] = useState(savedResponse?.impact ?? null);
  const score = getScore({ likelihood, impact });

  function saveAnswer(relevant: boolean): void {
    onSave({ riskId: risk.id, relevant, likelihood, impact });
    onClose();
  }

  /** Dismissing cancels an edit to a complete answer, but keeps the choices made for a draft. */
  function dismissSheet(): void {
    const isDraft = !savedResponse || isUnrated(savedResponse);
    if (isDraft && (likelihood || impact)) saveAnswer(true);
    else onClose();
  }

  return (
    <Sheet label={`Rate ${risk.title}`} onClose={dismissSheet}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {risk.title}
          </AppText>
          <LiveScore score={score} />
        </View>
        {savedResponse && risk.description !== '' && (
          <AppText
            variant="secondary"
            color="secondaryText"
            numberOfLines={MAX_DESCRIPTION_LINE_COUNT}
          >
            {risk.description}
          </AppText>
        )}
      </View>
      <RatingScale
        label="Likelihood"
        levels={LIKELIHOOD_LEVELS}
        value={likelihood}
        onChange={setLikelihood}
      />
      <RatingScale
        label="Impact"
        levels={IMPACT_LEVELS}
        value={impact}
        onChange={setImpact}
        definitionPlaceholder="How bad would it be if it happened?"
      />
      <ButtonRow>
        {savedResponse?.relevant && (
          <Button label="Not relevant" variant="outline" onPress={() => saveAnswer(false)} />
        )}
        <Button
          label="Save"
          isDisabled={!score}
          onPress={() => saveAnswer(true)}
          style={styles.saveButton}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  saveButton: { minWidth: 130 },
});
