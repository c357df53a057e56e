import type { ReactElement } from 'react';

import type { Risk } from '../../api/types';
import { PlaceholderScreen } from '../../components/Common/PlaceholderScreen';
import { LibraryForm } from '../../components/Libraries/LibraryForm';
import { getCopyName } from '../../components/Libraries/useLibraryForm';
import { useLibrary } from '../../hooks/libraries';
import type { ScreenProps } from '../../navigation/types';

const NO_RISKS: Risk[] = [];

export function LibraryEditorScreen({ route }: ScreenProps<'LibraryEditor'>): ReactElement {
  const { libraryId, sourceLibraryId = libraryId } = route.params;
  const libraryQuery = useLibrary(sourceLibraryId);
  const library = libraryQuery.data;
  const title = libraryId ? 'Edit library' : 'New library';

  if (!sourceLibraryId) {
    return (
      <LibraryForm title={title} libraryId={undefined} initialName="" initialRisks={NO_RISKS} />
    );
  }

  if (!library) return <PlaceholderScreen title={title} query={libraryQuery} />;

  return (
    <LibraryForm
      title={title}
      libraryId={libraryId}
      initialName={libraryId ? library.name : getCopyName(library)}
      initialRisks={library.risks}
    />
  );
}
