import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from './Chip';
import { FormTextField } from './FormTextField';
import type { Risk } from '../../api/types';
import { spacing } from '../../theme';
import type { RiskFormValues } from '../../utils/formSchemas';

const MAX_SUGGESTED_CATEGORY_COUNT = 20;

interface RiskFieldsProps {
  control: Control<RiskFormValues>;
  /** The risks beside this one. Their categories are offered as suggestions. */
  existingRisks: readonly Risk[];
  shouldFocusTitle: boolean;
}

/** The fields of a risk, in a library or in a review's deck. */
export function RiskFields({
  control,
  existingRisks,
  shouldFocusTitle,
}: RiskFieldsProps): ReactElement {
  const { field: categoryField } = useController({ control, name: 'category' });
  const categories = [...new Set(existingRisks.map((risk) => risk.category).filter(Boolean))];

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What could go wrong?"
        autoFocus={shouldFocusTitle}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Why might it happen, and what would follow?"
        multiline
      />
      <View style={styles.category}>
        <FormTextField control={control} name="category" label="Category (optional)" />
        <ChipRow>
          {categories.slice(0, MAX_SUGGESTED_CATEGORY_COUNT).map((category) => {
            const isSelected = category === categoryField.value;
            return (
              <Chip
                key={category}
                label={category}
                isSelected={isSelected}
                onPress={() => categoryField.onChange(isSelected ? '' : category)}
              />
            );
          })}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  category: { gap: spacing.xs },
});
