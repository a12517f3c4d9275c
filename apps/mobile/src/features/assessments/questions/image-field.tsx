import { assetUrl } from '@lectern/core/contract/assets';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UploadList } from '@/features/assets/upload-list';
import { useAction } from '@/platform/actions';
import { assetSource } from '@/platform/api';
import { pickImage, type Uploads } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { colors, radius } from '@/ui/theme';
import { useField } from '@/ui/use-field';
import type { EditorControl, Values } from '../values';

const IMAGE_PIXELS = 1600;

interface Props {
  control: EditorControl;
  name: `questions.${number}.imageAssetId`;
  /** They belong to the editor, so that they go on when the question is folded. */
  images: Uploads<string>;
  tag: string;
}

export function ImageField({ control, name, images, tag }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<string, Values, Values>({ control, name });
  const items = images.items.filter((upload) => upload.tag === tag);
  // PNG, because JPEG would smear a diagram's lines and blacken a clear background.
  const pick = useAction(() => pickImage({ maxSide: IMAGE_PIXELS, format: 'png' }), {
    refresh: false,
    onSuccess: (file) => images.add(file ? [file] : [], tag),
  });

  if (items.length > 0) return <UploadList uploads={{ ...images, items }} />;
  if (!value) {
    return (
      <Button
        compact
        variant="secondary"
        icon="image-outline"
        label={t('assessments.question.addImage')}
        busy={pick.busy}
        onPress={pick.run}
      />
    );
  }
  return (
    <Inline gap="xs">
      <Image
        source={assetSource(assetUrl(value))}
        accessibilityLabel={t('assessments.question.image')}
        contentFit="contain"
        style={styles.image}
      />
      <IconButton
        plain
        icon="trash-outline"
        label={t('assessments.question.removeImage')}
        onPress={() => onChange(null)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, height: 160, borderRadius: radius.inner, backgroundColor: colors.page },
});
