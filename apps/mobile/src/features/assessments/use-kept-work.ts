import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { keptValue } from '@/platform/autosave/kept-value';
import { reportCrash } from '@/platform/crash-reports';
import type { ApiForm } from '@/platform/forms';
import { useMe } from '@/platform/sign-in';
import { dropClearedFiles } from './cleared-files';
import { changedFields, pickFields } from './merge';
import type { Subject } from './use-editor';
import { startingValues, valuesOf, type FieldName, type Values } from './values';

interface Kept {
  typed: Partial<Values>;
  /** The same fields before the typing, so that saving still catches a colleague's edit. */
  base?: Partial<Pick<StaffAssessment, FieldName>>;
}

export interface KeptWork {
  /** Set while the form holds work from an earlier visit. */
  restored: { lostFiles: number } | null;
  /** Puts back what the server has. */
  discard: () => void;
  /** For when the editor is left on purpose. */
  forget: () => void;
}

/** Keeps the unsaved fields on the device, and takes them up when the editor next opens. */
export function useKeptWork(
  { courseId, kind, saved }: Subject,
  form: ApiForm<Values, Values>,
  baseRef: RefObject<StaffAssessment | undefined>,
): KeptWork {
  const memberId = useMe().member.id;
  const name = `assessment.${saved?.id ?? `${courseId}.${kind}`}`;
  const [restored, setRestored] = useState<KeptWork['restored']>(null);
  const isKeeping = useRef(false);

  const untouched = (): Values =>
    baseRef.current ? valuesOf(baseRef.current) : startingValues(kind);

  const keep = useEffectEvent((values: Values): void => {
    if (!isKeeping.current) return;
    const names = changedFields(untouched(), values);
    const base = baseRef.current && pickFields(baseRef.current, names);
    const kept = names.length > 0 ? { typed: pickFields(values, names), base } : undefined;
    keptValue<Kept>(memberId, name).write(kept);
  });

  const takeUp = useEffectEvent(async (kept: Kept | undefined): Promise<void> => {
    isKeeping.current = true;
    if (!kept) return;
    baseRef.current &&= { ...baseRef.current, ...kept.base };
    form.reset(untouched());
    form.reset({ ...untouched(), ...kept.typed }, { keepDefaultValues: true });
    setRestored({ lostFiles: 0 });
    const lostFiles = await dropClearedFiles(form, untouched());
    setRestored((shown) => shown && { lostFiles });
  });

  const { subscribe } = form;
  useEffect(() => {
    keptValue<Kept>(memberId, name)
      .read()
      .then((kept) => takeUp(kept), reportCrash);
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
  }, [memberId, name, subscribe]);

  return {
    restored,
    discard() {
      baseRef.current = saved;
      form.reset(untouched());
      setRestored(null);
    },
    forget() {
      isKeeping.current = false;
      keptValue<Kept>(memberId, name).write(undefined);
    },
  };
}
