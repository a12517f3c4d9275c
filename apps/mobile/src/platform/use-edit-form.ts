import { useEffect, useRef, useState, type RefObject } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import type { ActionOptions } from './actions';
import { hasCode } from './api';
import { useApiForm, type ApiForm } from './forms';
import { useSavedValues } from './use-saved-values';

interface Options<Values, Output, Result> extends Omit<ActionOptions<Result>, 'onError'> {
  schema: z.ZodType<Output, Values>;
  /** As last read. Each is a plain value, not a list or an object. */
  saved: NoInfer<Values>;
  /** `base` has each field as it stood when the user began to change it. */
  submit: (values: NoInfer<Output>, base: NoInfer<Values>) => Promise<Result>;
}

/** Spread it into a `ConflictSheet`, and draw the two versions. */
interface Conflict<Values> {
  mine: Values;
  theirs: Values;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
  onClose: () => void;
}

/** The fields of `values` that are not as in `other`. */
export function differing<Values extends FieldValues>(
  values: Values,
  other: FieldValues,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name, value]) => value !== other[name]);
  return Object.fromEntries(entries) as Partial<Values>;
}

/** A form with a Save button, over something that a colleague may be changing too. */
export function useEditForm<Values extends FieldValues, Output extends FieldValues, Result>({
  saved,
  submit,
  ...options
}: Options<Values, Output, Result>): {
  form: ApiForm<Values, Output>;
  conflict: Conflict<Values> | null;
  /** What `submit` is given as `base`. */
  baseRef: RefObject<Values>;
} {
  const base = useRef(saved);
  const [refused, setRefused] = useState<Partial<Values>>();
  const form: ApiForm<Values, Output> = useApiForm({
    ...options,
    defaultValues: saved as DefaultValues<Values>,
    submit: (values) => submit(values, base.current),
    onError(error) {
      if (hasCode(error, 'edit_conflict')) setRefused(differing(form.getValues(), base.current));
    },
  });

  const { getValues } = form;
  useEffect(() => {
    base.current = { ...saved, ...differing(base.current, getValues()) };
  }, [saved, getValues]);
  useSavedValues(form, saved);

  if (!refused) return { form, conflict: null, baseRef: base };

  function settle(then: () => void): void {
    base.current = saved;
    setRefused(undefined);
    then();
  }

  const conflict = {
    mine: { ...saved, ...refused },
    theirs: saved,
    onKeepMine: () => settle(form.submit),
    onTakeTheirs: () => settle(() => form.reset(saved)),
    onClose: () => setRefused(undefined),
  };
  return { form, conflict, baseRef: base };
}
