import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardFace } from './CardFace';
import { CardSurface } from './CardSurface';
import { colors, spacing } from '../../theme';
import { Button } from '../Common/Button';
import { useIsShortScreen } from '../Common/useIsShortScreen';

export const DECK_END_TITLE = 'What’s missing?';

interface DeckEndCardProps {
  isTopCard: boolean;
  onAddRisk: () => void;
}

export function DeckEndCard({ isTopCard, onAddRisk }: DeckEndCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <CardSurface isTopCard={isTopCard}>
      <CardFace
        icon="search"
        gradient="teal"
        title={DECK_END_TITLE}
        description="That was the last card. If something else worries you, add it for the whole team."
      />
      {isTopCard && (
        <Button
          label="Add a risk of your own"
          icon="plus-circle"
          variant="outline"
          onPress={onAddRisk}
          style={[styles.button, isShortScreen && styles.shortButton]}
        />
      )}
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xl,
    backgroundColor: colors.screen,
  },
  shortButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
