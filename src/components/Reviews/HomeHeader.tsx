import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/session';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { Avatar } from '../Common/Avatar';
import { Logo, Wordmark } from '../Common/Logo';
import { HeaderBar } from '../Common/ScreenHeader';
import { Touchable } from '../Common/Touchable';

/** `children` are the buttons before the avatar. */
export function HomeHeader({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useCurrentUser();

  return (
    <HeaderBar>
      <View style={styles.brand}>
        <Logo size={30} />
        <Wordmark fontSize={16} />
      </View>
      {children}
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={user?.displayName ?? ''} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
  },
});
