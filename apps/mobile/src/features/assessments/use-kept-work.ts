import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { useState, type RefObject } from 'react';
import { useKeptForm, type KeptForm } from '@/platform/autosave/use-kept-form';
import { reportCrash } from '@/platform/crash-reports';
import type { ApiForm } from '@/platform/forms';
import { dropClearedFiles } from './cleared-files';
import { changedFields, pickFields } from './merge';
import { startingValues, valuesOf, type FieldName, type Subject, type Values } from './values';

interface Kept {
  typed: Partial<Values>;
  /** The same fields before the typing, so that saving still catches a colleague's edit. */
  base?: Partial<Pick<StaffAssessment, FieldName>>;
}

export interface KeptWork extends KeptForm {
  lostFiles: number;
}

/** Keeps the unsaved fields on the device, and takes them up when the editor next opens. */
export function useKeptWork(
  { courseId, kind, saved }: Subject,
  form: ApiForm<Values, Values>,
  baseRef: RefObject<StaffAssessment | undefined>,
): KeptWork {
  const [lostFiles, setLostFiles] = useState(0);

  const untouched = (): Values =>
    baseRef.current ? valuesOf(baseRef.current) : startingValues(kind);

  const kept = useKeptForm<Values, Kept>(form, {
    name: `assessment.${saved?.id ?? `${courseId}.${kind}`}`,
    toKeep(values) {
      const names = changedFields(untouched(), values);
      const base = baseRef.current && pickFields(baseRef.current, names);
      return names.length > 0 ? { typed: pickFields(values, names), base } : undefined;
    },
    takeUp({ typed, base }) {
      baseRef.current &&= { ...baseRef.current, ...base };
      form.reset(untouched());
      form.reset({ ...untouched(), ...typed }, { keepDefaultValues: true });
      dropClearedFiles(form, untouched()).then(setLostFiles, reportCrash);
    },
    revert() {
      baseRef.current = saved;
      form.reset(untouched());
    },
  });

  return { ...kept, lostFiles };
}
