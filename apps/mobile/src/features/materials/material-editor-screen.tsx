import type { MaterialDetail } from '@lectern/core/contract/materials';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileInput } from '@/features/assets/file-field';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/cache';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { Markdown } from '@/ui/markdown';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { leaveEditor, MaterialFormScreen } from './material-form-screen';
import { shapeOf, useMaterialEdit } from './material-form';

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
  const { form, conflict } = useMaterialEdit(material, () => leaveEditor(courseId));
  const preview = useAction(api.syllabus.updateItem);

  async function replaceFile(assetId: string): Promise<void> {
    await api.materials.update({ id, assetId });
    await queryClient.invalidateQueries();
  }

  const choice = conflict && (
    <Notice tone="warning" message={t('materials.conflict')} detail={t('materials.conflictHint')}>
      <Inline>
        <Button
          grow
          compact
          variant="secondary"
          label={t('materials.takeTheirs')}
          onPress={conflict.takeTheirs}
        />
        <Button grow compact label={t('materials.keepMine')} onPress={conflict.keepMine} />
      </Inline>
    </Notice>
  );

  return (
    <MaterialFormScreen
      form={form}
      shape={shapeOf(material)}
      courseId={courseId}
      title={t(`materials.edit.${material.kind}`)}
      submitLabel={t('common.save')}
      footer={choice}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('materials.view')}
          onPress={() => router.push(`/items/${id}`)}
        />
      }
    >
      {conflict && <TheirVersion material={material} />}
      {material.assetId && (
        <FileInput
          label={t('materials.file')}
          hint={t('materials.fileHint')}
          uploadKey={`material/${id}`}
          value={material.assetId}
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

function TheirVersion({ material }: { material: MaterialDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">{t('materials.theirVersion')}</Text>
        <Text variant="cardTitle">{material.title}</Text>
        {material.url && <Text selectable>{material.url}</Text>}
        {material.body && <Markdown text={material.body} />}
      </Stack>
    </Card>
  );
}
