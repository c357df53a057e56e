import type { ReactElement } from 'react';

import { useLibraries } from '../../hooks/libraries';
import { formatCount } from '../../utils/text';
import { OptionSheet } from '../Common/OptionSheet';

interface DuplicateBuiltInSheetProps {
  onSelect: (libraryId: string) => void;
  onClose: () => void;
}

export function DuplicateBuiltInSheet({
  onSelect,
  onClose,
}: DuplicateBuiltInSheetProps): ReactElement {
  const { data: libraries = [] } = useLibraries();
  const options = libraries
    .filter((library) => library.builtIn)
    .map((library) => ({
      value: library.id,
      label: library.name,
      description: formatCount(library.riskCount, 'risk'),
    }));

  return (
    <OptionSheet
      title="Copy the risks of"
      options={options}
      value={undefined}
      onChange={onSelect}
      onClose={onClose}
    />
  );
}
