import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { RestoredNotice } from '@/platform/autosave/restored-notice';
import type { KeptForm } from '@/platform/autosave/use-kept-form';
import { FormError, type ApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { MarkdownField } from '@/ui/markdown-field';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { isPlayable, type Shape, type Values } from './material-form';

const LINK_KINDS = ['link', 'video'] as const;

interface Props {
  form: ApiForm<Values, Values>;
  kept: KeptForm;
  shape: Shape;
  courseId: string;
  title: string;
  submitLabel: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** What adding and editing a material share. */
export function MaterialFormScreen({
  form,
  kept,
  shape,
  courseId,
  submitLabel,
  children,
  ...header
}: Props): ReactNode {
  const { t } = useTranslation();
  const course = useApiQuery(api.courses.get, { id: courseId });
  const { control } = form;
  const playsHere = isPlayable(useWatch({ control, name: 'url' }));
  useLeaveGuard(form.unsaved, kept.forget);

  return (
    <Screen
      {...header}
      subtitle={course.data?.title}
      back={`/courses/${courseId}/edit`}
      width="narrow"
      footer={
        <>
          <FormError error={form.error} />
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <RestoredNotice kept={kept} />
      <TextField control={control} name="title" label={t('materials.title')} />
      {shape === 'link' && (
        <>
          <TextField
            kind="url"
            control={control}
            name="url"
            label={t('materials.url')}
            hint={t(playsHere ? 'materials.playsHere' : 'materials.urlHint')}
          />
          {!playsHere && (
            <ChoiceField
              control={control}
              name="kind"
              label={t('materials.linkKind')}
              options={LINK_KINDS.map((value) => ({
                value,
                label: t(`materials.linkKinds.${value}`),
              }))}
            />
          )}
        </>
      )}
      {shape === 'page' && (
        <MarkdownField control={control} name="body" label={t('materials.body')} />
      )}
      {children}
    </Screen>
  );
}
