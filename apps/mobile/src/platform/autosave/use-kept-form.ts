import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { reportCrash } from '../crash-reports';
import type { ApiForm } from '../forms';
import { useMe } from '../sign-in';
import { keptValue } from './kept-value';

interface Options<Values, Kept> {
  name: string;
  /** What to keep of these values, or undefined while nothing is unsaved. */
  toKeep: (values: Values) => Kept | undefined;
  /** Puts work from an earlier visit into the form. */
  takeUp: (kept: Kept) => void;
  /** Puts back what the server has. */
  revert: () => void;
}

export interface KeptForm {
  /** Whether the form was opened with work from an earlier visit. */
  isRestored: boolean;
  discard: () => void;
  /** For when the form is saved, or left on purpose. */
  forget: () => void;
}

/** Keeps a form's unsaved work on the device, and takes it up when the form next opens. */
export function useKeptForm<Values extends FieldValues, Kept>(
  { subscribe }: ApiForm<Values, Values>,
  { name, toKeep, takeUp, revert }: Options<Values, Kept>,
): KeptForm {
  const memberId = useMe().member.id;
  const [isRestored, setRestored] = useState(false);
  const isKeeping = useRef(false);

  const keep = useEffectEvent((values: Values): void => {
    if (isKeeping.current) keptValue<Kept>(memberId, name).write(toKeep(values));
  });

  const start = useEffectEvent((kept: Kept | undefined): void => {
    isKeeping.current = true;
    if (!kept) return;
    takeUp(kept);
    setRestored(true);
  });

  useEffect(() => {
    keptValue<Kept>(memberId, name)
      .read()
      .then((kept) => start(kept), reportCrash);
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
  }, [memberId, name, subscribe]);

  return {
    isRestored,
    discard() {
      revert();
      setRestored(false);
    },
    forget() {
      isKeeping.current = false;
      keptValue<Kept>(memberId, name).write(undefined);
    },
  };
}
