import type { RefObject } from 'react';
import { useKeptForm, type KeptForm } from '@/platform/autosave/use-kept-form';
import type { ApiForm } from '@/platform/forms';
import { differing } from '@/platform/use-edit-form';
import type { Values } from './material-form';

interface Kept {
  typed: Values;
  /** The same fields before the typing, so that saving still catches a colleague's edit. */
  base?: Values;
}

interface Options {
  /** Tells this material from the others on the device. */
  name: string;
  /** The server's values, or a new material's blank ones. */
  untouched: Values;
  /** Absent while it is new. */
  baseRef?: RefObject<Values>;
}

export function useKeptMaterial(
  form: ApiForm<Values, Values>,
  { name, untouched, baseRef }: Options,
): KeptForm {
  return useKeptForm<Values, Kept>(form, {
    name: `material.${name}`,
    toKeep(values) {
      const typed = differing(values, baseRef?.current ?? untouched);
      if (Object.keys(typed).length === 0) return undefined;
      return { typed, base: baseRef && differing(baseRef.current, values) };
    },
    takeUp({ typed, base }) {
      if (baseRef) baseRef.current = { ...untouched, ...base };
      form.reset({ ...untouched, ...typed }, { keepDefaultValues: true });
    },
    revert() {
      if (baseRef) baseRef.current = untouched;
      form.reset(untouched);
    },
  });
}
