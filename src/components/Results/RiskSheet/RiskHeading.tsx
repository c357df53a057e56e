import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../../Common/AppText';
import { ScoreBadge } from '../../Common/ScoreBadge';
import { useIsLargeText } from '../../Common/useIsLargeText';
import type { RiskEntry } from '../riskEntries';
import { RiskTags } from '../RiskTags';
import { describeEntry, describeTags, getRiskTags } from '../riskText';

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
  const isLargeText = useIsLargeText();
  const { title, ranking, teamResult } = entry;
  const description = describeEntry(entry);
  const tags = getRiskTags(teamResult, roundNumber);
  if (category) tags.push({ label: category, icon: 'tag' });
  if (isRetired) tags.push({ label: 'Retired', icon: 'archive' });

  return (
    <View style={styles.heading}>
      <View style={[styles.titleAndScore, !isLargeText && styles.sideBySide]}>
        <AppText
          role="heading"
          variant="heading"
          style={[styles.title, !isLargeText && styles.titleBesideScore]}
        >
          {title}
        </AppText>
        {ranking && <ScoreBadge score={ranking.score} band={ranking.band} />}
      </View>
      {description !== '' && (
        <AppText variant="secondary" color="secondaryText">
          {teamResult ? description : `Your rating: ${description}`}
        </AppText>
      )}
      {tags.length > 0 && (
        <View accessible role="note" aria-label={describeTags(tags)}>
          <RiskTags tags={tags} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleAndScore: { alignItems: 'flex-start', gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  title: { fontSize: 20, lineHeight: 26 },
  titleBesideScore: { flex: 1, alignSelf: 'center' },
});
