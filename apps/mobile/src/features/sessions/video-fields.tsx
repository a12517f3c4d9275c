import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FileField } from '@/features/assets/file-field';
import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';
import type { SessionControl } from './session-form';

const SOURCES = ['file', 'link'] as const;

interface Props {
  control: SessionControl;
  isArchive: boolean;
  isUploading: boolean;
  onUploadingChange: (isUploading: boolean) => void;
}

/** An archive's video or a held session's recording, as a file or a link. */
export function VideoFields({
  control,
  isArchive,
  isUploading,
  onUploadingChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const source = useWatch({ control, name: 'videoSource' });
  return (
    <>
      <ChoiceField
        control={control}
        name="videoSource"
        label={isArchive ? t('sessions.editor.video') : t('sessions.editor.recording')}
        options={SOURCES.map((value) => ({ value, label: t(`sessions.editor.sources.${value}`) }))}
        disabled={isUploading}
      />
      {source === 'file' ? (
        <FileField
          videosOnly
          control={control}
          name="recordingAssetId"
          label={t('sessions.editor.videoFile')}
          onBusyChange={onUploadingChange}
        />
      ) : (
        <TextField
          nullable
          kind="url"
          control={control}
          name="videoUrl"
          label={t('sessions.editor.videoUrl')}
          placeholder={t('sessions.editor.linkPlaceholder')}
        />
      )}
    </>
  );
}
