import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { LibrarySelection } from './LibraryRow';
import { LibrarySections } from './LibrarySections';
import { useLibraries } from '../../hooks/libraries';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Common/Button';
import { QueryContent } from '../Common/QueryContent';
import { Screen, ScreenFooter } from '../Common/Screen';
import { ScreenScrollView } from '../Common/ScreenScrollView';
import { SearchableHeader } from '../Common/SearchableHeader';

interface LibraryBrowserProps {
  title: string;
  selection?: LibrarySelection;
}

/** The searchable list of libraries, for choosing one or for managing them. */
export function LibraryBrowser({ title, selection }: LibraryBrowserProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const librariesQuery = useLibraries();
  const [searchText, setSearchText] = useState<string | null>(null);

  const header = (
    <SearchableHeader
      title={title}
      searchLabel="Search libraries"
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );

  function openNewLibrary(): void {
    // A search that stayed open could hide the new library.
    setSearchText(null);
    navigation.navigate('LibraryEditor', {});
  }

  const footer = (
    <ScreenFooter>
      <Button label="Create library" icon="plus" variant="outline" onPress={openNewLibrary} />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={librariesQuery}>
        {(libraries) => (
          <ScreenScrollView onRefresh={librariesQuery.refetch}>
            <LibrarySections
              libraries={libraries}
              searchText={searchText ?? ''}
              selection={selection}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
