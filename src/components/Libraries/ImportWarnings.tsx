import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { LinkButton } from '../Common/LinkButton';

const INITIAL_VISIBLE_COUNT = 2;
const VISIBLE_COUNT_STEP = 100;

export function ImportWarnings({ warnings }: { warnings: readonly string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="alert-triangle" size={18} color="attention" />
        <AppText role="heading" variant="bodyStrong" color="attention">
          {formatCount(warnings.length, 'warning')}
        </AppText>
      </View>
      {warnings.slice(0, visibleCount).map((warning) => (
        <AppText key={warning} variant="secondary" color="softText">
          {warning}
        </AppText>
      ))}
      {warnings.length > visibleCount && (
        <LinkButton
          label="Show more"
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + VISIBLE_COUNT_STEP)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
