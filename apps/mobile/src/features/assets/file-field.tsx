import { isVideo } from '@lectern/core/rules/files';
import { useEffect, useId, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import {
  hasSeparateGallery,
  pickDocuments,
  pickVideos,
  useUploads,
  type LocalFile,
} from '@/platform/uploads';
import { cancelUploads } from '@/platform/uploads/queue';
import { Button } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/field';
import { useToast } from '@/ui/overlay-provider';
import { space } from '@/ui/theme';
import { useField, type Binding } from '@/ui/use-field';
import { DropZone } from './drop-zone';
import { FileRow } from './file-row';
import { UploadList } from './upload-list';

interface Props extends FieldProps {
  videosOnly?: boolean;
  /** So that a form can hold back Save, and ask before it is left. */
  onBusyChange?: (busy: boolean) => void;
}

interface InputProps extends Props {
  /** An asset's id. */
  value: string | null;
  /** May save at once, even after the screen has closed. If it rejects, Retry is offered. */
  onChange: (assetId: string) => unknown;
  onRemove?: () => void;
  /** Under which the upload is found again when the screen is reopened. */
  uploadKey: string;
  /** The file is a video now, though any kind may replace it. */
  holdsVideo?: boolean;
}

export function FileInput({
  value,
  onChange,
  onRemove,
  uploadKey,
  videosOnly,
  holdsVideo,
  onBusyChange,
  ...field
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const uploads = useUploads({ key: uploadKey, onUploaded: ({ id }) => onChange(id) });
  const pick = useAction(() => pickDocuments({ videosOnly }), { refresh: false, onSuccess: take });
  const pickFromGallery = useAction(() => pickVideos(), { refresh: false, onSuccess: take });
  const { busy } = uploads;
  useEffect(() => onBusyChange?.(busy), [busy, onBusyChange]);

  function take([file]: LocalFile[]): void {
    if (!file) return;
    if (videosOnly && !isVideo(file.mediaType)) return toast(t('assets.notAVideo'));
    uploads.items.forEach(({ id }) => uploads.cancel(id));
    uploads.add([file]);
  }

  const choose = t(videosOnly ? 'assets.chooseVideo' : 'assets.chooseFile');
  return (
    <Field {...field}>
      <DropZone onFiles={take} disabled={field.disabled} style={styles.zone}>
        {value && <StoredFile assetId={value} onRemove={field.disabled ? undefined : onRemove} />}
        <UploadList uploads={uploads} />
        {!busy && (
          <Button
            variant="secondary"
            icon="cloud-upload-outline"
            label={value ? t('assets.replace') : choose}
            disabled={field.disabled}
            onPress={pick.run}
          />
        )}
        {!busy && hasSeparateGallery && (videosOnly ?? holdsVideo) && (
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('assets.fromGallery')}
            disabled={field.disabled}
            onPress={pickFromGallery.run}
          />
        )}
      </DropZone>
    </Field>
  );
}

function StoredFile({ assetId, onRemove }: { assetId: string; onRemove?: () => void }): ReactNode {
  const query = useApiQuery(api.assets.describe, { id: assetId });
  return (
    <QueryView query={query}>{(asset) => <FileRow asset={asset} onRemove={onRemove} />}</QueryView>
  );
}

/** One file in a form, whose value is the asset's id or null. Its upload ends with the form. */
export function FileField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Omit<Props, 'error'>): ReactNode {
  const uploadKey = useId();
  const { value, onChange, error } = useField<string, Values, Output>({ control, name });
  useEffect(() => () => cancelUploads(({ key }) => key === uploadKey), [uploadKey]);

  return (
    <FileInput
      {...input}
      uploadKey={uploadKey}
      value={value ?? null}
      error={error}
      onChange={onChange}
      onRemove={() => onChange(null)}
    />
  );
}

const styles = StyleSheet.create({ zone: { gap: space.sm } });
