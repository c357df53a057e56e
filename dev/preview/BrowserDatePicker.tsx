import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/Common/Button';
import type { DatePickerProps } from '../../src/services/types';
import { colors, fonts, radii, sizes, spacing } from '../../src/theme';

export function BrowserDatePicker({
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(formatISO(initialDate, { representation: 'date' }));

  return (
    <div style={{ display: 'flex', gap: spacing.md }}>
      <input
        type="date"
        aria-label="Date"
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={inputStyle}
      />
      <Button
        label="Set date"
        variant="text"
        onPress={() => {
          if (value) onSelect(parseISO(value));
          onDismiss();
        }}
      />
    </div>
  );
}

const inputStyle = {
  flex: 1,
  height: sizes.control,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  background: colors.panel,
  color: colors.text,
  font: `16px ${fonts.regular}`,
};
