import { assetUrl } from '@lectern/core/contract/assets';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/platform/actions';
import { assetSource } from '@/platform/api';
import { pickImage, uploadFile, type LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { colors, radius } from '@/ui/theme';
import { useField } from '@/ui/use-field';
import type { FieldProps } from './tab-props';
import type { CourseValues } from './use-course-form';

const COVER_PIXELS = 1200;

export function CoverPicture({ assetId }: { assetId: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!assetId) {
    return (
      <View style={[styles.picture, styles.empty]}>
        <Icon name="image-outline" size={26} tone="muted" />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel={t('courses.fields.cover')}
      source={assetSource(assetUrl(assetId))}
      style={styles.picture}
    />
  );
}

export function CoverField({ control, disabled }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { value, onChange, error } = useField<string, CourseValues, CourseValues>({
    control,
    name: 'coverAssetId',
  });
  // Kept until it has arrived, for Retry.
  const [picked, setPicked] = useState<LocalFile | null>(null);

  const upload = useAction((file: LocalFile) => uploadFile(file), {
    refresh: false,
    onSuccess(assetId) {
      onChange(assetId);
      setPicked(null);
    },
  });
  const pick = useAction(() => pickImage({ maxSide: COVER_PIXELS, format: 'jpeg' }), {
    refresh: false,
    onSuccess(file) {
      if (!file) return;
      setPicked(file);
      void upload.run(file);
    },
  });

  function remove(): void {
    onChange(null);
    toast(t('courses.fields.coverRemoved'), {
      action: { label: t('common.undo'), onPress: () => onChange(value ?? null) },
    });
  }

  return (
    <Field label={t('courses.fields.cover')} hint={t('courses.fields.coverHint')} error={error}>
      <Inline wrap>
        <CoverPicture assetId={value} />
        <Inline>
          <Button
            compact
            variant="secondary"
            label={t(value ? 'courses.fields.changeCover' : 'courses.fields.chooseCover')}
            busy={pick.busy || upload.busy}
            disabled={disabled}
            onPress={pick.run}
          />
          {value && !disabled && (
            <IconButton
              icon="trash-outline"
              label={t('courses.fields.removeCover')}
              onPress={remove}
            />
          )}
        </Inline>
      </Inline>
      {picked && !upload.busy && (
        <Notice tone="bad" message={t('courses.fields.coverFailed')}>
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void upload.run(picked)}
          />
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: { width: 128, height: 72, borderRadius: radius.control },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.empty,
  },
});
