import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { reviewSchema, type ReviewFormValues } from './reviewForm';
import { CADENCES, REVIEW_TYPES } from './reviewLabels';
import type { ReviewType } from '../../api/types';
import { Field } from '../Common/Field';
import { FormTextField } from '../Common/FormTextField';
import { SegmentedControl } from '../Common/SegmentedControl';

const TYPE_OPTIONS = (['board', 'project', 'topic'] as const).map((value) => ({
  value,
  label: REVIEW_TYPES[value].label,
}));

const CADENCE_OPTIONS = reviewSchema.shape.cadence.options.map((value) => ({
  value,
  label: CADENCES[value].label,
}));

interface ReviewFieldProps {
  control: Control<ReviewFormValues>;
}

export function TitleField(props: ReviewFieldProps & { autoFocus?: boolean }): ReactElement {
  return (
    <FormTextField
      name="title"
      label="Title"
      placeholder="What are you reviewing?"
      enterKeyHint="done"
      {...props}
    />
  );
}

interface TypeFieldProps {
  value: ReviewType;
  onChange: (type: ReviewType) => void;
}

export function TypeField({ value, onChange }: TypeFieldProps): ReactElement {
  return (
    <Field label="Type" hint={REVIEW_TYPES[value].hint}>
      <SegmentedControl label="Type" options={TYPE_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

export function CadenceField({ control }: ReviewFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'cadence' }).field;
  return (
    <Field label="Cadence" hint={CADENCES[value].hint}>
      <SegmentedControl
        label="Cadence"
        options={CADENCE_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function DescriptionField({ control }: ReviewFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="description"
      label="Description (optional)"
      placeholder="What should people keep in mind?"
      multiline
    />
  );
}
