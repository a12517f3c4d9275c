import type { Asset } from '@lectern/core/contract/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DropZone } from '@/features/assets/drop-zone';
import { FileRow } from '@/features/assets/file-row';
import { UploadList } from '@/features/assets/upload-list';
import { useAction } from '@/platform/actions';
import { pickDocuments, type Uploads } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { MarkdownField } from '@/ui/markdown-field';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useField } from '@/ui/use-field';
import { DateSetting, mainDateOf, TimeLimit } from './settings/date-settings';
import { Anchor } from './spotlight';
import type { Editor } from './use-editor';
import type { EditorControl, Values } from './values';

/** What nearly every assessment needs. The rest is folded away. */
export function Basics({ editor, uploads }: { editor: Editor; uploads: Uploads }): ReactNode {
  const { t } = useTranslation();
  const { kind, form } = editor;
  const { control } = form;
  return (
    <Stack gap="lg">
      <Anchor name="title">
        <TextField control={control} name="title" label={t('assessments.fields.title')} />
      </Anchor>
      <Stack gap="xs">
        <Anchor name="instructions">
          <MarkdownField
            control={control}
            name="instructions"
            label={t('assessments.fields.instructions')}
          />
        </Anchor>
        <Anchor name="attachments">
          <Attachments control={control} uploads={uploads} />
        </Anchor>
      </Stack>
      {kind === 'exam' && <TimeLimit control={control} />}
      <DateSetting control={control} name={mainDateOf(kind)} />
    </Stack>
  );
}

function Attachments({
  control,
  uploads,
}: {
  control: EditorControl;
  uploads: Uploads;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<Asset[], Values, Values>({ control, name: 'attachments' });
  const files = value ?? [];
  const pick = useAction(() => pickDocuments({ multiple: true }), {
    refresh: false,
    onSuccess: (picked) => uploads.add(picked),
  });
  return (
    <DropZone onFiles={(dropped) => uploads.add(dropped)} style={styles.zone}>
      {files.map((file) => (
        <FileRow
          key={file.id}
          asset={file}
          onRemove={() => onChange(files.filter(({ id }) => id !== file.id))}
        />
      ))}
      <UploadList uploads={uploads} />
      <Stack align="flex-start">
        <Button variant="link" icon="attach" label={t('assessments.attach')} onPress={pick.run} />
      </Stack>
    </DropZone>
  );
}

const styles = StyleSheet.create({ zone: { gap: space.sm } });
