import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import type { AnswerValue } from '@lectern/core/contract/questions';
import { fileIdsIn } from '@lectern/core/rules/answers';
import { isImage } from '@lectern/core/rules/files';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileRow } from '@/features/assets/file-row';
import { FileView } from '@/features/assets/file-view';
import { assetSource } from '@/platform/api';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Those of `known` that an answer names, in its order. */
export function filesIn(value: AnswerValue | undefined, known: Asset[]): Asset[] {
  return fileIdsIn(value).flatMap((id) => known.find((file) => file.id === id) ?? []);
}

interface Props {
  files: Asset[];
  onRemove?: (file: Asset) => void;
}

/** Photos as numbered pages that open large, and other files as rows. */
export function AttachedFiles({ files, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ page: Asset; title: string }>();
  const pages = files.filter((file) => isImage(file.mediaType));
  const documents = files.filter((file) => !pages.includes(file));

  return (
    <>
      {pages.length > 0 && (
        <Inline wrap gap="sm">
          {pages.map((page, index) => {
            const title = t('submissions.files.page', { number: index + 1 });
            return (
              <View key={page.id} style={styles.page}>
                <Touchable aria-label={title} onPress={() => setOpened({ page, title })}>
                  <Image
                    source={assetSource(assetUrl(page.id))}
                    accessibilityLabel=""
                    style={styles.picture}
                  />
                </Touchable>
                <View style={[styles.foot, onRemove && styles.footWithButton]}>
                  <Text aria-hidden variant="detail" style={styles.caption}>
                    {title}
                  </Text>
                  {onRemove && (
                    <IconButton
                      plain
                      icon="trash-outline"
                      tone="muted"
                      label={t('submissions.files.removePage', { number: index + 1 })}
                      onPress={() => onRemove(page)}
                    />
                  )}
                </View>
              </View>
            );
          })}
        </Inline>
      )}
      {documents.map((file) => (
        <FileRow inner key={file.id} asset={file} onRemove={onRemove && (() => onRemove(file))} />
      ))}
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(undefined)}>
          <FileView asset={opened.page} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '31%',
    maxWidth: 140,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
  picture: { aspectRatio: 3 / 4, backgroundColor: colors.track },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // The button's tap area is wider than its icon, and may overlap the edge.
  footWithButton: { justifyContent: 'space-between', paddingLeft: 6, marginRight: -6 },
  caption: { flexShrink: 1, paddingVertical: space.xs },
});
