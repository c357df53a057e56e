import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LibraryRow, type LibrarySelection } from './LibraryRow';
import type { LibrarySummary } from '../../api/types';
import { matchesSearch } from '../../utils/text';
import { Callout } from '../Common/Callout';
import { EmptyState } from '../Common/EmptyState';
import { ListGroup } from '../Common/ListGroup';
import { SectionHeader } from '../Common/SectionHeader';

interface LibrarySectionsProps {
  libraries: readonly LibrarySummary[];
  searchText: string;
  selection?: LibrarySelection;
}

export function LibrarySections({
  libraries,
  searchText,
  selection,
}: LibrarySectionsProps): ReactElement {
  const matches = libraries.filter((library) => matchesSearch(library.name, searchText));
  const hasOwnLibrary = libraries.some((library) => !library.builtIn);
  const sections = [
    { title: 'Your libraries', rows: matches.filter((library) => !library.builtIn) },
    { title: 'Built in', rows: matches.filter((library) => library.builtIn) },
  ].filter(({ rows }) => rows.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No libraries found"
        message="Try another word, or create a library of your own."
      />
    );
  }

  return (
    <>
      {!hasOwnLibrary && !selection && !searchText && (
        <Callout
          icon="book-open"
          title="No libraries of your own yet"
          message="Write one, start from a built-in library, or import your risk register."
        />
      )}
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {rows.map((library) => (
              <LibraryRow key={library.id} library={library} selection={selection} />
            ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}
