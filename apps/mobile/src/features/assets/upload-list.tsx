import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Upload, Uploads } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { cardSurface } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { colors, space, tones } from '@/ui/theme';
import { Thumbnail } from './thumbnail';

interface Props {
  /** From `useUploads`. To show only some, pass `{ ...uploads, items }`. */
  uploads: Pick<Uploads<unknown>, 'items' | 'retry' | 'cancel'>;
}

export function UploadList({ uploads }: Props): ReactNode {
  if (uploads.items.length === 0) return null;
  return (
    <Stack gap="sm" role="list">
      {uploads.items.map((upload) => (
        <UploadRow key={upload.id} upload={upload} uploads={uploads} />
      ))}
    </Stack>
  );
}

function UploadRow({ upload, uploads }: Props & { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const { id, file, status, problem } = upload;
  const { name } = file;
  const percent = Math.floor(upload.progress * 100);
  const hasStopped = status === 'failed' || status === 'refused';

  return (
    <View role="listitem" style={[cardSurface(true), styles.row, hasStopped && styles.stopped]}>
      <Thumbnail mediaType={file.mediaType} source={{ uri: file.uri }} />
      <Stack grow gap="xs">
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {hasStopped ? (
          <Text role="alert" variant="detail" tone="bad">
            {problem}
          </Text>
        ) : (
          <>
            <ProgressBar percent={percent} label={t('assets.uploading', { name })} />
            <Text variant="detail" tone={status === 'interrupted' ? 'warning' : 'muted'}>
              {t(`assets.status.${status}`, { percent })}
            </Text>
          </>
        )}
      </Stack>
      {(status === 'failed' || status === 'interrupted') && (
        <Button
          variant="link"
          label={t('common.retry')}
          accessibilityLabel={t('assets.retryUpload', { name })}
          onPress={() => uploads.retry(id)}
        />
      )}
      <IconButton
        plain
        icon="close"
        label={t(hasStopped ? 'assets.dismiss' : 'assets.cancelUpload', { name })}
        disabled={status === 'saving'}
        onPress={() => uploads.cancel(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stopped: { borderColor: tones.bad.border },
});
