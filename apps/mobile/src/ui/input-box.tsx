import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useInputBox } from './field';
import { colors, sizes, typography } from './theme';

export type InputBoxProps = Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur'> & {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Called on Enter, except in a multiline input. */
  onSubmit?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  disabled?: boolean;
  ref?: Ref<TextInput>;
};

/** A phone's multiline input grows with its text; a browser's has to be asked. */
const GROWS: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

/** The bare text box under `TextInput` and `SearchInput`. */
export function InputBox({
  onChange,
  onFocus,
  onBlur,
  onSubmit,
  leading,
  trailing,
  error,
  disabled,
  style,
  ...input
}: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ error, disabled }, focused);
  return (
    <View style={box}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        editable={!disabled}
        aria-disabled={disabled}
        returnKeyType={onSubmit && 'go'}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        {...input}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && [styles.multiline, GROWS], style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 12, lineHeight: 22, textAlignVertical: 'top' },
});
