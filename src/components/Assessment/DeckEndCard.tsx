import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardFace } from './CardFace';
import { CardScrollView, CardSurface } from './CardSurface';
import { colors, spacing } from '../../theme';
import { Button } from '../Common/Button';

export const DECK_END_TITLE = 'What’s missing?';

interface DeckEndCardProps {
  /** False while other cards cover this one. */
  isActive: boolean;
  onAddRisk: () => void;
}

export function DeckEndCard({ isActive, onAddRisk }: DeckEndCardProps): ReactElement {
  return (
    <CardSurface>
      <CardScrollView isActive={isActive}>
        <CardFace
          appearance={{ icon: 'search', gradient: 'teal' }}
          title={DECK_END_TITLE}
          description="That was the last card. If something else worries you, add it for the whole team."
        />
        {isActive && (
          <Button
            label="Add a risk of your own"
            icon="plus-circle"
            variant="outline"
            onPress={onAddRisk}
            style={styles.button}
          />
        )}
      </CardScrollView>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.lg, marginTop: 0, backgroundColor: colors.screen },
});
