import { zodResolver } from '@hookform/resolvers/zod';
import type { ProblemCode } from '@lectern/core/contract';
import { useEffect, useState, type ReactNode } from 'react';
import {
  get,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { focusFirstError } from '@/ui/focus';
import { Notice } from '@/ui/notice';
import { useAction, type ActionOptions } from './actions';
import { ApiError, errorText } from './api';

interface FormOptions<Values extends FieldValues, Output, Result> extends ActionOptions<Result> {
  /** Usually a route's own, such as `contract.accounts.register.input`. */
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  submit: (values: NoInfer<Output>) => Promise<Result>;
  /** The field beside which a problem belongs, as in `{ email_taken: 'email' }`. */
  problemFields?: Partial<Record<ProblemCode, NoInfer<FieldPath<Values>>>>;
  /** Called when the schema holds a submit back, so that a folded field can be shown. */
  onInvalid?: (errors: NoInfer<FieldErrors<Values>>) => void;
}

export interface ApiForm<Values extends FieldValues, Output> extends Omit<
  UseFormReturn<Values, unknown, Output>,
  'handleSubmit' | 'watch'
> {
  submit: () => void;
  busy: boolean;
  /** The last failure, unless it is shown beside a field. Draw it with `FormError`. */
  error: unknown;
  /** Shows the failure of another request about these fields; `undefined` clears the notice. */
  showError: (failure: unknown) => void;
  /** For `useLeaveGuard`. */
  unsaved: boolean;
}

/** A form that is checked by the server's own schema, and sent as a `useAction`. */
export function useApiForm<Values extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  submit,
  problemFields = {},
  onInvalid,
  ...options
}: FormOptions<Values, Output, Result>): ApiForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // `form` never changes identity, so the React Compiler would keep its first `formState`.
  const { isDirty } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>();
  // react-hook-form reaches only text boxes, and takes them in the order that they were mounted.
  const [refusals, setRefusals] = useState(0);
  useEffect(() => {
    if (refusals > 0) focusFirstError();
  }, [refusals]);

  // react-hook-form has no public way to ask this, and an error on an absent field would be lost.
  const isOnScreen = (path: string): boolean => get(form.control._fields, `${path}._f.mount`);

  function showError(failure: unknown): void {
    const messages = Object.entries(messagesByField(failure, problemFields));
    const placed = messages.filter(([path]) => isOnScreen(path));
    placed.forEach(([path, message], index) => {
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
    if (placed.length > 0) setRefusals((count) => count + 1);
    if (placed.length === 0 || placed.length < messages.length) setError(failure);
  }

  function refuse(errors: FieldErrors<Values>): void {
    setRefusals((count) => count + 1);
    onInvalid?.(errors);
  }

  const action = useAction(submit, {
    ...options,
    onSuccess(result) {
      form.reset(form.getValues());
      options.onSuccess?.(result);
    },
    onError(failure) {
      showError(failure);
      options.onError?.(failure);
    },
  });

  return {
    ...form,
    submit() {
      if (action.busy) return;
      setError(undefined);
      void form.handleSubmit((values) => action.run(values), refuse)();
    },
    busy: action.busy,
    error,
    showError,
    unsaved: isDirty && !action.busy,
  };
}

function messagesByField(
  failure: unknown,
  problemFields: Partial<Record<string, string>>,
): Record<string, string> {
  if (!(failure instanceof ApiError)) return {};
  const field = problemFields[failure.code];
  return field ? { [field]: errorText(failure) } : failure.fields;
}

/** Goes just above the form's button. */
export function FormError({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  const detail = error instanceof ApiError ? Object.values(error.fields).join(' ') : undefined;
  const message = errorText(error);
  return <Notice tone="bad" message={message} detail={detail === message ? undefined : detail} />;
}
