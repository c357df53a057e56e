import type { ReactElement } from 'react';

import type { Risk } from '../../api/types';
import { ErrorState } from '../../components/Common/ErrorState';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { LibraryForm } from '../../components/Libraries/LibraryForm';
import { getCopyName } from '../../components/Libraries/useLibraryForm';
import { useLibrary } from '../../hooks/libraries';
import type { ScreenProps } from '../../navigation/types';

const NO_RISKS: Risk[] = [];

export function LibraryEditorScreen({ route }: ScreenProps<'LibraryEditor'>): ReactElement {
  const { libraryId, sourceLibraryId = libraryId } = route.params;
  const { data: library, error, refetch } = useLibrary(sourceLibraryId);
  const title = libraryId ? 'Edit library' : 'New library';

  if (!sourceLibraryId) {
    return (
      <LibraryForm title={title} libraryId={undefined} initialName="" initialRisks={NO_RISKS} />
    );
  }

  if (!library) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <LibraryForm
      title={title}
      libraryId={libraryId}
      initialName={libraryId ? library.name : getCopyName(library)}
      initialRisks={library.risks}
    />
  );
}
