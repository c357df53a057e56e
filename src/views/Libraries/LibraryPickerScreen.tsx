import type { ReactElement } from 'react';

import { LibraryBrowser } from '../../components/Libraries/LibraryBrowser';
import type { ScreenProps } from '../../navigation/types';

export function LibraryPickerScreen({
  navigation,
  route,
}: ScreenProps<'LibraryPicker'>): ReactElement {
  return (
    <LibraryBrowser
      title="Choose a library"
      selection={{
        selectedLibraryId: route.params.selectedLibraryId,
        onSelect: (libraryId) => navigation.popTo('NewReview', { libraryId }),
      }}
    />
  );
}
