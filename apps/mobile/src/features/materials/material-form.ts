import { materialFields, type MaterialDetail } from '@lectern/core/contract/materials';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { api, hasCode } from '@/platform/api';
import { useApiForm, type ApiForm } from '@/platform/forms';

export type Shape = 'file' | 'link' | 'page';
export type Values = Partial<z.input<typeof materialFields>>;

export const schemas: Record<Shape, z.ZodType<Values, Values>> = {
  file: materialFields.pick({ title: true }),
  link: materialFields.pick({ title: true, url: true, kind: true }),
  page: materialFields.pick({ title: true, body: true }),
};

export function shapeOf({ assetId, url }: MaterialDetail): Shape {
  if (assetId) return 'file';
  return url ? 'link' : 'page';
}

function valuesOf({ title, kind, url, body }: MaterialDetail): Values {
  return { title, ...(url && { url, kind }), ...(body && { body }) };
}

function changesFrom(base: Values, values: Values): Values {
  const entries = Object.entries(values);
  return Object.fromEntries(
    entries.filter(([field, value]) => value !== base[field as keyof Values]),
  );
}

interface MaterialEdit {
  form: ApiForm<Values, Values>;
  /** Present once saving has met a colleague's newer edit, which `material` then holds. */
  conflict: { keepMine: () => void; takeTheirs: () => void } | null;
}

export function useMaterialEdit(material: MaterialDetail, onSaved: () => void): MaterialEdit {
  const { t } = useTranslation();
  const base = useRef(valuesOf(material));
  const overwrites = useRef<Values>(null);
  const [hasConflict, setHasConflict] = useState(false);

  const form = useApiForm({
    schema: schemas[shapeOf(material)],
    defaultValues: valuesOf(material),
    submit: (values) =>
      api.materials.update({
        id: material.id,
        ...changesFrom(base.current, values),
        base: overwrites.current ?? base.current,
      }),
    confirmation: t('common.saved'),
    onSuccess: onSaved,
    onError: (error) => setHasConflict(hasCode(error, 'edit_conflict')),
  });
  const { reset, control } = form;
  const { isDirty } = useFormState({ control });

  // The form may open on a cached copy. Until something is typed, it follows the newest.
  useEffect(() => {
    if (isDirty) return;
    base.current = valuesOf(material);
    reset(base.current);
  }, [material, isDirty, reset]);

  const conflict = {
    keepMine() {
      overwrites.current = valuesOf(material);
      form.submit();
    },
    takeTheirs() {
      overwrites.current = null;
      setHasConflict(false);
      reset(valuesOf(material));
    },
  };
  return { form, conflict: hasConflict ? conflict : null };
}
