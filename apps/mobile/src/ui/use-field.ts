import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Ties a field to one value of a react-hook-form form. */
export type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** An input's props, less those that the form supplies. */
export type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

type BoundField<Value> = {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** Lets the form move the focus to its first error. */
  focusRef: RefCallBack;
  error: string | undefined;
};

export function useField<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): BoundField<Value> {
  const { t } = useTranslation();
  const {
    field: { value, onChange, onBlur, ref: focusRef },
    fieldState,
  } = useController(binding);
  const sentence = fieldState.error?.message;
  // The shared schemas speak English; each sentence is its own translation key.
  const error =
    sentence && t(sentence, { defaultValue: sentence, keySeparator: false, nsSeparator: false });
  return { value, onChange, onBlur, focusRef, error };
}
