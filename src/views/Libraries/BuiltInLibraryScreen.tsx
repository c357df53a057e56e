import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/Common/AppText';
import { Button } from '../../components/Common/Button';
import { ListGroupItem } from '../../components/Common/ListGroup';
import { QueryContent } from '../../components/Common/QueryContent';
import { RiskPreviewRow } from '../../components/Common/RiskPreviewRow';
import { Screen, ScreenFooter } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenList } from '../../components/Common/ScreenList';
import { TitleBlock } from '../../components/Common/TitleBlock';
import { useLibrary } from '../../hooks/libraries';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';

export function BuiltInLibraryScreen({
  navigation,
  route,
}: ScreenProps<'BuiltInLibrary'>): ReactElement {
  const { libraryId } = route.params;
  const libraryQuery = useLibrary(libraryId);

  const footer = libraryQuery.data && (
    <ScreenFooter>
      <Button
        label="Duplicate built-in"
        icon="copy"
        variant="outline"
        onPress={() => navigation.replace('LibraryEditor', { sourceLibraryId: libraryId })}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title="Library" />} footer={footer}>
      <QueryContent query={libraryQuery}>
        {({ name, risks }) => (
          <ScreenList
            data={risks}
            keyExtractor={(risk) => risk.id}
            ListHeaderComponentStyle={styles.header}
            ListHeaderComponent={
              <TitleBlock title={name}>
                <AppText variant="secondary" color="secondaryText">
                  {formatCount(risks.length, 'risk')} · Built in, read-only
                </AppText>
              </TitleBlock>
            }
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === risks.length - 1}>
                <RiskPreviewRow risk={item} />
              </ListGroupItem>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
