import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RiskEntry } from './riskEntries';
import { RiskTags } from './RiskTags';
import { describeEntry, getEntryAccessibleName, getRiskTags } from './riskText';
import { maxFontScales, sizes, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ScoreBadge } from '../Common/ScoreBadge';
import { Touchable } from '../Common/Touchable';
import { useIsLargeText } from '../Common/useIsLargeText';

interface RiskRowProps {
  entry: RiskEntry;
  roundNumber: number;
  onPress: (riskId: string) => void;
}

export const RiskRow = memo(function RiskRow({
  entry,
  roundNumber,
  onPress,
}: RiskRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { riskId, title, ranking, teamResult } = entry;
  const description = describeEntry(entry);
  const tags = getRiskTags(teamResult, roundNumber);

  return (
    <Touchable
      aria-label={getEntryAccessibleName(entry, tags)}
      onPress={() => onPress(riskId)}
      style={[styles.row, !ranking && styles.unranked]}
    >
      {ranking && (
        <AppText
          variant="bodyStrong"
          color="secondaryText"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.rank}
        >
          {ranking.rank}
        </AppText>
      )}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== '' && (
          <AppText variant={teamResult ? 'caption' : 'secondary'} color="secondaryText">
            {description}
          </AppText>
        )}
        <RiskTags tags={tags} />
      </View>
      {ranking ? (
        <ScoreBadge score={ranking.score} band={ranking.band} />
      ) : (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unranked: { alignItems: 'center', alignContent: 'center' },
  rank: { minWidth: 21 },
  text: { flex: 1, gap: 2 },
  // This wraps the score onto its own line.
  wideText: { minWidth: '80%' },
});
