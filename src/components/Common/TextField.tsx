import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './Field';
import { colors, fonts, maxFontScales, radii, sizes, spacing, typography } from '../../theme';

interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  hasError?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered input alone, for the few inputs that have no visible label. */
export function InputBox({
  hasError = false,
  trailing,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.content}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // No lineHeight: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
