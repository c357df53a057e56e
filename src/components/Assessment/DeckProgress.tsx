import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../../hooks/assessment';
import { maxFontScales, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { ProgressBar } from '../Common/ProgressBar';

interface DeckProgressProps {
  assessment: Assessment;
  hasCopiedResponses: boolean;
}

/** "8 of 30": the number of the top card. */
export function formatDeckPosition({ risks, remainingRisks }: Assessment): string {
  const cardNumber = Math.min(risks.length, risks.length - remainingRisks.length + 1);
  return `${formatNumber(cardNumber)} of ${formatNumber(risks.length)}`;
}

function getPrompt({ remainingRisks, isLocked }: Assessment, hasCopiedResponses: boolean): string {
  if (remainingRisks.length === 0) return 'Every card answered';
  if (isLocked) return 'New since you submitted';
  return hasCopiedResponses ? 'New since your last answers' : 'Is this a risk for your team?';
}

export function DeckProgress({ assessment, hasCopiedResponses }: DeckProgressProps): ReactElement {
  const { risks, remainingRisks } = assessment;

  return (
    <View style={styles.progress}>
      <View accessible style={styles.labels}>
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.prompt}
        >
          {getPrompt(assessment, hasCopiedResponses)}
        </AppText>
        <AppText
          variant="secondaryStrong"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.position}
        >
          {formatDeckPosition(assessment)}
        </AppText>
      </View>
      <ProgressBar
        label="Cards answered"
        value={risks.length - remainingRisks.length}
        total={risks.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  labels: { flexDirection: 'row', gap: spacing.sm },
  prompt: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
});
