import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewHint } from './reviewHints';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Icon } from '../Common/Icon';

export function HintLabel({ hint: { kind, label } }: { hint: ReviewHint }): ReactElement {
  if (kind === 'queued') return <Badge label={label} tone="offline" icon="upload-cloud" />;
  if (kind === 'overdue') return <Badge label={label} tone="attention" />;
  if (kind === 'extreme') return <Badge label={label} tone="extreme" />;

  return (
    <View style={styles.hint}>
      {kind === 'submitted' && <Icon name="check" size={16} color="link" />}
      <AppText variant="secondaryStrong" color="link" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
