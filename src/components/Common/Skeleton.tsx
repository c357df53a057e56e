import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { colors, radii, spacing } from '../../theme';

const DEFAULT_CARD_HEIGHTS = [72, 72, 72, 72, 72];

interface SkeletonProps {
  /** One placeholder card for each height, to mirror the layout that is loading. */
  cardHeights?: readonly number[];
}

export function Skeleton({ cardHeights = DEFAULT_CARD_HEIGHTS }: SkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height, opacity: 1 - index * 0.16 }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.subtitleLine]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  card: { justifyContent: 'flex-end', overflow: 'hidden' },
  line: { borderRadius: radii.badge, backgroundColor: colors.raisedCard },
  titleLine: { width: '60%', height: 16 },
  subtitleLine: { width: '35%', height: 12 },
});
