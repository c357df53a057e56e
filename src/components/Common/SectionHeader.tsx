import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../theme';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
}

/** The label above a list. `children` are its actions, usually `LinkButton`s. */
export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !children && styles.withoutActions]}>
      <AppText role="heading" variant="secondary" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  withoutActions: { paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
