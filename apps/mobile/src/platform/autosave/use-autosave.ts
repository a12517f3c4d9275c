import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { useToast } from '@/ui/overlay-provider';
import { i18n } from '../i18n';
import { useIsOnline } from '../network';
import { signInState } from '../sign-in/state';
import { createAutosaver, type Held, type Source } from './autosaver';
import type { Fields } from './edits';

export interface Autosave<Values extends FieldValues, Name extends string> {
  form: UseFormReturn<Values>;
  status: 'saved' | 'saving' | 'notSaved';
  /** The parts that wait for the user. All others go on saving. */
  held: Held<Name>[];
  /** Saves at once, failures included, and says whether everything is now saved. */
  flush: () => Promise<boolean>;
  confirm: (part: Name) => void;
  /** Saves the part over a colleague's edit. */
  keepMine: (part: Name) => void;
  /** Puts back what the server has. */
  discard: (part: Name) => void;
  /** Changes fields as if they had been typed. */
  enter: (values: Fields) => void;
}

/**
 * A form that saves as it is typed in. What cannot be saved yet stays on the device under `key`,
 * and is taken up when the form next opens. Mount it afresh for another key.
 */
export function useAutosave<
  Saved extends object,
  Values extends FieldValues,
  Change extends Fields,
  Name extends string,
>(key: string, source: Source<Saved, Values, Change, Name>): Autosave<Values, Name> {
  const toast = useToast();
  const isOnline = useIsOnline();
  const form = useForm<Values>({
    defaultValues: source.toValues(source.saved) as DefaultValues<Values>,
  });
  const { setValue, setError, clearErrors, subscribe } = form;

  function enter(values: Fields): void {
    for (const [name, value] of Object.entries(values)) {
      setValue(name as FieldPath<Values>, value as PathValue<Values, FieldPath<Values>>);
    }
  }

  const [saver] = useState(() => createAutosaver<Saved>(key, source, enter));
  const { isSaving, held, fieldErrors } = useSyncExternalStore(saver.subscribe, saver.progress);

  useEffect(() => saver.follow(source), [saver, source]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saver.noteValues(values),
      }),
    [subscribe, saver],
  );

  useEffect(() => {
    clearErrors();
    for (const [path, message] of fieldErrors) setError(path as FieldPath<Values>, { message });
  }, [fieldErrors, clearErrors, setError]);

  useEffect(() => {
    if (isOnline) void saver.flush();
  }, [isOnline, saver]);

  useEffect(() => {
    void saver.restoreKept();
    return () =>
      void saver.flush().then((isSaved) => {
        if (!isSaved && signInState().me) toast(i18n.t('autosave.keptOnDevice'));
      });
  }, [saver, toast]);

  const isStuck = held.length > 0 || (isSaving && !isOnline);
  const { flush, confirm, keepMine, discard } = saver;
  return {
    form,
    status: isStuck ? 'notSaved' : isSaving ? 'saving' : 'saved',
    held: held as Held<Name>[],
    flush,
    confirm,
    keepMine,
    discard,
    enter,
  };
}
