import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, fieldAria, useInputBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Inline } from './layout';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

type Props = FieldProps & {
  /** The current choice in words. */
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
};

/** A field that looks like an input and opens a picker. */
export function PickerButton({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const noteId = useId();
  const box = useInputBox(field);
  return (
    <Field {...field} noteId={noteId}>
      <Inline gap="xs">
        <Touchable
          {...fieldAria(field, noteId)}
          aria-label={text ? `${field.label}, ${text}` : field.label}
          accessibilityHint={field.error ?? field.hint}
          disabled={field.disabled}
          onPress={onPress}
          style={[box, styles.fill]}
        >
          <Text tone={text ? 'default' : 'muted'} style={[styles.fill, styles.text]}>
            {text ?? placeholder ?? t('common.choose')}
          </Text>
          <Icon name={icon} size={18} tone="muted" />
        </Touchable>
        {onClear && text && !field.disabled ? (
          <IconButton
            plain
            icon="close-circle"
            tone="muted"
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        ) : null}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: { minWidth: 0, paddingVertical: space.sm },
});
