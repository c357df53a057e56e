import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../theme';
import type { DatePickerProps } from './types';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker({
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // Android resets its open dialog to `initialDate` whenever this handler changes identity.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      onSelect(date);
      // iOS also reports each turn of the month wheel, so its calendar has to stay open.
      if (Platform.OS === 'android') onDismiss();
    },
    [onSelect, onDismiss],
  );

  return (
    <DateTimePicker
      value={initialDate}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      accentColor={colors.primary}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
