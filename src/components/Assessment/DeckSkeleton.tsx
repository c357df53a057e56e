import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';

const TEXT_LINE_WIDTHS = ['95%', '85%', '45%'] as const;

/** The outline of the progress bar, the top card and the answer buttons. */
export function DeckSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={styles.progress} />
      <View style={styles.card}>
        <View style={styles.cover} />
        <View style={styles.body}>
          <View style={[styles.line, styles.titleLine]} />
          {TEXT_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      </View>
      <View style={styles.buttons}>
        <View style={styles.button} />
        <View style={[styles.button, styles.undoButton]} />
        <View style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: sizes.touchTarget },
  progress: {
    height: sizes.progressBarHeight,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
  },
  card: {
    flex: 1,
    maxHeight: 450,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  cover: { height: '33%', backgroundColor: colors.raisedCard },
  body: { gap: spacing.md, padding: spacing.xl },
  line: { height: 14, borderRadius: radii.badge, backgroundColor: colors.raisedCard },
  titleLine: { width: '70%', height: 26, marginBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
  },
  button: {
    width: sizes.deckButton,
    aspectRatio: 1,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  undoButton: { width: 48 },
});
