import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AssigneeField } from './AssigneeField';
import { AssigneePicker } from './AssigneePicker';
import { DeleteActionButton } from './DeleteActionButton';
import { DueDateField } from './DueDateField';
import { useActionForm } from './useActionForm';
import type { Action, Review } from '../../api/types';
import { AppText } from '../Common/AppText';
import { Field } from '../Common/Field';
import { FormHeader } from '../Common/FormHeader';
import { FormTextField } from '../Common/FormTextField';
import { Screen } from '../Common/Screen';
import { ScreenScrollView } from '../Common/ScreenScrollView';

interface ActionFormProps {
  title: string;
  review: Review;
  riskId: string;
  riskTitle: string;
  /** Undefined for a new action. */
  action: Action | undefined;
}

export function ActionForm({
  title,
  review,
  riskId,
  riskTitle,
  action,
}: ActionFormProps): ReactElement {
  const { control, isSaving, submitForm, closeForm } = useActionForm(review.id, riskId, action);
  const assignee = useController({ control, name: 'assigneeId' });
  const dueDate = useController({ control, name: 'dueDate' });
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);

  function openAssigneePicker(): void {
    Keyboard.dismiss();
    setIsPickingAssignee(true);
  }

  const assigneePicker = isPickingAssignee && (
    <AssigneePicker
      members={review.members}
      selectedId={assignee.field.value}
      onSelect={assignee.field.onChange}
      onClose={() => setIsPickingAssignee(false)}
    />
  );

  return (
    <Screen
      header={<FormHeader title={title} isSaving={isSaving} onSave={submitForm} />}
      sheet={assigneePicker}
    >
      <ScreenScrollView>
        <Field label="Risk">
          <AppText variant="heading">{riskTitle}</AppText>
        </Field>
        <FormTextField
          control={control}
          name="text"
          label="Action"
          placeholder="What will be done about it?"
          autoFocus={!action}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
        />
        <AssigneeField
          assignee={review.members.find(({ id }) => id === assignee.field.value) ?? null}
          error={assignee.fieldState.error?.message}
          onPress={openAssigneePicker}
        />
        <DueDateField
          dueDate={dueDate.field.value}
          error={dueDate.fieldState.error?.message}
          onChange={dueDate.field.onChange}
        />
        {action && (
          <DeleteActionButton reviewId={review.id} actionId={action.id} onDeleted={closeForm} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
