import { useId, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field, fieldAria, useInputBox } from './field';
import { colors, sizes, typography } from './theme';
import type { WallClockProps } from './wall-clock-props';

export function WallClockInput({ mode, value, onChange, ...field }: WallClockProps): ReactNode {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const box = useInputBox(field, focused);
  return (
    <Field {...field} noteId={noteId}>
      <View style={box}>
        <input
          {...fieldAria(field, noteId)}
          type={mode}
          // Without a limit, browsers take years of six digits.
          max={mode === 'date' ? '9999-12-31' : undefined}
          value={value ?? ''}
          disabled={field.disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: colors.transparent,
  color: colors.text,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.body.fontSize,
};
