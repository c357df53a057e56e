import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { SearchBar } from './SearchBar';

interface SearchableHeaderProps {
  title: string;
  searchLabel: string;
  /** Null while the search bar is closed. */
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
}

/** A `ScreenHeader` with a button that replaces it with a `SearchBar`. */
export function SearchableHeader({
  title,
  searchLabel,
  searchText,
  onChangeSearchText,
}: SearchableHeaderProps): ReactElement {
  if (searchText !== null) {
    return (
      <SearchBar
        label={searchLabel}
        value={searchText}
        onChangeText={onChangeSearchText}
        onCancel={() => onChangeSearchText(null)}
      />
    );
  }

  return (
    <ScreenHeader
      title={title}
      trailing={
        <IconButton icon="search" label={searchLabel} onPress={() => onChangeSearchText('')} />
      }
    />
  );
}
