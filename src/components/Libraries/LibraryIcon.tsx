import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BuiltInKey } from '../../api/types';
import { colors, radii, sizes } from '../../theme';
import { Icon, type IconName } from '../Common/Icon';

const BUILT_IN_ICONS: Record<BuiltInKey, IconName> = {
  general_business: 'briefcase',
  cybersecurity: 'shield',
  environment: 'globe',
  pandemic: 'activity',
  startup: 'zap',
  projects: 'flag',
};

export function LibraryIcon({ builtInKey }: { builtInKey: BuiltInKey | null }): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={builtInKey ? BUILT_IN_ICONS[builtInKey] : 'book-open'} color="link" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
});
