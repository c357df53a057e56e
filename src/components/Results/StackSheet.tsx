import { useState, type ReactElement } from 'react';

import type { RiskEntry } from './riskEntries';
import { RiskRow } from './RiskRow';
import { SheetHeading } from './SheetHeading';
import { formatCount } from '../../utils/text';
import { Button } from '../Common/Button';
import { ListGroup } from '../Common/ListGroup';
import { Sheet } from '../Common/Sheet';

// A sheet is not virtualised, and a stack can hold a whole deck.
const PAGE_SIZE = 30;

interface StackSheetProps {
  entries: readonly RiskEntry[];
  roundNumber: number;
  onSelect: (riskId: string) => void;
  onClose: () => void;
}

/** Lists the risks that share one dot on the matrix. */
export function StackSheet({
  entries,
  roundNumber,
  onSelect,
  onClose,
}: StackSheetProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const title = `${formatCount(entries.length, 'risk')} here`;

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeading title={title} subtitle="Similar in likelihood and impact." />
      <ListGroup>
        {entries.slice(0, visibleCount).map((entry) => (
          <RiskRow key={entry.riskId} entry={entry} roundNumber={roundNumber} onPress={onSelect} />
        ))}
      </ListGroup>
      {visibleCount < entries.length && (
        <Button
          label="Show more"
          variant="outline"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
