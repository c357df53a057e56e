import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardStack } from './CardStack';
import { DeckButtons } from './DeckButtons';
import { DECK_END_TITLE } from './DeckEndCard';
import { DeckProgress, formatDeckPosition } from './DeckProgress';
import { playSuccessHaptic } from './haptics';
import { useAssessmentNavigation } from './useAssessmentNavigation';
import { useCardStack } from './useCardStack';
import type { Risk } from '../../api/types';
import { useAssessmentActions, type Assessment } from '../../hooks/assessment';
import { sizes, spacing } from '../../theme';
import { Button } from '../Common/Button';
import { useAnnouncement } from '../Common/useAnnouncement';
import { useIsShortScreen } from '../Common/useIsShortScreen';

interface OpenDeckProps {
  assessment: Assessment;
  isSheetOpen: boolean;
  onMarkRelevant: (risk: Risk) => void;
}

export function OpenDeck({ assessment, isSheetOpen, onMarkRelevant }: OpenDeckProps): ReactElement {
  const { round, responses, remainingRisks, copyableResponses, undoableRisk } = assessment;
  const actions = useAssessmentActions(round.reviewId, round.id);
  const { openAddRisk, openSummary } = useAssessmentNavigation(round.reviewId, round.id);
  const { cards, topRisk, commitSwipe, undoSwipe } = useCardStack(
    assessment,
    actions,
    onMarkRelevant,
  );
  const [hasCopiedResponses, setHasCopiedResponses] = useState(false);
  const isShortScreen = useIsShortScreen();

  // A screen reader's focus stays on the answer buttons, so each new card is read aloud.
  const isDeckVisible = useIsFocused() && !isSheetOpen;
  const announcement = topRisk
    ? `${formatDeckPosition(assessment)}. ${topRisk.title}. ${topRisk.description}`
    : DECK_END_TITLE;
  useAnnouncement(isDeckVisible ? announcement : undefined);

  function copyPreviousResponses(): void {
    if (!actions.copyPreviousResponses()) return;
    playSuccessHaptic();
    setHasCopiedResponses(true);
    if (copyableResponses.length === remainingRisks.length) openSummary();
  }

  return (
    <View style={[styles.deck, isShortScreen && styles.shortDeck]}>
      <View style={styles.header}>
        {responses.size === 0 && copyableResponses.length > 0 ? (
          <Button
            label="Start from my last answers"
            icon="copy"
            variant={isShortScreen ? 'text' : 'outline'}
            maxFontScale="compact"
            onPress={copyPreviousResponses}
            style={styles.copyButton}
          />
        ) : (
          <DeckProgress
            assessment={assessment}
            hasCopiedResponses={hasCopiedResponses && copyableResponses.length === 0}
          />
        )}
      </View>
      <CardStack
        assessment={assessment}
        cards={cards}
        onSwipe={commitSwipe}
        onAddRisk={openAddRisk}
      />
      <DeckButtons
        onAnswer={topRisk && ((direction) => commitSwipe({ risk: topRisk, direction }))}
        onUndo={undoableRisk && (() => undoSwipe(undoableRisk))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Isolation keeps the cards' zIndex from covering the screen's own overlays.
  deck: { flex: 1, gap: spacing.md, paddingVertical: spacing.md, isolation: 'isolate' },
  shortDeck: { gap: spacing.xs, paddingVertical: spacing.xs },
  header: { paddingHorizontal: spacing.lg },
  // As high as the progress that replaces it, so the cards keep their size on the first swipe.
  copyButton: { minHeight: sizes.touchTarget },
});
