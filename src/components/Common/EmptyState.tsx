import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { colors, radii, spacing } from '../../theme';

const ICON_DISC_SIZE = 96;
const LOGO_DISC_HEIGHT_RATIO = 0.2;

interface EmptyStateProps extends PropsWithChildren {
  /** The logo is shown when this is omitted. */
  icon?: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const discSize = icon ? ICON_DISC_SIZE : Math.round(height * LOGO_DISC_HEIGHT_RATIO);

  return (
    <View style={styles.container}>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        {icon ? <Icon name={icon} size={40} color="link" /> : <Logo size={discSize * 0.6} />}
      </View>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  actions: { gap: spacing.md, marginTop: spacing.xl },
});
