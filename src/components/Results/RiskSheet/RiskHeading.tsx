import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../../Common/AppText';
import { ScoreBadge } from '../../Common/ScoreBadge';
import type { RiskEntry } from '../riskEntries';
import { RiskTags } from '../RiskTags';
import { describeEntry, getRiskTags } from '../riskText';

interface RiskHeadingProps {
  entry: RiskEntry;
  category: string | undefined;
  roundNumber: number;
  isRetired: boolean;
}

export function RiskHeading({
  entry,
  category,
  roundNumber,
  isRetired,
}: RiskHeadingProps): ReactElement {
  const { title, ranking, teamResult } = entry;
  const description = describeEntry(entry);
  const tags = getRiskTags(teamResult, roundNumber);
  if (category) tags.push({ label: category, icon: 'tag' });
  if (isRetired) tags.push({ label: 'Retired', icon: 'archive' });

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {ranking && <ScoreBadge score={ranking.score} band={ranking.band} />}
      </View>
      {description !== '' && (
        <AppText variant="secondary" color="secondaryText">
          {teamResult ? description : `Your rating: ${description}`}
        </AppText>
      )}
      <RiskTags tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
});
