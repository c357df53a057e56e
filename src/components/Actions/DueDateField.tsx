import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formatCalendarDate, toCalendarDate } from './calendarDates';
import { useDeviceServices } from '../../hooks/deviceServices';
import { Chip, ChipRow } from '../Common/Chip';
import { Field } from '../Common/Field';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';

// iOS's calendar reports no tap on the day that it opens with, so "Today" has to be a shortcut.
const SHORTCUTS = [
  { label: 'Today', duration: { days: 0 } },
  { label: 'In a week', duration: { weeks: 1 } },
  { label: 'In a month', duration: { months: 1 } },
];

interface DueDateFieldProps {
  dueDate: string | null;
  error: string | undefined;
  /** Must keep its identity: Android reopens its dialog whenever the picker's props change. */
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ dueDate, error, onChange }: DueDateFieldProps): ReactElement {
  const { DatePicker } = useDeviceServices();
  // Null while the picker is closed.
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  const label = dueDate ? formatCalendarDate(dueDate) : 'No due date';

  const closePicker = useCallback(() => setInitialDate(null), []);
  const selectDate = useCallback((date: Date) => onChange(toCalendarDate(date)), [onChange]);

  function replaceDueDate(calendarDate: string | null): void {
    closePicker();
    onChange(calendarDate);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialDate(dueDate ? parseISO(dueDate) : new Date());
  }

  return (
    <Field label="Due date (optional)" error={error}>
      <ListGroup>
        <ListRow
          aria-label={`Due date, ${label}`}
          aria-expanded={initialDate !== null}
          leading={<Icon name="calendar" size={22} color="link" />}
          title={label}
          hasChevron={dueDate === null}
          onPress={initialDate ? closePicker : openPicker}
          action={
            dueDate !== null && (
              <IconButton
                icon="x"
                label="Clear due date"
                size={20}
                color="secondaryText"
                onPress={() => replaceDueDate(null)}
              />
            )
          }
        />
      </ListGroup>
      {initialDate && (
        <DatePicker initialDate={initialDate} onSelect={selectDate} onDismiss={closePicker} />
      )}
      <ChipRow>
        {SHORTCUTS.map((shortcut) => {
          const calendarDate = toCalendarDate(add(new Date(), shortcut.duration));
          const isSelected = calendarDate === dueDate;
          return (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              isSelected={isSelected}
              onPress={() => replaceDueDate(isSelected ? null : calendarDate)}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
