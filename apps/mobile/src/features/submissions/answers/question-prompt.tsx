import { assetUrl } from '@lectern/core/contract/assets';
import type { AskedQuestion } from '@lectern/core/contract/questions';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { assetSource } from '@/platform/api';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/theme';

interface Props {
  question: Pick<AskedQuestion, 'prompt' | 'points' | 'imageAssetId'>;
  /** From 1. Left out where there is only one question. */
  number?: number;
  /** Takes the place of what the question is worth. */
  mark?: ReactNode;
}

export function QuestionPrompt({ question, number, mark }: Props): ReactNode {
  const { t } = useTranslation();
  const { prompt, points, imageAssetId } = question;
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const worth = points > 0 && (
    <Text variant="detail">{t('submissions.points', { count: points })}</Text>
  );

  return (
    <Stack gap="sm">
      {Boolean(number ?? mark ?? worth) && (
        <Inline wrap justify="space-between">
          {number ? (
            <Text variant="label">{t('submissions.question.number', { number })}</Text>
          ) : null}
          {mark ?? worth}
        </Inline>
      )}
      <Text selectable variant="cardTitle" level={3}>
        {prompt}
      </Text>
      {imageAssetId && (
        <Image
          source={assetSource(assetUrl(imageAssetId))}
          accessibilityLabel={t('submissions.question.image')}
          contentFit="contain"
          style={[styles.image, { aspectRatio }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    maxHeight: 420,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
});
