import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { DeleteLibraryButton } from './DeleteLibraryButton';
import { DraftRiskList } from './DraftRiskList';
import { DuplicateBuiltInSheet } from './DuplicateBuiltInSheet';
import { useLibraryForm, type LibraryFormOptions } from './useLibraryForm';
import { MAX_RISK_COUNT } from '../../config/limits';
import { useLoadLibrary } from '../../hooks/libraries';
import type { RootNavigation } from '../../navigation/types';
import { LIBRARY_FULL_MESSAGE, useLibraryDraft } from '../../stores/libraryDraft';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { FormHeader } from '../Common/FormHeader';
import { FormTextField } from '../Common/FormTextField';
import { LinkButton } from '../Common/LinkButton';
import { Screen, ScreenFooter } from '../Common/Screen';
import { SectionHeader } from '../Common/SectionHeader';

interface LibraryFormProps extends LibraryFormOptions {
  title: string;
}

export function LibraryForm({ title, ...options }: LibraryFormProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { control, isSaving, submitForm, closeForm, copyRisks } = useLibraryForm(options);
  const loadLibrary = useLoadLibrary();
  const riskCount = useLibraryDraft((draft) => draft.risks.length);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const footer = (
    <ScreenFooter>
      {riskCount < MAX_RISK_COUNT ? (
        <Button
          label="Add risk"
          icon="plus"
          variant="outline"
          onPress={() => navigation.navigate('LibraryRiskEditor', {})}
        />
      ) : (
        <AppText variant="secondary" color="secondaryText" align="center">
          {LIBRARY_FULL_MESSAGE}
        </AppText>
      )}
    </ScreenFooter>
  );

  const sheet = isSheetOpen && (
    <DuplicateBuiltInSheet
      onSelect={(libraryId) => loadLibrary.mutate({ libraryId }, { onSuccess: copyRisks })}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return (
    <Screen
      header={
        <FormHeader
          title={title}
          isSaving={isSaving || loadLibrary.isPending}
          onSave={submitForm}
        />
      }
      footer={footer}
      sheet={sheet}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <FormTextField control={control} name="name" label="Name" placeholder="Warehouse move" />
        <SectionHeader title={formatCount(riskCount, 'risk')}>
          <LinkButton label="Duplicate built-in" icon="copy" onPress={() => setIsSheetOpen(true)} />
          <LinkButton
            label="Import"
            icon="upload"
            onPress={() => navigation.navigate('ImportRisks')}
          />
        </SectionHeader>
        <DraftRiskList scrollViewRef={scrollViewRef} />
        {options.libraryId !== undefined && (
          <DeleteLibraryButton libraryId={options.libraryId} onDeleted={closeForm} />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
