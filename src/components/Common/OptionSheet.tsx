import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one of several options. Choosing closes it. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="check-circle" color="primary" />}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
