import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiForm } from '@/platform/forms';
import { goBack } from '@/ui/screen-header';
import { schemas, type Values } from './material-form';
import { MaterialFormScreen } from './material-form-screen';
import type { Place } from './use-add-material';
import { useKeptMaterial } from './use-kept-material';

const BLANK: Record<Props['shape'], Values> = {
  link: { title: '', url: '', kind: 'link' },
  page: { title: '', body: '' },
};

interface Props {
  courseId: string;
  shape: 'link' | 'page';
  place: Place;
}

export function NewMaterialScreen({ courseId, shape, place }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: schemas[shape],
    defaultValues: BLANK[shape],
    submit: (values) => api.materials.create({ id: courseId, ...place, ...values }),
    confirmation: t(`materials.added.${shape}`),
    onSuccess() {
      kept.forget();
      goBack(`/courses/${courseId}/edit`);
    },
  });
  const kept = useKeptMaterial(form, { name: `${courseId}.${shape}`, untouched: BLANK[shape] });
  return (
    <MaterialFormScreen
      form={form}
      kept={kept}
      shape={shape}
      courseId={courseId}
      title={t(`materials.new.${shape}`)}
      submitLabel={t(`materials.add.${shape}`)}
    />
  );
}
