import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { colors, radius, sizes, space, tones } from './theme';
import { useTheme } from './theme-provider';

export type FieldProps = {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  disabled?: boolean;
  /** Shares the width of an `<Inline align="flex-start">` with its neighbours. */
  grow?: boolean;
};

type Props = Omit<FieldProps, 'label'> & { label?: string; noteId?: string; children: ReactNode };

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, grow, noteId, children }: Props): ReactNode {
  // `focusFirstError` looks for this. React Native's types do not describe it.
  const mark: object = { dataSet: { invalid: Boolean(error) } };
  return (
    <View {...mark} style={[styles.field, grow && styles.grow]}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type FieldAria = { 'aria-label': string; 'aria-invalid': boolean; 'aria-describedby'?: string };

/** Names a control, and ties it to the note that its `Field` shows. */
export function fieldAria({ label, hint, error }: FieldProps, noteId: string): FieldAria {
  return {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };
}

/** The box that every input is drawn in. */
export function useInputBox(
  { error, disabled }: Pick<FieldProps, 'error' | 'disabled'>,
  focused = false,
): StyleProp<ViewStyle> {
  const { primaryEdge } = useTheme();
  const edge = error ? tones.bad.text : primaryEdge;
  return [
    styles.box,
    (focused || Boolean(error)) && { borderColor: edge },
    focused && { outlineColor: edge, outlineStyle: 'solid', outlineWidth: 1, outlineOffset: 0 },
    disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grow: { flex: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  disabled: { backgroundColor: colors.card, opacity: 0.7 },
});
