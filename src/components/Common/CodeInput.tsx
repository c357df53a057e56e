import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { colors, maxFontScales, radii, spacing } from '../../theme';

interface CodeInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  length: number;
  value: string;
  hasError: boolean;
}

/** One invisible input over a row of boxes, so that paste and autofill fill the whole code. */
export function CodeInput({
  label,
  length,
  value,
  hasError,
  ...inputProps
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === cursorIndex && styles.focused,
              hasError && styles.invalid,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={maxFontScales.compact}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        autoCorrect={false}
        // `caretHidden` would also remove the Paste menu on Android.
        selectionColor={colors.transparent}
        keyboardAppearance="dark"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent, fontSize: 1 },
});
