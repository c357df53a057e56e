import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, spacing } from '../../theme';

// A longer title at the full size would take up most of a small screen.
const MAX_FULL_SIZE_LENGTH = 36;
// At twice the size, a ten-letter word no longer fits on a line.
const MAX_FONT_SCALE = 1.5;

interface TitleBlockProps extends PropsWithChildren {
  title: string;
}

/** The full-width band at the top of a `ScreenScrollView` or `ScreenList`. */
export function TitleBlock({ title, children }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant={title.length <= MAX_FULL_SIZE_LENGTH ? 'title' : 'subtitle'}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the screen padding.
  block: {
    gap: spacing.xs,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg + spacing.xs,
    backgroundColor: colors.divider,
  },
});
