import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from './HeaderButton';
import { HeaderBar } from './ScreenHeader';
import { InputBox } from './TextField';
import { useBackHandler } from './useBackHandler';
import { spacing } from '../../theme';

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onCancel: () => void;
}

/** Replaces a screen's header while the user searches. */
export function SearchBar({ label, value, onChangeText, onCancel }: SearchBarProps): ReactElement {
  useBackHandler(onCancel);

  return (
    <HeaderBar>
      <View style={styles.input}>
        <InputBox
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </View>
      <HeaderButton label="Cancel" isPrimary={false} onPress={onCancel} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
