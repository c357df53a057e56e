import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountActions } from '../../components/Account/AccountActions';
import { AppText } from '../../components/Common/AppText';
import { Avatar } from '../../components/Common/Avatar';
import { Icon } from '../../components/Common/Icon';
import { ListGroup } from '../../components/Common/ListGroup';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { useCurrentUser } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const LINKS = [
  { title: 'Your libraries', icon: 'book-open', routeName: 'Libraries' },
  { title: 'How scores work', icon: 'help-circle', routeName: 'ScoresHelp' },
  { title: 'Privacy', icon: 'eye-off', routeName: 'Privacy' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const user = useCurrentUser();
  if (!user) return null;

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        <View style={styles.profile}>
          <Avatar name={user.displayName} size={88} />
          <AppText variant="heading" align="center" style={styles.name}>
            {user.displayName}
          </AppText>
        </View>
        <ListGroup>
          <ListRow
            title="Display name"
            subtitle={user.displayName}
            hasChevron
            onPress={() => navigation.navigate('DisplayName')}
          />
          <ListRow title="Email" subtitle={user.email} />
        </ListGroup>
        <ListGroup>
          {LINKS.map(({ title, icon, routeName }) => (
            <ListRow
              key={routeName}
              leading={<Icon name={icon} color="link" />}
              title={title}
              hasChevron
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListGroup>
        <View style={styles.actions}>
          <AccountActions />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  name: { alignSelf: 'stretch' },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
});
