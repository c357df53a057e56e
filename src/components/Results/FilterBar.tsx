import type { ReactElement } from 'react';

import { formatCount } from '../../utils/text';
import { Callout } from '../Common/Callout';
import { LinkButton } from '../Common/LinkButton';
import { SectionHeader } from '../Common/SectionHeader';

interface FilterBarProps {
  filterCount: number;
  matchCount: number;
  riskCount: number;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterBar({
  filterCount,
  matchCount,
  riskCount,
  onOpen,
  onClear,
}: FilterBarProps): ReactElement {
  const isFiltered = filterCount > 0;
  const total = formatCount(riskCount, 'risk');

  return (
    <>
      <SectionHeader title={isFiltered ? `${matchCount} of ${total}` : total}>
        {isFiltered && (
          <LinkButton label="Clear" accessibilityLabel="Clear filters" onPress={onClear} />
        )}
        <LinkButton
          label={isFiltered ? `Filter (${filterCount})` : 'Filter'}
          icon="filter"
          onPress={onOpen}
        />
      </SectionHeader>
      {matchCount === 0 && (
        <Callout icon="search" title="No risks match" message="Change or clear the filters." />
      )}
    </>
  );
}
