import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon, type IconName } from '../Common/Icon';

interface HelpSectionProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function HelpSection({ icon, title, text, children }: HelpSectionProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Icon name={icon} color="link" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="softText">{text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
