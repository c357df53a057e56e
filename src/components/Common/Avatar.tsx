import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, sizes } from '../../theme';
import { getInitials } from '../../utils/text';

const INITIALS_SIZE_RATIO = 0.36;

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = sizes.avatar }: AvatarProps): ReactElement {
  const initialsStyle = { fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="badge" allowFontScaling={false} style={initialsStyle}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raisedCard,
  },
});
