import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LibraryIcon } from './LibraryIcon';
import type { LibrarySummary } from '../../api/types';
import type { RootNavigation } from '../../navigation/types';
import { formatCount } from '../../utils/text';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { ListRow } from '../Common/ListRow';

export interface LibrarySelection {
  selectedLibraryId: string | undefined;
  onSelect: (libraryId: string) => void;
}

interface LibraryRowProps {
  library: LibrarySummary;
  /** With a selection, the row chooses the library and a button beside it opens the library. */
  selection?: LibrarySelection;
}

export function LibraryRow({ library, selection }: LibraryRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isEmpty = library.riskCount === 0;
  const rowProps = {
    leading: <LibraryIcon builtInKey={library.builtInKey} />,
    title: library.name,
    subtitle: isEmpty ? '0 risks · add one to use it' : formatCount(library.riskCount, 'risk'),
  };

  function openLibrary(): void {
    navigation.navigate(library.builtIn ? 'BuiltInLibrary' : 'LibraryEditor', {
      libraryId: library.id,
    });
  }

  if (!selection || isEmpty) return <ListRow {...rowProps} hasChevron onPress={openLibrary} />;

  const isSelected = library.id === selection.selectedLibraryId;
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check-circle" size={22} color="primary" />}
      onPress={() => selection.onSelect(library.id)}
      action={
        <IconButton
          icon={library.builtIn ? 'eye' : 'edit-2'}
          label={`${library.builtIn ? 'View' : 'Edit'} ${library.name}`}
          size={18}
          color="secondaryText"
          onPress={openLibrary}
        />
      }
    />
  );
}
