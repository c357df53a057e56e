import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../theme';
import type { DatePickerProps } from './types';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker({
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={initialDate}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
