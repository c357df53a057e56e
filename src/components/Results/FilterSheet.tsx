import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RiskFilters } from './riskFilters';
import type { Risk } from '../../api/types';
import { spacing } from '../../theme';
import { BAND_LABELS, BANDS } from '../../utils/scales';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Chip } from '../Common/Chip';
import { Sheet } from '../Common/Sheet';

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface FilterSheetProps {
  filters: RiskFilters;
  deck: readonly Risk[];
  matchCount: number;
  onChange: (filters: RiskFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  deck,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { bands, categories, isLowConsensusOnly } = filters;
  // A category that was selected in another round stays listed, so that it can be deselected.
  const deckCategories = deck.map(({ category }) => category).filter(Boolean);
  const listedCategories = [...new Set([...deckCategories, ...categories])];

  return (
    <Sheet label="Filter risks" onClose={onClose}>
      <AppText role="heading" variant="heading">
        Filter risks
      </AppText>
      <ChipGroup title="Band">
        {BANDS.map((band) => (
          <Chip
            key={band}
            label={BAND_LABELS[band]}
            isSelected={bands.includes(band)}
            onPress={() => onChange({ ...filters, bands: toggleValue(bands, band) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Agreement">
        <Chip
          label="Low consensus"
          isSelected={isLowConsensusOnly}
          onPress={() => onChange({ ...filters, isLowConsensusOnly: !isLowConsensusOnly })}
        />
      </ChipGroup>
      {listedCategories.length > 0 && (
        <ChipGroup title="Category">
          {listedCategories.map((category) => (
            <Chip
              key={category}
              label={category}
              isSelected={categories.includes(category)}
              onPress={() =>
                onChange({ ...filters, categories: toggleValue(categories, category) })
              }
            />
          ))}
        </ChipGroup>
      )}
      <Button label={`Show ${formatCount(matchCount, 'risk')}`} onPress={onClose} />
    </Sheet>
  );
}

function ChipGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <AppText role="heading" variant="secondary" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
