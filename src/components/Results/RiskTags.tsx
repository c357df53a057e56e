import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RiskTag } from './riskText';
import { spacing } from '../../theme';
import { Badge } from '../Common/Badge';

export function RiskTags({ tags }: { tags: readonly RiskTag[] }): ReactElement | null {
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map(({ label, icon }, index) => (
        <Badge key={index} label={label} icon={icon} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
