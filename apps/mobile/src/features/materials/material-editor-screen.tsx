import type { MaterialDetail } from '@lectern/core/contract/materials';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileInput } from '@/features/assets/file-field';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { ConflictSheet } from '@/platform/autosave/conflict-sheet';
import { refreshReads } from '@/platform/cache';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { differing, useEditForm } from '@/platform/use-edit-form';
import { IconButton } from '@/ui/icon-button';
import { Markdown } from '@/ui/markdown';
import { goBack } from '@/ui/screen-header';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { schemas, shapeOf, valuesOf, type Values } from './material-form';
import { MaterialFormScreen } from './material-form-screen';
import { useKeptMaterial } from './use-kept-material';

export function EditMaterialScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.materials.get, { id });
  return (
    <QueryScreen query={query} title={t('materials.editTitle')} back="/courses" width="narrow">
      {(material) => <Editor material={material} />}
    </QueryScreen>
  );
}

function Editor({ material }: { material: MaterialDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, courseId } = material;
  const saved = valuesOf(material);
  const { form, conflict, baseRef } = useEditForm({
    schema: schemas[shapeOf(material)],
    saved,
    submit: (values, base) => api.materials.update({ id, ...differing(values, base), base }),
    confirmation: t('common.saved'),
    onSuccess() {
      kept.forget();
      goBack(`/courses/${courseId}/edit`);
    },
  });
  const kept = useKeptMaterial(form, { name: id, untouched: saved, baseRef });
  const preview = useAction(api.syllabus.updateItem);

  async function replaceFile(assetId: string): Promise<void> {
    await api.materials.update({ id, assetId });
    await refreshReads();
  }

  return (
    <MaterialFormScreen
      form={form}
      kept={kept}
      shape={shapeOf(material)}
      courseId={courseId}
      title={t(`materials.edit.${material.kind}`)}
      submitLabel={t('common.save')}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('materials.view')}
          onPress={() => router.push(`/items/${id}`)}
        />
      }
    >
      {conflict && (
        <ConflictSheet
          {...conflict}
          label={material.title}
          mine={<Version values={conflict.mine} />}
          theirs={<Version values={conflict.theirs} />}
        />
      )}
      {material.assetId && (
        <FileInput
          label={t('materials.file')}
          hint={t('materials.fileHint')}
          uploadKey={`material/${id}`}
          value={material.assetId}
          holdsVideo={material.kind === 'video'}
          onChange={replaceFile}
        />
      )}
      <SwitchRow
        label={t('materials.freePreview')}
        detail={t('materials.freePreviewHint')}
        value={material.freePreview}
        disabled={preview.busy}
        onChange={(freePreview) => void preview.run({ id, freePreview })}
      />
    </MaterialFormScreen>
  );
}

function Version({ values: { title, url, body } }: { values: Values }): ReactNode {
  return (
    <>
      <Text variant="cardTitle">{title}</Text>
      {url && <Text selectable>{url}</Text>}
      {body && <Markdown text={body} />}
    </>
  );
}
