import { useId, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Card } from './card';
import { Field, fieldAria, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';
import { Markdown } from './markdown';
import { markdownFormats, type MarkdownFormat } from './markdown-formats';
import { Text } from './text';
import { colors, radius, sizes, space } from './theme';
import { Touchable } from './touchable';
import { useField, type Binding, type Unbound } from './use-field';

const LEAST_HEIGHT = 170;

type Range = { start: number; end: number };

type Props = FieldProps & {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  placeholder?: string;
  ref?: Ref<Pick<TextInput, 'focus'>>;
};

/** Text with a formatting toolbar, and a view of how it will look. */
export function MarkdownInput({ label, hint, grow, ref, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error, disabled } = input;
  const noteId = useId();
  const box = useRef<TextInput>(null);
  const selected = useRef<Range>({ start: value.length, end: value.length });
  // Set only by the toolbar: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Range>();
  const [previewing, setPreviewing] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => box.current?.focus() }));

  function apply(format: MarkdownFormat): void {
    const { text, ...range } = markdownFormats[format]({ text: value, ...selected.current });
    box.current?.focus();
    onChange(text);
    selected.current = range;
    setPlaced(range);
  }

  const tool = (format: MarkdownFormat) => ({
    label: t(`markdown.${format}`),
    disabled: disabled || previewing,
    onPress: () => apply(format),
  });

  return (
    <Field label={label} hint={hint} error={error} grow={grow} noteId={noteId}>
      <View role="toolbar" aria-label={t('markdown.toolbar')} style={styles.toolbar}>
        <LetterButton {...tool('bold')} letter={t('markdown.boldMark')} />
        <LetterButton {...tool('italic')} letter={t('markdown.italicMark')} italic />
        <LetterButton {...tool('heading')} letter={t('markdown.headingMark')} />
        <IconButton {...tool('bullets')} plain icon="list-outline" />
        <IconButton {...tool('link')} plain icon="link-outline" />
        <View style={styles.gap} />
        <IconButton
          plain
          icon={previewing ? 'create-outline' : 'eye-outline'}
          label={previewing ? t('markdown.write') : t('markdown.preview')}
          onPress={() => setPreviewing(!previewing)}
        />
      </View>
      {previewing ? (
        <Card inner style={styles.text}>
          {value.trim() === '' && <Text tone="muted">{t('markdown.nothingToPreview')}</Text>}
          <Markdown text={value} />
        </Card>
      ) : (
        <InputBox
          {...fieldAria({ label, hint, error }, noteId)}
          {...input}
          multiline
          ref={box}
          accessibilityHint={error ?? hint}
          selection={placed}
          onChange={(text) => {
            setPlaced(undefined);
            onChange(text);
          }}
          onSelectionChange={({ nativeEvent }) => {
            selected.current = nativeEvent.selection;
            setPlaced(undefined);
          }}
          style={[styles.text, styles.box]}
        />
      )}
    </Field>
  );
}

type LetterProps = {
  letter: string;
  label: string;
  italic?: boolean;
  disabled: boolean;
  onPress: () => void;
};

function LetterButton({ letter, label, italic, ...button }: LetterProps): ReactNode {
  return (
    <Touchable
      {...button}
      aria-label={label}
      style={[styles.letter, button.disabled && styles.disabled]}
    >
      <Text variant="section" style={italic && styles.italic}>
        {letter}
      </Text>
    </Touchable>
  );
}

export function MarkdownField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Omit<Unbound<Props>, 'onBlur'>): ReactNode {
  const { value, focusRef, ...field } = useField<string, Values, Output>({ control, name });
  return <MarkdownInput {...input} {...field} ref={focusRef} value={value ?? ''} />;
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  gap: { flex: 1 },
  letter: { width: sizes.tap, height: sizes.tap, alignItems: 'center', justifyContent: 'center' },
  italic: { fontStyle: 'italic', fontWeight: '500' },
  disabled: { opacity: 0.35 },
  // Beyond this it scrolls, so that the toolbar stays within reach.
  box: { maxHeight: 2 * LEAST_HEIGHT },
  text: { minHeight: LEAST_HEIGHT },
});
